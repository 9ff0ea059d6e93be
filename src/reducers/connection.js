import {createSlice} from '@reduxjs/toolkit';
import {version as appVersion} from '../../package.json';
import {link} from '../link/Session';
import {selectSettings, selectStatus} from './selectors';
import {settingsChanged} from './settings';

const slice = createSlice({
    name: 'connection',
    initialState: {status: {state: 'idle', reason: null}, companionVersion: null, capabilities: [], limits: null},
    reducers: {
        statusChanged: (state, {payload: status}) => ({...state, status}),
        greeted: (state, {payload: {companionVersion, capabilities, limits}}) => ({...state, companionVersion, capabilities, limits}),
    },
});

export const {statusChanged, greeted} = slice.actions;

export const connection = slice.reducer;

export const connect = (pairing) => async (dispatch, getState) => {
    // The reason for a failure arrives with the link's status.
    const hello = await link.connect({...pairing, appVersion, deviceId: selectSettings(getState()).deviceId}).catch(() => null);

    if (hello) {
        dispatch(settingsChanged({lastHost: selectStatus(getState()).host, lastPort: pairing.port}));
    }
};

export const disconnect = () => () => link.disconnect();

export const reconnect = () => () => link.retry();

// Giving the role back first frees it at once, where a dropped phone would keep it for a while.
export const leave = () => () => {
    link.notify('role.claim', {role: null});
    link.disconnect();
};
