import {effects} from '../phone/Hardware';

export const reportError = (error) => {
    effects.crashReports.push(error?.stack ?? String(error));
    console.error(error);
};
