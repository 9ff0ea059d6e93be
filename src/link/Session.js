import {createLink} from './Link';
import {createRecorder} from './Recorder';
import {createTransfers} from './Transfers';

export const link = createLink();
export const transfers = createTransfers(link);
export const recorder = createRecorder(link, transfers);
