import {readNetwork} from '../device/Network';
import {sharesNetwork} from '../lib/Address';

const ANSWERS = ['badToken', 'incompatible', 'rateLimited'];

export const isAnswer = (outcome) => ANSWERS.includes(outcome);

// iOS names the cause of a failed connection. Android names only some causes, and a browser none.
export const outcomeOfClose = (text) => {
    if (/refused/i.test(text)) {
        return 'refused';
    }

    return /unreachable|no route|is down|resolve|timed out|CFNetwork/i.test(text) ? 'unreachable' : 'closed';
};

// Turns what each host did into the one reason that the user is told.
export const explainFailure = async (outcomes) => {
    const seen = [...outcomes.values()];
    const certain = [...ANSWERS, 'noAnswer', 'refused'].find((outcome) => seen.includes(outcome));

    if (certain) {
        return certain;
    }

    const network = await readNetwork().catch(() => ({}));
    const hosts = [...outcomes.keys()];

    if (hosts.some((host) => outcomes.get(host) === 'closed' && sharesNetwork(host, network) !== false)) {
        return 'refused';
    }

    return hosts.some((host) => sharesNetwork(host, network)) ? 'noAnswer' : 'wrongNetwork';
};
