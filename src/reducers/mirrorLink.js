import {link, transfers} from '../link/Session';
import {statePushed} from './companion';
import {greeted, statusChanged} from './connection';
import {refusalText, warned} from './notice';
import {transferChanged} from './takes';

// Poses, pictures and streamed optics are not among these: they never enter the store.
export const mirrorLink = () => (dispatch) => {
    link.on('status', (status) => dispatch(statusChanged(status)));
    link.on('hello', (hello) => dispatch(greeted(hello)));
    link.on('state', (sections) => dispatch(statePushed(sections)));
    link.on('refusal', (refusal) => dispatch(warned({text: refusalText(refusal)})));

    transfers.on('progress', (progress) => dispatch(transferChanged(progress)));
    transfers.on('change', (change) => dispatch(transferChanged(change)));
};
