import {setTimeout as sleep} from 'node:timers/promises';

/** Resolves with the first truthy result of `check`. The limit is generous: it only ends a test that has already failed. */
export const until = async (check, timeoutMs = 60000) => {
    const deadline = Date.now() + timeoutMs;

    while (Date.now() < deadline) {
        const result = await check();

        if (result) {
            return result;
        }

        await sleep(10);
    }

    throw new Error(`Gave up waiting for ${check}`);
};
