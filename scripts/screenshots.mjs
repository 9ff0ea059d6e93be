import {setUpCompanion} from './lib/setup.mjs';

setUpCompanion('browser', 'ffmpeg');

// Imported only now, since it needs the packages that set-up installs.
await (await import('./demo/pictures.mjs')).takePictures();
