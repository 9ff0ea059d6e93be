import {createNanoEvents} from 'nanoevents';
import {reportError} from '../device/CrashReports';
import {isOperatorRole} from '../lib/Roles';
import {dial} from './Dial';
import {startHeartbeat} from './Heartbeat';
import {LinkError} from './LinkError';

const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000, 8000];
const FINAL_REASONS = ['badToken', 'incompatible'];
const IDLE = {state: 'idle', host: null, port: null, isBusy: false, attempt: 0, gaveUp: false, reason: null};

// The connection to the companion, kept alive across drops. It emits events and knows no store.
export const createLink = () => {
    const events = createNanoEvents();
    let status = IDLE;
    let pairing = null;
    let capabilities = [];
    let role = null;
    let channel = null;
    let heartbeat = null;
    let dialling = null;
    let retryTimer;

    // An exception in a socket's event would end the app, and with it the take's saving.
    const emit = (event, payload) => {
        try {
            events.emit(event, payload);
        } catch (error) {
            reportError(error);
        }
    };

    const setStatus = (next) => {
        status = next;
        emit('status', status);
    };

    const enter = (state, details) => setStatus({...IDLE, host: pairing.hosts[0], port: pairing.port, state, ...details});

    const receive = (event, payload) => {
        if (event === 'state' && payload.roles) {
            role = payload.roles.mine ?? null;
        }

        emit(event, payload);
    };

    const hangUp = () => {
        clearTimeout(retryTimer);
        dialling?.cancel();
        heartbeat?.stop();
        channel?.close();
        dialling = heartbeat = channel = null;
    };

    const drop = () => {
        hangUp();
        scheduleRetry(1, RETRY_DELAYS_MS[0]);
    };

    const adopt = ({channel: opened, host, hello}) => {
        channel = opened;
        capabilities = hello.capabilities;
        pairing = {...pairing, hosts: [host, ...pairing.hosts.filter((other) => other !== host)]};
        heartbeat = startHeartbeat({
            channel,
            onBusy: (isBusy) => setStatus({...status, isBusy}),
            onLost: drop,
            onRoundTrip: (ms) => emit('roundTrip', ms),
        });

        emit('hello', hello);
        receive('state', {...hello.state, replaceLists: true});

        // A listener may have disconnected.
        if (channel === opened) {
            enter('connected');
            opened.listen({onEvent: receive, onHeard: heartbeat?.hear, onClose: drop});
        }

        if (channel === opened && opened.isClosed()) {
            drop();
        }
    };

    const reach = async ({redials, onFailure}) => {
        const {hosts, port, token, deviceId, appVersion} = pairing;
        const attempt = dial({hosts, port, redials, helloParams: {token, deviceId, appVersion, ...(role && {role})}});

        dialling = attempt;

        const reached = await attempt.result.catch((error) => ({error}));

        if (dialling !== attempt) {
            reached.channel?.close();

            return {error: new LinkError('cancelled')};
        }

        dialling = null;

        if (reached.error) {
            onFailure(reached.error.reason);
        } else {
            adopt(reached);
        }

        return reached;
    };

    const scheduleRetry = (attempt, delayMs) => {
        const onFailure = (reason) => {
            if (attempt < RETRY_DELAYS_MS.length && !FINAL_REASONS.includes(reason)) {
                scheduleRetry(attempt + 1, RETRY_DELAYS_MS[attempt]);
            } else {
                enter(reason === 'incompatible' ? reason : 'lost', {attempt, gaveUp: true, reason});
            }
        };

        retryTimer = setTimeout(() => reach({redials: false, onFailure}), delayMs);
        enter('lost', {attempt});
    };

    return {
        connect: async (details) => {
            hangUp();
            pairing = details;
            role = null;

            const reaching = reach({redials: true, onFailure: (reason) => enter(reason === 'incompatible' ? reason : 'idle', {reason})});

            enter('connecting');

            const {hello, error} = await reaching;

            if (error) {
                throw error;
            }

            return hello;
        },

        disconnect: () => {
            hangUp();
            pairing = role = null;
            setStatus(IDLE);
        },

        retry: () => {
            if (status.gaveUp) {
                scheduleRetry(1, 0);
            }
        },

        call: (method, params = {}) => (channel ? channel.call(method, params) : Promise.reject(new LinkError('linkLost'))),

        notify: (method, params = {}) => channel?.notify(method, params),

        on: (event, listener) => events.on(event, listener),

        getStatus: () => status,

        getEndpoint: () => ({host: pairing.hosts[0], port: pairing.port, token: pairing.token}),

        isRetrying: () => status.state === 'lost' && !status.gaveUp,

        isOperator: () => channel !== null && isOperatorRole(role),

        hasCapability: (name) => capabilities.includes(name),
    };
};
