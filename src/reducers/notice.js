import {createSlice} from '@reduxjs/toolkit';
import {reportError} from '../device/CrashReports';
import {LinkError} from '../link/LinkError';

// The latest thing to tell the user: {kind, text, values}, where text is a translation key or a list of keys to try.
const slice = createSlice({
    name: 'notice',
    initialState: null,
    reducers: {
        announced: (_state, {payload}) => ({kind: 'success', ...payload}),
        warned: (_state, {payload}) => ({kind: 'error', ...payload}),
    },
});

export const {announced, warned} = slice.actions;

export const notice = slice.reducer;

export const refusalText = ({reason, detail}) => [`refusals.${detail}`, `refusals.${reason}`, 'refusals.failed'];

// Awaits work that involves the companion and shows why it failed, if it does. Resolves to its result, or to null.
export const attempt = (work) => async (dispatch) => {
    try {
        return await work;
    } catch (error) {
        if (!(error instanceof LinkError)) {
            reportError(error);
        }

        dispatch(warned({text: refusalText(error)}));

        return null;
    }
};
