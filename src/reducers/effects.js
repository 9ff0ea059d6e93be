import {createListenerMiddleware, isAnyOf} from '@reduxjs/toolkit';
import {playHaptic} from '../device/Haptics';
import {i18n} from '../locales/I18n';
import {movement} from '../shoot/Shoot';
import {statePushed} from './companion';
import {warned} from './notice';
import {selectIsRecording, selectLatestTake, selectSettings, selectShooting, selectStage} from './selectors';
import {saveSettings, settingsChanged, settingsLoaded} from './settings';
import {countdownCancelled, countdownStarted, countdownTicked, startTake} from './shooting';

export const effects = createListenerMiddleware();

effects.startListening({
    matcher: isAnyOf(settingsLoaded, settingsChanged),
    effect: (_action, {getState}) => {
        const settings = selectSettings(getState());

        movement.configure(settings);

        if (settings.language && settings.language !== i18n.language) {
            i18n.changeLanguage(settings.language);
        }
    },
});

effects.startListening({actionCreator: settingsChanged, effect: (_action, {dispatch}) => dispatch(saveSettings())});

effects.startListening({
    actionCreator: countdownStarted,
    effect: async (_action, {condition, dispatch, getState}) => {
        while (selectShooting(getState()).countdown) {
            playHaptic('detent');

            if (await condition(countdownCancelled.match, 1000)) {
                return;
            }

            dispatch(countdownTicked());
        }

        if (selectStage(getState()) === 'shooting') {
            dispatch(startTake());
        }
    },
});

// A take that something other than a phone ended says why. The pushed record is read, since a new file replaces the list.
effects.startListening({
    actionCreator: statePushed,
    effect: ({payload}, {dispatch, getOriginalState}) => {
        const before = getOriginalState();
        const ended = selectIsRecording(before) && payload.takes?.find(({id}) => id === selectLatestTake(before).id);

        if (ended?.endReason) {
            dispatch(warned({text: [`endReasons.${ended.endReason}`, 'endReasons.interrupted']}));
        }
    },
});
