import uuid from 'react-native-uuid';
import {link, transfers} from '../link/Session';
import {movement, optics} from '../shoot/Shoot';
import {announced, attempt} from './notice';
import {selectIsFollowing, selectMode, selectSettings, selectSubject} from './selectors';
import {settingsChanged} from './settings';

const NEW_SEGMENT = {segmentSeconds: 2, curve: 'linear'};

// Asks the companion for something and shows a refusal. Resolves to the result, or to null.
export const send = (method, params) => (dispatch) => dispatch(attempt(link.call(method, params)));

// For a dialog, which shows the refusal beside its own field.
export const nameCamera = (id, name) => () => link.call(id ? 'camera.rename' : 'camera.add', {id: id ?? uuid.v4(), name});

export const enterMode = (mode) => async (dispatch, getState) => selectMode(getState()) === mode || dispatch(send('mode.set', {mode}));

export const captureRobotPose = (name) => async (dispatch) => {
    movement.flush();

    if (await dispatch(send('robot.capture', {id: uuid.v4(), name, ...NEW_SEGMENT}))) {
        dispatch(announced({text: 'robot.captured', values: {name}}));
    }
};

export const runRobot = () => async (dispatch) => (await dispatch(enterMode('robot'))) && dispatch(send('robot.run'));

export const followTerrain = (terrain) => async (dispatch) => (await dispatch(send('terrain.select', terrain))) && dispatch(enterMode('terrain'));

const unlessMissed = (error) => (error.reason === 'notFound' ? null : Promise.reject(error));

// Resolves to what was hit, or to null.
export const focusAt = (point) => async (dispatch, getState) => {
    const wishAtTap = selectSettings(getState()).followFocus;
    const hit = await dispatch(attempt(optics.focusAt({...point, follow: selectIsFollowing(getState())}).catch(unlessMissed)));
    const {followFocus} = selectSettings(getState());

    // Follow was switched while the tap was on its way.
    if (hit && followFocus !== wishAtTap) {
        dispatch(send('subject.follow', {follow: followFocus}));
    }

    return hit;
};

export const setFollowFocus = (follow) => (dispatch, getState) => {
    dispatch(settingsChanged({followFocus: follow}));

    return selectSubject(getState()) && dispatch(send('subject.follow', {follow}));
};

export const adoptTake = (take) => async (dispatch) => {
    if (await dispatch(send('take.use', {id: take.id}))) {
        dispatch(announced({text: 'takes.nowUsed', values: {number: take.index}}));
    }
};

export const retrySave = (recordingId) => (dispatch) => dispatch(attempt(transfers.retry(recordingId)));
