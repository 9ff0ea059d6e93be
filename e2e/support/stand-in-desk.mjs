// What the stand-in answers: the messages of docs/protocol.md, with just enough state behind them to shoot and save a take.
import {randomUUID} from 'node:crypto';

const ROLES = ['director', 'camera', 'focus'];
const OPERATOR = ['director', 'camera'];
const OPTICS = ['director', 'focus'];
const UNSETTLED = ['pending', 'transferring'];

export const LIMITS = {
    lensMm: {min: 8, max: 300},
    fStop: {min: 0.7, max: 32},
    focusDistanceM: {min: 0.05, max: 1000},
    segmentSeconds: {min: 0.2, max: 120},
    heightAboveM: {min: 0.05, max: 100},
    nameLength: 40,
    samplesPerMessage: 1024,
};

export const refusal = (reason, detail) => Object.assign(new Error(`Refused: ${reason}`), {data: {reason, detail}});

const refuseIf = (condition, reason, detail) => {
    if (condition) {
        throw refusal(reason, detail);
    }
};

const find = (records, id) => {
    const record = records.find((candidate) => candidate.id === id);

    refuseIf(!record, 'notFound');

    return record;
};

const makeCamera = (name, index) => ({
    id: randomUUID(),
    name,
    isControlTarget: index === 0,
    isRecordTarget: true,
    lensMm: 50,
    fStop: 2.8,
    focusDistanceM: 10,
    pose: {position: [0, -6, 1.6], rotation: [Math.SQRT1_2, 0, 0, Math.SQRT1_2]},
    epoch: 1,
    sensorWidthMm: 36,
    projection: 'perspective',
});

const makeTake = (id, index, startFrame) => ({
    id,
    index,
    name: `T${String(index).padStart(3, '0')}`,
    startFrame,
    startedAt: new Date().toISOString(),
    state: index === 0 ? 'ready' : 'recording',
    durationS: 0,
    keyedCamera: null,
    isUsed: false,
    gaps: 0,
    endReason: null,
});

const makeRecording = (take, camera) => ({
    id: randomUUID(),
    takeId: take.id,
    cameraId: camera.id,
    cameraName: camera.name,
    fileName: `stand-in_${camera.name}_${take.name}.mp4`,
    sizeBytes: 0,
    durationS: 0,
    repeatedFrames: 0,
    macState: 'writing',
    phoneState: 'pending',
    phoneProgress: 0,
    errorText: null,
});

export const createDesk = ({cameraNames, recordingBytes}) => {
    const state = {
        cameras: cameraNames.map(makeCamera),
        control: {mode: 'dop', paused: true, subject: null},
        robot: {running: false, poses: []},
        terrain: {meshName: null, heightAboveM: 1.6},
        scene: {name: 'Scene', frame: 1, frameStart: 1, frameEnd: 250, fps: 24, aspect: 16 / 9, playing: false, reviewTakeId: null},
        folder: {path: '/stand-in/recordings'},
        badge: null,
        takes: [makeTake(randomUUID(), 0, 1)],
        recordings: [],
    };
    const roleByPhone = new Map();

    const target = () => state.cameras.find(({isControlTarget}) => isControlTarget);
    const hasTake = (takeState) => state.takes.some((take) => take.state === takeState);
    const recordingsOf = (take) => state.recordings.filter(({takeId}) => takeId === take.id);
    const raiseEpoch = () => state.cameras.forEach((camera) => (camera.epoch += 1));

    const availableTo = (phone) => {
        const taken = [...roleByPhone].filter(([other, role]) => other !== phone && role).map(([, role]) => role);

        return ROLES.filter((role) => !taken.some((other) => other === role || [role, other].includes('director')));
    };

    const settle = (take) => {
        const isOpen = ({macState, phoneState}) => macState === 'writing' || UNSETTLED.includes(phoneState);

        take.state = recordingsOf(take).some(isOpen) ? 'saving' : 'done';
    };

    const failOnPhone = (take, errorText) => {
        recordingsOf(take)
            .filter(({phoneState}) => UNSETTLED.includes(phoneState))
            .forEach((recording) => Object.assign(recording, {phoneState: 'failed', errorText}));
        settle(take);
    };

    const claim = ({role}, phone) => {
        refuseIf(role !== null && !ROLES.includes(role), 'invalid');
        refuseIf(role !== null && !availableTo(phone).includes(role), 'roleTaken');

        if (OPERATOR.includes(role)) {
            raiseEpoch();
        } else if (OPERATOR.includes(roleByPhone.get(phone))) {
            state.takes.filter((take) => take.state === 'saving').forEach((take) => failOnPhone(take, 'phoneLeft'));
        }

        roleByPhone.set(phone, role);
    };

    const start = ({id = randomUUID(), play}) => {
        if (!state.takes.some((take) => take.id === id)) {
            const take = makeTake(id, state.takes.length, state.scene.frame);
            const cameras = state.cameras.filter(({isRecordTarget}) => isRecordTarget);

            refuseIf(hasTake('recording'), 'busy', 'recording');
            refuseIf(cameras.length === 0, 'noTarget', state.cameras.length === 0 ? 'noCamera' : 'noRecordTarget');
            state.takes.push(take);
            state.recordings.push(...cameras.map((camera) => makeRecording(take, camera)));
            state.scene.playing ||= Boolean(play);
        }

        return {take: find(state.takes, id)};
    };

    const stop = ({takeId = state.takes.at(-1).id, autoSave}) => {
        const take = find(state.takes, takeId);

        if (take.state === 'recording') {
            Object.assign(take, {state: 'saving', durationS: (Date.now() - Date.parse(take.startedAt)) / 1000});

            if (!autoSave) {
                failOnPhone(take, 'noPhone');
            }
        }

        return {take};
    };

    const report = ({id, phoneState, errorText = null}) => {
        const recording = find(state.recordings, id);
        const take = find(state.takes, recording.takeId);

        refuseIf(take.state === 'recording', 'busy', 'recording');
        Object.assign(recording, {phoneState, errorText, phoneProgress: phoneState === 'saved' ? 1 : 0});
        settle(take);
    };

    const setOptics = (field) => (params) => {
        refuseIf(!(params[field] >= LIMITS[field].min && params[field] <= LIMITS[field].max), 'invalid', 'outOfRange');
        refuseIf(!target(), 'noTarget', 'noCamera');
        target()[field] = params[field];
    };

    const reset = () => {
        refuseIf(hasTake('recording'), 'busy', 'recording');
        refuseIf(hasTake('saving'), 'busy', 'saving');
        Object.assign(state.scene, {frame: state.takes.at(-1).startFrame, playing: false});
        state.control.paused = true;
        raiseEpoch();
    };

    const setRecord = ({id, record}) => {
        refuseIf(hasTake('recording'), 'busy', 'recording');
        find(state.cameras, id).isRecordTarget = record;
    };

    const change = (section, makeFields) => (params) => {
        Object.assign(state[section], makeFields(params));
    };

    const accept = () => {};

    // Each method with the roles that may call it; null is any paired phone.
    const methods = new Map([
        ['ping', [null, accept]],
        ['role.claim', [null, claim]],
        ['camera.list', [null, () => ({cameras: state.cameras})]],
        ['folder.get', [null, () => state.folder]],
        ['camera.setRecord', [OPERATOR, setRecord]],
        ['pose', [OPERATOR, accept]],
        ['mode.set', [OPERATOR, change('control', ({mode}) => ({mode}))]],
        ['pause', [OPERATOR, change('control', ({paused}) => ({paused}))]],
        ['terrain.meshes', [OPERATOR, () => ({meshes: []})]],
        ['rec.start', [OPERATOR, start]],
        ['rec.stop', [OPERATOR, stop]],
        ['recording.report', [OPERATOR, report]],
        ['scene.seek', [OPERATOR, change('scene', ({frame}) => ({frame}))]],
        ['play', [OPERATOR, change('scene', () => ({playing: true}))]],
        ['stop', [OPERATOR, change('scene', () => ({playing: false}))]],
        ['reset', [OPERATOR, reset]],
        ['lens', [OPTICS, setOptics('lensMm')]],
        ['aperture', [OPTICS, setOptics('fStop')]],
        ['focus', [OPTICS, setOptics('focusDistanceM')]],
        ['viewfinder.start', [ROLES, accept]],
        ['viewfinder.stop', [ROLES, accept]],
        ['viewfinder.ack', [ROLES, accept]],
    ]);

    return {
        state,

        greet: (phone, role = roleByPhone.get(phone)) => {
            if (availableTo(phone).includes(role)) {
                claim({role}, phone);
            }
        },

        answer: (method, params, phone) => {
            refuseIf(!methods.has(method), 'invalid');

            const [roles, handle] = methods.get(method);

            refuseIf(roles && !roles.includes(roleByPhone.get(phone)), 'wrongRole');

            return handle(params, phone) ?? {};
        },

        finishFiles: () => {
            state.takes
                .filter((take) => take.state === 'saving')
                .forEach((take) => {
                    recordingsOf(take)
                        .filter(({macState}) => macState === 'writing')
                        .forEach((recording) => Object.assign(recording, {macState: 'saved', sizeBytes: recordingBytes, durationS: take.durationS}));
                    take.keyedCamera = `stand-in_${take.name}`;
                    settle(take);
                });
        },

        stateFor: (phone, connectedPhones) => {
            const holders = [...roleByPhone]
                .filter(([, role]) => role)
                .map(([holder, role]) => [role, connectedPhones.includes(holder) ? 'connected' : 'away']);
            const roles = {mine: roleByPhone.get(phone) ?? null, available: availableTo(phone), director: null, camera: null, focus: null};

            return structuredClone({...state, roles: {...roles, ...Object.fromEntries(holders)}});
        },
    };
};
