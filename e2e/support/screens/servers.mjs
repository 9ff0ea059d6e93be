import {startRelay} from '../relay.mjs';
import {startStandIn} from '../stand-in.mjs';

const forTest = (start) => async (test, argument) => {
    const server = await start(argument);

    test.after(server.stop);

    return server;
};

/** `standInFor(t, options)` and `relayFor(t, companion)` start a server that stops with the test. */
export const standInFor = forTest(startStandIn);

export const relayFor = forTest(startRelay);
