import {configureStore} from '@reduxjs/toolkit';
import {companion} from './reducers/companion';
import {connection} from './reducers/connection';
import {effects} from './reducers/effects';
import {mirrorLink} from './reducers/mirrorLink';
import {notice} from './reducers/notice';
import {loadSettings, settings} from './reducers/settings';
import {shooting} from './reducers/shooting';
import {takes} from './reducers/takes';

export const store = configureStore({
    reducer: {settings, connection, companion, takes, shooting, notice},
    middleware: (getDefaultMiddleware) => getDefaultMiddleware().prepend(effects.middleware),
});

store.dispatch(mirrorLink());
store.dispatch(loadSettings());
