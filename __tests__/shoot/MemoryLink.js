import {createNanoEvents} from 'nanoevents';
import {poseAt} from '../lib/poses';

export const CAMERA = {
    id: 'a',
    isControlTarget: true,
    epoch: 1,
    pose: poseAt([1, 2, 3]),
    lensMm: 50,
    fStop: 2.8,
    focusDistanceM: 10,
    projection: 'perspective',
};

const HELLO = {
    capabilities: ['viewfinder'],
    limits: {lensMm: {min: 8, max: 300}, fStop: {min: 0.7, max: 32}, focusDistanceM: {min: 0.05, max: 1000}, samplesPerMessage: 16},
};

export const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export const withFakeTimers = () => {
    beforeEach(() => jest.useFakeTimers({now: 0}));
    afterEach(() => jest.useRealTimers());
};

// The link's interface with the test as the companion: calls stay open until it answers them.
export const createMemoryLink = () => {
    const events = createNanoEvents();
    const messages = [];
    const openCalls = [];

    const takeCall = (method) =>
        openCalls.splice(
            openCalls.findIndex((call) => call.method === method),
            1,
        )[0];

    return {
        on: (event, listener) => events.on(event, listener),

        notify: (method, params) => messages.push({method, params}),

        call: (method, params) =>
            new Promise((resolve, reject) => {
                messages.push({method, params});
                openCalls.push({method, resolve, reject});
            }),

        emit: (event, payload) => events.emit(event, payload),

        sent: (method) => messages.filter((message) => message.method === method).map(({params}) => params),

        methods: () => messages.map(({method}) => method),

        answer: (method, result = {}) => {
            takeCall(method).resolve(result);

            return wait();
        },

        answerAll: () => {
            openCalls.splice(0).forEach(({resolve}) => resolve({}));

            return wait();
        },

        refuse: (method, error) => {
            takeCall(method).reject(error);

            return wait();
        },

        connect: ({role = 'director', mode = 'dop', paused = false, camera = {}, hello = {}} = {}) => {
            events.emit('hello', {...HELLO, ...hello});
            events.emit('state', {
                roles: {mine: role},
                cameras: [{...CAMERA, ...camera}],
                control: {mode, paused, subject: null},
                robot: {running: false},
                scene: {frame: 1},
            });
            events.emit('status', {state: 'connected', isBusy: false});
        },

        drop: () => {
            openCalls.splice(0).forEach(({reject}) => reject({reason: 'linkLost'}));
            events.emit('status', {state: 'lost', isBusy: false});
        },
    };
};
