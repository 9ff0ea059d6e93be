import {movePose, SAMPLE_INTERVAL_MS, scaleMove} from '../Motion.mjs';

// Per second, by the key's place on the keyboard and not its letter.
const MOVE_BY_KEY = {
    KeyW: {forward: 1},
    KeyS: {forward: -1},
    KeyA: {right: -1},
    KeyD: {right: 1},
    KeyQ: {up: -0.5},
    KeyE: {up: 0.5},
    KeyZ: {rollDeg: -25},
    KeyX: {rollDeg: 25},
    ArrowLeft: {panDeg: -40},
    ArrowRight: {panDeg: 40},
    ArrowUp: {tiltDeg: 30},
    ArrowDown: {tiltDeg: -30},
};

const HURRY = 3;
const DEGREES_PER_PIXEL = 0.15;
const MAX_AIM_STEP_DEG = 5;

const aimStep = (degrees) => Math.max(-MAX_AIM_STEP_DEG, Math.min(MAX_AIM_STEP_DEG, degrees));

/** Moves the phone with keys pressed in any of `windows`, unless they are being typed, and with drags on `stage`. */
export const steer = ({phone, windows, stage, signal}) => {
    const held = new Set();
    const aim = {panDeg: 0, tiltDeg: 0};
    let pace = 1;

    const move = (change) => {
        phone.stopTrace();
        phone.setPose(movePose(phone.getPose(), change));
    };

    const onKey = (event) => {
        const isForApp = event.target.matches('input, textarea') || event.ctrlKey || event.metaKey || event.altKey;

        pace = event.shiftKey ? HURRY : 1;

        if (event.type === 'keydown' && event.code in MOVE_BY_KEY && !isForApp) {
            event.preventDefault();
            held.add(event.code);
        } else {
            held.delete(event.code);
        }
    };

    const onDrag = (event) => {
        if (stage.hasPointerCapture(event.pointerId)) {
            aim.panDeg += event.movementX * DEGREES_PER_PIXEL;
            aim.tiltDeg -= event.movementY * DEGREES_PER_PIXEL;
        }
    };

    // A flick of the mouse is spread over frames; in one, the app would take it for a tracking leap.
    const timer = setInterval(() => {
        held.forEach((code) => move(scaleMove(MOVE_BY_KEY[code], (pace * SAMPLE_INTERVAL_MS) / 1000)));

        if (aim.panDeg !== 0 || aim.tiltDeg !== 0) {
            const step = {panDeg: aimStep(aim.panDeg), tiltDeg: aimStep(aim.tiltDeg)};

            aim.panDeg -= step.panDeg;
            aim.tiltDeg -= step.tiltDeg;
            move(step);
        }
    }, SAMPLE_INTERVAL_MS);

    for (const target of windows) {
        target.addEventListener('keydown', onKey, {capture: true, signal});
        target.addEventListener('keyup', onKey, {capture: true, signal});
        target.addEventListener('blur', () => held.clear(), {signal});
    }

    stage.addEventListener('pointerdown', (event) => stage.setPointerCapture(event.pointerId), {signal});
    stage.addEventListener('pointermove', onDrag, {signal});
    signal.addEventListener('abort', () => clearInterval(timer));
};
