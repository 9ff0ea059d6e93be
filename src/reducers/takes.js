import {createEntityAdapter, createSlice} from '@reduxjs/toolkit';
import {statePushed} from './companion';

export const takeList = createEntityAdapter({sortComparer: (a, b) => b.index - a.index});

export const recordingList = createEntityAdapter();

const slice = createSlice({
    name: 'takes',
    initialState: {takes: takeList.getInitialState(), recordings: recordingList.getInitialState()},
    reducers: {
        transferChanged: (state, {payload: {id, ...changes}}) => {
            recordingList.updateOne(state.recordings, {id, changes});
        },
    },
    extraReducers: (builder) =>
        builder.addCase(statePushed, (state, {payload: {takes = [], recordings = [], replaceLists}, meta: {receivedAt}}) => {
            const write = replaceLists ? 'setAll' : 'setMany';
            const stamped = takes.map((take) => ({...take, receivedAt}));

            takeList[write](state.takes, stamped);
            recordingList[write](state.recordings, recordings);
        }),
});

export const {transferChanged} = slice.actions;

export const takes = slice.reducer;
