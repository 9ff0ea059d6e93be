import {isOperatorRole, isOpticsRole} from '../lib/Roles';

const UNPAIRED = {isConnected: false, capabilities: [], limits: {}, role: null, target: null, mode: 'dop', isPaused: true, isRobotRunning: false};

const factsIn = ({roles, cameras, control, robot}) => ({
    ...(roles && {role: roles.mine}),
    ...(cameras && {target: cameras.find((camera) => camera.isControlTarget) ?? null}),
    ...(control && {mode: control.mode, isPaused: control.paused}),
    ...(robot && {isRobotRunning: robot.running}),
});

export const canOperate = ({isConnected, role}) => isConnected && isOperatorRole(role);

export const canSetOptics = ({isConnected, role}) => isConnected && isOpticsRole(role);

// The few facts about the companion that the live paths need, taken from the link so that they never wait for the store.
// `onChange` gets the facts as they were, and the state push that changed them, if one did.
export const createMirror = (link, onChange) => {
    const mirror = {...UNPAIRED};

    const update = (facts, push = {}) => {
        const before = {...mirror};

        Object.assign(mirror, facts);
        onChange(before, push);
    };

    link.on('hello', ({capabilities = [], limits = {}}) => update({capabilities, limits}));
    link.on('state', (push) => update(factsIn(push), push));
    link.on('status', ({state}) => update(state === 'idle' ? UNPAIRED : {isConnected: state === 'connected'}));

    return mirror;
};
