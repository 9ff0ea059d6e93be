import {onActivityChange} from '../device/AppActivity';
import {openChannel} from './Channel';
import {explainFailure, isAnswer, outcomeOfClose} from './Failure';
import {isUnanswered, LinkError} from './LinkError';

const PROTOCOL = 1;
const TIMEOUT_MS = 8000;
const HEAD_START_MS = 300;
const GREETING_TURN_MS = 2000;
const REDIAL_MS = 500;

const greet = async (channel, params) => {
    try {
        const hello = await channel.call('hello', {...params, protocol: PROTOCOL});
        const isOurs = hello?.protocol === PROTOCOL && hello.state && Array.isArray(hello.capabilities);

        return isOurs ? {hello} : {outcome: 'incompatible'};
    } catch (error) {
        if (isUnanswered(error)) {
            return {outcome: 'refused'};
        }

        return {outcome: isAnswer(error.reason) ? error.reason : 'incompatible'};
    }
};

// One attempt to reach the companion at any of its hosts. `result` gives `{channel, host, hello}`.
// With `redials`, a host that fails at once is called again: iOS fails every connection while it asks for local network access.
export const dial = ({hosts, port, helloParams, redials}) => {
    const outcomes = new Map(hosts.map((host) => [host, 'unreachable']));
    const hopefuls = new Set(hosts);
    const channels = new Set();
    const timers = new Set();
    let greetings = Promise.resolve();
    let isPrompting = false;
    let isOver = false;
    let deadline;
    let settle;

    const result = new Promise((resolve, reject) => {
        settle = {resolve, reject};
    });

    const later = (action, ms) => timers.add(setTimeout(action, ms));

    const finish = () => {
        isOver = true;
        stopWatching();
        [deadline, ...timers].forEach((timer) => clearTimeout(timer));
        channels.forEach((channel) => channel.close());
        channels.clear();
    };

    const fail = async () => {
        finish();
        settle.reject(new LinkError(await explainFailure(outcomes)));
    };

    const giveUpOn = (host, outcome) => {
        outcomes.set(host, outcome);
        hopefuls.delete(host);

        // An alternative address may belong to somebody else's companion, so only the first host's answer is final.
        if (hopefuls.size === 0 || (host === hosts[0] && isAnswer(outcome))) {
            fail();
        }
    };

    const takeTurn = async (host, channel) => {
        const {hello, outcome} = await greet(channel, helloParams);

        if (isOver) {
            return;
        }

        if (hello) {
            channels.delete(channel);
            finish();
            settle.resolve({channel, host, hello});
        } else {
            giveUpOn(host, outcome);
        }
    };

    const call = (host, isFirstCall) => {
        let hasOpened = false;

        const channel = openChannel({
            host,
            port,

            // Two hosts may be one companion, where a second hello would replace the first. So they take turns.
            onOpen: () => {
                hasOpened = true;
                outcomes.set(host, 'noAnswer');
                greetings = greetings.then(
                    () =>
                        new Promise((passTurn) => {
                            if (!isOver) {
                                later(passTurn, GREETING_TURN_MS);
                                takeTurn(host, channel).then(passTurn);
                            }
                        }),
                );
            },

            onClose: (text) => {
                const outcome = outcomeOfClose(text);

                if (hasOpened) {
                    return;
                }

                if (redials && (isFirstCall || isPrompting || outcome === 'unreachable')) {
                    outcomes.set(host, outcome);
                    later(() => call(host, false), REDIAL_MS);
                } else {
                    giveUpOn(host, outcome);
                }
            },
        });

        channels.add(channel);
    };

    // The time that a system prompt is up does not count.
    const startClock = (activity) => {
        isPrompting = activity === 'inactive';
        clearTimeout(deadline);
        deadline = isPrompting ? undefined : setTimeout(fail, TIMEOUT_MS);
    };

    const stopWatching = onActivityChange(startClock);

    startClock('active');
    hosts.forEach((host, index) => (index === 0 ? call(host, true) : later(() => call(host, true), index * HEAD_START_MS)));

    return {
        result,

        cancel: () => {
            finish();
            settle.reject(new LinkError('cancelled'));
        },
    };
};
