import {useEffect, useState} from 'react';

const TICK_MS = 200;

// Whole seconds of a take, counting on while it records.
export const useTakeSeconds = ({state, durationS, receivedAt}) => {
    const [running, setRunning] = useState(0);

    useEffect(() => {
        if (state !== 'recording') {
            return undefined;
        }

        const tick = () => setRunning(Math.floor(durationS + (performance.now() - receivedAt) / 1000));
        const timer = setInterval(tick, TICK_MS);

        tick();

        return () => clearInterval(timer);
    }, [state, durationS, receivedAt]);

    return state === 'recording' ? running : Math.floor(durationS);
};
