import uuid from 'react-native-uuid';
import {isUnanswered} from './LinkError';
import {followRecords} from './Records';

// REC and STOP. Both carry the take's id, so repeating one whose answer was lost is harmless.
export const createRecorder = (link, transfers) => {
    const takes = followRecords(link, 'takes');
    let starting = null;
    let stopping = null;

    // A STOP that the companion has not confirmed. It outlives the retries, and even pairing again.
    let owedStop = null;

    const findRunningTake = () => [...takes.values()].find(({state}) => state === 'recording');

    const waitOutRetries = () =>
        new Promise((resolve) => {
            const unsubscribe = link.on('status', ({state}) => {
                if (!link.isRetrying()) {
                    unsubscribe();
                    resolve(state === 'connected');
                }
            });
        });

    const callThroughDrops = async (method, makeParams) => {
        try {
            return (await link.call(method, makeParams())).take;
        } catch (error) {
            if (error.reason === 'linkLost' && link.isRetrying() && (await waitOutRetries())) {
                return callThroughDrops(method, makeParams);
            }

            throw error;
        }
    };

    // A REC that never arrived begins when it is repeated, so each try has its own time.
    const sendStart = (play) => {
        const id = uuid.v4();

        return callThroughDrops('rec.start', () => ({id, t: performance.now(), ...(play && {play})}));
    };

    const sendStop = async (t) => {
        const running = starting ? await starting : findRunningTake();

        if (running && running.id !== owedStop?.takeId) {
            owedStop = {takeId: running.id, t};
        }

        if (!takes.has(owedStop?.takeId)) {
            return [...takes.values()].pop();
        }

        try {
            const take = await callThroughDrops('rec.stop', () => ({...owedStop, ...(link.hasCapability('autoSave') && {autoSave: true})}));

            owedStop = null;

            if (link.hasCapability('autoSave')) {
                transfers.saveTake(take.id);
            }

            return take;
        } catch (error) {
            owedStop = isUnanswered(error) ? owedStop : null;

            throw error;
        }
    };

    const stop = () => {
        stopping ??= sendStop(performance.now()).finally(() => {
            stopping = null;
        });

        return stopping;
    };

    const start = async ({play = false} = {}) => {
        const underWay = stopping ?? starting ?? findRunningTake();

        if (underWay) {
            return underWay;
        }

        starting = sendStart(play).finally(() => {
            starting = null;
        });

        return starting;
    };

    link.on('state', () => {
        if (owedStop && !stopping && link.isOperator() && takes.has(owedStop.takeId)) {
            // Whoever pressed STOP has been told that it failed, and the state shows how this try ends.
            stop().catch(() => {});
        }
    });

    return {start, stop};
};
