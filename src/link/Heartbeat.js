const PING_MS = 1000;
const BUSY_AFTER_PINGS = 2;
const LOST_AFTER_PINGS = 15;

// Silence is counted in pings and not read from the clock, so time that the phone spent suspended is not held against the companion.
export const startHeartbeat = ({channel, onBusy, onLost, onRoundTrip}) => {
    let unansweredPings = 0;

    const ping = () => {
        const t = performance.now();

        unansweredPings += 1;
        channel.call('ping', {t}).then(
            () => onRoundTrip(performance.now() - t),
            () => {},
        );
    };

    const timer = setInterval(() => {
        if (unansweredPings === LOST_AFTER_PINGS) {
            onLost();

            return;
        }

        if (unansweredPings === BUSY_AFTER_PINGS) {
            onBusy(true);
        }

        ping();
    }, PING_MS);

    // The first ping goes at once: the companion relates the two clocks by it.
    ping();

    return {
        hear: () => {
            if (unansweredPings > BUSY_AFTER_PINGS) {
                onBusy(false);
            }

            unansweredPings = 0;
        },

        stop: () => clearInterval(timer),
    };
};
