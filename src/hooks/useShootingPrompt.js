import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {openSystemSettings} from '../device/Permissions';
import {refusalText} from '../reducers/notice';
import {selectControlTarget, selectIsOperator, selectMode, selectReviewedTake, selectRobot, selectStatus} from '../reducers/selectors';
import {resumeMovement} from '../reducers/shooting';
import {movement, viewfinder} from '../shoot/Shoot';
import {useLinkLoss} from './useLinkLoss';
import {useLiveValue} from './useLiveValue';
import {useSend} from './useSend';
import {useSetting} from './useSetting';

const useScenePrompt = () => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const send = useSend();
    const {isBusy} = useSelector(selectStatus);
    const isOperator = useSelector(selectIsOperator);
    const hasCamera = useSelector((state) => Boolean(selectControlTarget(state)));
    const reviewed = useSelector(selectReviewedTake);
    const {running} = useSelector(selectRobot);
    const noPicture = useLiveValue(viewfinder.refusal);

    const offer = (label, onPress) => (isOperator ? [{label: t(label), isPrimary: true, onPress}] : []);

    if (isBusy) {
        return {text: t('link.busy'), tone: 'caution'};
    }

    if (reviewed) {
        return {text: t('prompts.watching', {number: reviewed.index}), actions: offer('prompts.backToLive', () => send('take.review', {id: null}))};
    }

    if (!hasCamera) {
        return {text: t('cameras.empty'), actions: offer('cameras.title', () => navigation.navigate('Cameras'))};
    }

    if (noPicture) {
        return {text: t(refusalText(noPicture)), tone: 'caution'};
    }

    return running ? {text: t('prompts.robotRunning')} : null;
};

const useMovementPrompt = (trackingAccess) => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const isOperator = useSelector(selectIsOperator);
    const isHandheld = useSelector(selectMode) === 'dop';
    const {paused, tracking, offerLevel} = useLiveValue(movement.status);
    const [, setLevel] = useSetting('level');
    const [hasDeclinedLevel, setHasDeclinedLevel] = useState(false);

    const action = (label, onPress, isPrimary = false) => ({label: t(label), onPress, isPrimary});

    if (!isOperator) {
        return null;
    }

    if (!isHandheld) {
        return paused ? {text: t('prompts.pausedSticks')} : null;
    }

    if (trackingAccess === 'unsupported') {
        return {text: t('prompts.noAr'), tone: 'caution'};
    }

    if (trackingAccess === 'denied') {
        return {text: t('prompts.cameraDenied'), tone: 'caution', actions: [action('common.openSettings', openSystemSettings)]};
    }

    if (paused) {
        const resume = (matchPhone) => () => dispatch(resumeMovement({matchPhone}));

        return {text: t('prompts.paused'), actions: [action('prompts.matchPhone', resume(true), true), action('prompts.keepFraming', resume(false))]};
    }

    if (tracking !== 'normal') {
        return {text: t(`prompts.tracking.${tracking}`), tone: 'caution'};
    }

    if (offerLevel && !hasDeclinedLevel) {
        return {
            text: t('prompts.offerLevel'),
            actions: [action('prompts.useLevel', () => setLevel(true), true), action('prompts.notNow', () => setHasDeclinedLevel(true))],
        };
    }

    return null;
};

// The one thing that the operator most needs to know now, as {text, tone, actions}, or null.
export const useShootingPrompt = (trackingAccess) => {
    const loss = useLinkLoss();
    const scenePrompt = useScenePrompt();
    const movementPrompt = useMovementPrompt(trackingAccess);

    return loss ? {...loss, tone: 'caution'} : (scenePrompt ?? movementPrompt);
};
