import {createSelector} from '@reduxjs/toolkit';
import {isOperatorRole, isOpticsRole} from '../lib/Roles';
import {recordingList, takeList} from './takes';

const NONE = [];

export const selectSettings = (state) => state.settings.values;

export const selectNotice = (state) => state.notice;

export const selectStatus = (state) => state.connection.status;

export const selectIsConnected = (state) => selectStatus(state).state === 'connected';

// Why Connect is showing. A lost link returns there only when the companion was restarted and has a new code.
export const selectConnectFailure = (state) => {
    const {state: linkState, reason} = selectStatus(state);

    if (linkState === 'lost') {
        return reason === 'badToken' ? 'codeChanged' : null;
    }

    return reason;
};

export const selectLimits = (state) => state.connection.limits;

export const selectHasCapability = (name) => (state) => state.connection.capabilities.includes(name);

export const selectIsCompanionOld = (state) => ['reset', 'playback', 'autoSave'].some((name) => !selectHasCapability(name)(state));

const selectIsPaired = (state) => selectIsConnected(state) || (selectStatus(state).state === 'lost' && !selectConnectFailure(state));

export const selectCompanionVersion = (state) => (selectIsPaired(state) ? state.connection.companionVersion : null);

export const selectRoles = (state) => state.companion.roles;

export const selectRole = (state) => selectRoles(state).mine;

export const selectIsOperator = (state) => isOperatorRole(selectRole(state));

export const selectHasOptics = (state) => isOpticsRole(selectRole(state));

// How far the user has come, which decides the screens that exist.
export const selectStage = (state) => {
    const {language, guideSeen} = selectSettings(state);

    if (!state.settings.isLoaded) {
        return 'loading';
    }

    if (!language || !guideSeen) {
        return language ? 'guide' : 'language';
    }

    if (!selectIsPaired(state)) {
        return 'connect';
    }

    return selectRole(state) ? 'shooting' : 'role';
};

export const selectCameras = (state) => state.companion.cameras;

export const selectControlTarget = (state) => selectCameras(state).find(({isControlTarget}) => isControlTarget);

export const selectMode = (state) => state.companion.control.mode;

export const selectSubject = (state) => state.companion.control.subject;

// A hand on the focus ends following; the setting counts until there is a subject.
export const selectIsFollowing = (state) => selectSubject(state)?.follow ?? selectSettings(state).followFocus;

export const selectRobot = (state) => state.companion.robot;

export const selectTerrain = (state) => state.companion.terrain;

export const selectScene = (state) => state.companion.scene;

export const selectAspect = (state) => selectScene(state).aspect;

export const selectFolderPath = (state) => state.companion.folder.path;

export const selectBadge = (state) => state.companion.badge;

export const selectShooting = (state) => state.shooting;

const allTakes = takeList.getSelectors((state) => state.takes.takes);

const allRecordings = recordingList.getSelectors((state) => state.takes.recordings);

// Newest first.
export const selectTakes = createSelector(allTakes.selectAll, (takes) => takes.filter(({state}) => state !== 'ready'));

export const selectLatestTake = (state) => selectTakes(state)[0];

export const selectIsRecording = (state) => selectLatestTake(state)?.state === 'recording';

export const selectHasUnfinishedTake = createSelector(selectTakes, (takes) => takes.some(({state}) => state !== 'done'));

export const selectReviewedTake = (state) => allTakes.selectById(state, selectScene(state).reviewTakeId);

// There is a live camera to work on.
export const selectCanShoot = (state) => selectIsConnected(state) && Boolean(selectControlTarget(state)) && !selectScene(state).reviewTakeId;

const selectRecordingsByTake = createSelector(allRecordings.selectAll, (recordings) => {
    const byTake = new Map();

    for (const recording of recordings) {
        byTake.set(recording.takeId, [...(byTake.get(recording.takeId) ?? NONE), recording]);
    }

    return byTake;
});

export const selectRecordingsOf = (takeId) => (state) => selectRecordingsByTake(state).get(takeId) ?? NONE;
