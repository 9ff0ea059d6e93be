import {quat, vec3} from 'gl-matrix';
import {createAnchor, matchedToPhone} from './Anchor';
import {tiltOf} from './Attitude';
import {isLeap} from './LeapGate';
import {DEGREE, clamp} from './Numbers';
import {createRollLock, isStraight, straightened} from './RollLock';
import {createSmoother} from './Smoothing';
import {isPushed, stickTravel, stickTurn} from './Sticks';

// These give the plain formula: camera = held ∘ (anchor⁻¹ ∘ phone).
export const DEFAULT_RIG_SETTINGS = {
    level: false,
    scaleHorizontal: 1,
    scaleVertical: 1,
    lockHeight: false,
    lockPosition: false,
    lockTilt: false,
    lockRoll: false,
    smoothing: 0,
    joystickSensitivity: 1,
};

const LEVEL_OFFER_ANGLE = 2 * DEGREE;

// An eased move that was held up carries on from where it was.
const LONGEST_STEP_S = 0.1;

// The camera's pose, and all that moves it. Anything that could make it jump drops the grip,
// and the next sample takes a new one from where camera and phone then are.
export const createRig = () => {
    let settings = DEFAULT_RIG_SETTINGS;
    let camera = null;
    let hand = null;
    let grip = null;
    let shouldMatchPhone = false;
    let isStraightening = false;
    let areTiltsApart = false;

    const restartHand = (sample) => {
        hand = {sample, pose: sample, smooth: createSmoother(settings.smoothing, sample)};
        grip = null;
    };

    // Returns the phone's pose before this sample, or the sample itself when nothing leads up to it.
    const track = (sample) => {
        if (!hand || isLeap(hand.sample, sample)) {
            restartHand(sample);

            return sample;
        }

        const before = hand.pose;

        hand.sample = sample;
        hand.pose = hand.smooth(sample);

        return before;
    };

    const takeGrip = (phone) => {
        const held = shouldMatchPhone ? matchedToPhone(camera, phone) : camera;

        shouldMatchPhone = false;
        areTiltsApart = Math.abs(tiltOf(held.rotation) - tiltOf(phone.rotation)) > LEVEL_OFFER_ANGLE;

        return {anchor: createAnchor(held, phone, settings), lockRoll: settings.lockRoll ? createRollLock(held.rotation) : null};
    };

    const turnTo = (rotation) => {
        camera = {position: camera.position, rotation};
        grip = null;
    };

    return {
        pose: () => camera,

        isStraightening: () => isStraightening,

        wouldLevelHelp: () => areTiltsApart && !settings.level,

        place: (pose) => {
            camera = pose && {position: pose.position, rotation: quat.normalize([], pose.rotation)};
            grip = null;
        },

        configure: (changes) => {
            const changed = Object.keys(settings).filter((key) => changes[key] !== undefined && changes[key] !== settings[key]);

            for (const key of changed) {
                settings = {...settings, [key]: changes[key]};
                grip = null;
            }

            if (hand && changed.includes('smoothing')) {
                restartHand(hand.sample);
            }
        },

        // The next sample has no relation to the last one.
        loseTrack: () => {
            hand = null;
        },

        // Takes effect with the next sample that is followed.
        reanchor: ({matchPhone = false} = {}) => {
            shouldMatchPhone = matchPhone;
            grip = null;
        },

        straighten: () => {
            isStraightening = true;
        },

        // The phone moves and the camera doesn't. Nothing is smoothed, or the filter's lag would play out after Resume.
        watch: restartHand,

        follow: (sample) => {
            const before = track(sample);

            grip ??= takeGrip(before);
            camera = grip.anchor.cameraFor(hand.pose);

            if (grip.lockRoll) {
                camera.rotation = grip.lockRoll(camera.rotation, clamp((sample.t - before.t) / 1000, 0, LONGEST_STEP_S));
            }
        },

        // Lets time pass for the sticks and for Straighten. The motion scale applies only while the camera is hand-held.
        advance: (seconds, sticks, isHandHeld) => {
            const push = seconds * settings.joystickSensitivity;
            const offset = stickTravel(camera.rotation, sticks, push, isHandHeld ? settings : DEFAULT_RIG_SETTINGS);

            camera = {position: vec3.add([], camera.position, offset), rotation: camera.rotation};
            grip?.anchor.shift(offset);

            if (isPushed(sticks.turn)) {
                turnTo(stickTurn(camera.rotation, sticks, push));
            }

            if (isStraightening) {
                turnTo(straightened(camera.rotation, Math.min(seconds, LONGEST_STEP_S)));
                isStraightening = !isStraight(camera.rotation);
            }
        },
    };
};
