import {link} from '../link/Session';
import {createMovement} from './Movement';
import {createOptics} from './Optics';
import {createPlayhead} from './Playhead';
import {createViewfinder} from './Viewfinder';

export const viewfinder = createViewfinder(link);

export const movement = createMovement(link, viewfinder.expectPicture);

export const optics = createOptics(link, viewfinder);

export const playhead = createPlayhead(link);
