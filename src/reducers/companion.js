import {createAction, createSlice} from '@reduxjs/toolkit';

// The moment of arrival lets the badge count on from a running take's duration.
export const statePushed = createAction('companion/statePushed', (sections) => ({payload: sections, meta: {receivedAt: performance.now()}}));

const initialState = {
    cameras: [],
    roles: {mine: null, available: []},
    control: {mode: 'dop', paused: true, subject: null},
    robot: {running: false, poses: []},
    terrain: {meshName: null, heightAboveM: 1.5},
    scene: {name: '', frameStart: 1, frameEnd: 250, aspect: 16 / 9, playing: false, reviewTakeId: null},
    folder: {path: ''},
    badge: null,
};

// A mirror of the companion's state. Nothing on the phone writes to it.
export const companion = createSlice({
    name: 'companion',
    initialState,
    reducers: {},
    extraReducers: (builder) =>
        builder.addCase(statePushed, (state, {payload}) => {
            for (const section of Object.keys(initialState).filter((name) => name in payload)) {
                state[section] = payload[section];
            }
        }),
}).reducer;
