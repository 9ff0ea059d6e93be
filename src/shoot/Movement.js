import {createLiveValue} from '../lib/LiveValue';
import {clamp} from '../lib/Numbers';
import {createRig} from '../lib/Rig';
import {CENTRED_STICKS, areSticksHeld} from '../lib/Sticks';
import {canOperate, createMirror} from './Mirror';
import {createPauseSwitch} from './PauseSwitch';
import {createPoseSender} from './PoseSender';

const HAND_HELD_MODES = ['dop', 'robot'];

const TICK_MS = 33;

// While AR samples come at least this often they carry the sticks too, and the timer stands by.
const SAMPLE_PATIENCE_MS = 100;

// A thread that froze with a stick held must not throw the camera across the scene.
const LONGEST_PUSH_MS = 250;

const deflection = (value) => clamp(value || 0, -1, 1);

// The path from AR samples and sticks to `pose` messages. `onVisibleMove` hears of each message that should change the picture.
export const createMovement = (link, onVisibleMove = () => {}) => {
    const rig = createRig();
    const pose = createLiveValue(null);
    const status = createLiveValue({paused: true, tracking: 'unavailable', offerLevel: false});

    const mirror = createMirror(link, (before) => followMirror(before));
    const pauseSwitch = createPauseSwitch(link, mirror, () => refresh());
    const sender = createPoseSender(link, mirror, onVisibleMove);

    let isActive = true;
    let trackerStatus = 'normal';
    let hasValidSample = false;
    let sticks = CENTRED_STICKS;
    let ticker = null;
    let advancedAt = -Infinity;
    let followedAt = -Infinity;

    // Until this phone moves it, the camera may be following its own animation.
    let hasTakenOver = false;

    const isHandHeld = () => HAND_HELD_MODES.includes(mirror.mode);

    const isDriving = () => isActive && !pauseSwitch.isPaused() && canOperate(mirror) && mirror.target !== null && !mirror.isRobotRunning;

    const publishStatus = () => {
        const shown = status.get();
        const paused = pauseSwitch.isPaused();
        const tracking = hasValidSample || trackerStatus !== 'normal' ? trackerStatus : 'unavailable';
        const offerLevel = hasTakenOver && !paused && isHandHeld() && rig.wouldLevelHelp();

        if (paused !== shown.paused || tracking !== shown.tracking || offerLevel !== shown.offerLevel) {
            status.set({paused, tracking, offerLevel});
        }
    };

    const place = (next) => {
        rig.place(next);
        pose.set(rig.pose());
    };

    const advanceTo = (t) => {
        if (ticker !== null && t > advancedAt) {
            rig.advance(Math.min(t - advancedAt, LONGEST_PUSH_MS) / 1000, mirror.mode === 'terrain' ? {...sticks, lift: 0} : sticks, isHandHeld());
            advancedAt = t;
        }
    };

    const send = (t) => {
        advanceTo(t);
        hasTakenOver = true;
        sender.add(t, rig.pose());
        pose.set(rig.pose());
    };

    const unlessSamplesFlow = (act) => {
        const now = performance.now();

        if (now - followedAt > SAMPLE_PATIENCE_MS) {
            act(now);
        }
    };

    const tick = () => {
        unlessSamplesFlow(send);
        refresh();
    };

    const refresh = () => {
        const needsTicker = isDriving() && (areSticksHeld(sticks) || rig.isStraightening());

        if (needsTicker && ticker === null) {
            // The pose at rest marks where the move begins in the take.
            unlessSamplesFlow(send);
            advancedAt = performance.now();
            ticker = setInterval(tick, TICK_MS);
        } else if (!needsTicker && ticker !== null) {
            clearInterval(ticker);
            ticker = null;
        }

        publishStatus();
    };

    const moveSticks = (changes) => {
        const next = {...sticks, ...changes};

        // The old deflection counts up to this moment, and a release ends the move here and not at the last tick.
        if (ticker !== null) {
            unlessSamplesFlow(areSticksHeld(next) ? advanceTo : send);
        }

        sticks = next;
        refresh();
    };

    const followMirror = (before) => {
        const {target} = mirror;
        const isNewEpoch = target?.id !== before.target?.id || target?.epoch !== before.target?.epoch;

        if (isNewEpoch || !canOperate(mirror) || mirror.isRobotRunning) {
            sender.discard();
            hasTakenOver = false;
        }

        if (!hasTakenOver && target !== before.target) {
            place(target?.pose ?? null);
        }

        // The sticks on screen are replaced or disabled, and may never report their release.
        if (mirror.mode !== before.mode || !canOperate(mirror)) {
            sticks = CENTRED_STICKS;
        }

        pauseSwitch.followMirror(before);
        refresh();
    };

    link.on('readout', (readout) => {
        if (readout.cameraId !== mirror.target?.id || readout.epoch !== mirror.target?.epoch || !readout.pose) {
            return;
        }

        if (!hasTakenOver) {
            place(readout.pose);
        } else if (mirror.mode === 'terrain') {
            const {position, rotation} = rig.pose();

            place({position: [position[0], position[1], readout.pose.position[2]], rotation});
        }
    });

    return {
        pose,
        status,
        flush: sender.flush,
        reanchor: rig.loseTrack,

        pushSample: (sample) => {
            hasValidSample = Boolean(sample);

            if (!sample || trackerStatus !== 'normal' || !isActive) {
                rig.loseTrack();
            } else if (isDriving() && isHandHeld()) {
                rig.follow(sample);
                followedAt = sample.t;
                send(sample.t);
            } else {
                rig.watch(sample);
            }

            publishStatus();
        },

        setTrackingStatus: (next) => {
            if (next !== trackerStatus) {
                trackerStatus = next;
                rig.loseTrack();
                publishStatus();
            }
        },

        setActive: (active) => {
            isActive = active;

            if (!active) {
                sender.flush();
                rig.loseTrack();
                sticks = CENTRED_STICKS;
            }

            refresh();
        },

        configure: (settings) => {
            rig.configure(settings);
            sender.setRate(settings.poseRateHz ?? 30);
            publishStatus();
        },

        pause: () => {
            sender.flush();
            pauseSwitch.set(true);
        },

        resume: ({matchPhone = false} = {}) => {
            rig.reanchor({matchPhone: matchPhone && isHandHeld()});
            pauseSwitch.set(false);
        },

        // While paused, it waits for Resume.
        straighten: () => {
            rig.straighten();
            refresh();
        },

        setStick: (name, {x, y}) => moveSticks({[name]: {x: deflection(x), y: deflection(y)}}),

        setLift: (lift) => moveSticks({lift: deflection(lift)}),
    };
};
