import {createSlice} from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';
import {reportError} from '../device/CrashReports';
import {readStored, writeStored} from '../device/Storage';
import {decodeSettings, DEFAULT_SETTINGS, encodeSettings} from '../lib/Settings';
import {warned} from './notice';

const STORAGE_KEY = 'settings';

const slice = createSlice({
    name: 'settings',
    initialState: {isLoaded: false, values: DEFAULT_SETTINGS},
    reducers: {
        settingsLoaded: (_state, {payload}) => ({isLoaded: true, values: payload}),

        settingsChanged: (state, {payload}) => {
            Object.assign(state.values, payload);
        },
    },
});

export const {settingsLoaded, settingsChanged} = slice.actions;

export const settings = slice.reducer;

const storageFailed = (error, text) => (dispatch) => {
    reportError(error);
    dispatch(warned({text}));
};

export const loadSettings = () => async (dispatch) => {
    const stored = decodeSettings(await readStored(STORAGE_KEY).catch((error) => dispatch(storageFailed(error, 'settings.loadFailed'))));

    dispatch(settingsLoaded({...stored, deviceId: stored.deviceId || uuid.v4()}));
};

export const saveSettings = () => (dispatch, getState) =>
    writeStored(STORAGE_KEY, encodeSettings(getState().settings.values)).catch((error) => dispatch(storageFailed(error, 'settings.saveFailed')));
