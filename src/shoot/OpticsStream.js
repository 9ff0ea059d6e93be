const INTERVAL_MS = 30;

// Sends one optics value as it changes: the first at once, then the newest at each interval, so the last always goes.
export const createOpticsStream = (link, method) => {
    let waiting = null;
    let cooldown = null;
    let sent = 0;
    let confirmed = 0;

    const flush = () => {
        if (waiting) {
            link.notify(method, waiting);
            waiting = null;
            sent += 1;
        }
    };

    // The socket keeps order, so whatever arrives after the answer to this ping already knows of the last value.
    const confirm = () => {
        const count = sent;

        const settle = () => {
            confirmed = Math.max(confirmed, count);
        };

        link.call('ping', {t: performance.now()}).then(settle, settle);
    };

    const beat = () => {
        if (waiting) {
            flush();
            cooldown = setTimeout(beat, INTERVAL_MS);
        } else {
            cooldown = null;
            confirm();
        }
    };

    return {
        // While true, what the companion says of this value is an echo of an older one.
        isAhead: () => waiting !== null || confirmed < sent,

        send: (params) => {
            waiting = params;

            if (cooldown === null) {
                beat();
            }
        },

        // Gives the value back to the companion, without what was still waiting.
        abandon: () => {
            clearTimeout(cooldown);
            cooldown = null;
            waiting = null;
            confirmed = sent;
        },

        flush,
    };
};
