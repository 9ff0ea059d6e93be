import {createSlice} from '@reduxjs/toolkit';
import {playHaptic} from '../device/Haptics';
import {recorder} from '../link/Session';
import {movement} from '../shoot/Shoot';
import {send} from './commands';
import {attempt} from './notice';
import {selectHasCapability, selectSettings, selectShooting} from './selectors';

const COUNTDOWN_SECONDS = 3;

const slice = createSlice({
    name: 'shooting',
    initialState: {countdown: null, isHeldByReset: false, focusMarks: {A: null, B: null}},
    reducers: {
        countdownStarted: (state) => ({...state, countdown: COUNTDOWN_SECONDS}),
        countdownTicked: (state) => ({...state, countdown: state.countdown - 1 || null}),
        countdownCancelled: (state) => ({...state, countdown: null}),
        heldByReset: (state, {payload}) => ({...state, isHeldByReset: payload}),

        focusMarked: (state, {payload: {mark, distanceM}}) => {
            state.focusMarks[mark] = distanceM;
        },
    },
});

export const {countdownStarted, countdownTicked, countdownCancelled, focusMarked} = slice.actions;

const {heldByReset} = slice.actions;

export const shooting = slice.reducer;

export const resumeMovement =
    ({matchPhone = false} = {}) =>
    (dispatch) => {
        dispatch(heldByReset(false));
        movement.resume({matchPhone});
    };

export const startTake = () => async (dispatch, getState) => {
    const state = getState();

    if (selectShooting(state).isHeldByReset) {
        dispatch(resumeMovement());
    }

    movement.flush();

    if (await dispatch(attempt(recorder.start({play: selectSettings(state).playWithRec && selectHasCapability('playback')(state)})))) {
        playHaptic('recStart');
    }
};

export const pressRecord = () => (dispatch, getState) => dispatch(selectSettings(getState()).countdown ? countdownStarted() : startTake());

export const stopTake = () => (dispatch) => {
    movement.flush();
    playHaptic('recStop');

    return dispatch(attempt(recorder.stop()));
};

export const resetTake = () => async (dispatch) => {
    if (await dispatch(send('reset'))) {
        dispatch(heldByReset(true));
    }
};
