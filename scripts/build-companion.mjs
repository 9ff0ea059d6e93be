import {packCompanion} from './lib/setup.mjs';

packCompanion('--zip-into', 'dist');
