import {reportError} from '../device/CrashReports';
import {readStored, writeStored} from '../device/Storage';
import {isUnanswered} from './LinkError';

const STORAGE_KEY = 'unreportedSaves';

export const isOpen = ({phoneState}) => phoneState === 'pending' || phoneState === 'transferring';

const readUnreportedSaves = async () => {
    try {
        return [...JSON.parse(await readStored(STORAGE_KEY))];
    } catch {
        return [];
    }
};

// Tells the companion how each recording fared, and holds a report until it has arrived.
// A save that it has not heard of is also stored: otherwise Retry would put the video into Photos again after a restart.
export const createReports = (link, recordings) => {
    const held = new Map();
    const due = new Set();

    const isSaved = (id) => held.get(id)?.phoneState === 'saved';

    const store = () => writeStored(STORAGE_KEY, JSON.stringify([...held.keys()].filter(isSaved))).catch(reportError);

    const forget = (id) => {
        const wasStored = isSaved(id);

        held.delete(id);

        if (wasStored) {
            store();
        }
    };

    // Resolves with the error, or with null once the companion has accepted the report.
    const deliver = async (report) => {
        const {id} = report;

        due.delete(id);

        const error = await link.call('recording.report', report).then(
            () => null,
            (failure) => failure,
        );

        if (held.get(id) !== report) {
            return error;
        }

        // The queue repeats its own claims, so only results are kept.
        if (error && isUnanswered(error) && !isOpen(report)) {
            due.add(id);
        } else if (!error || !isSaved(id)) {
            forget(id);
        }

        return error;
    };

    const deliverDue = () => {
        for (const id of link.isOperator() ? [...due] : []) {
            // Another phone may have saved it meanwhile, and an old failure must not undo that.
            if (recordings.get(id)?.phoneState === 'saved') {
                due.delete(id);
                forget(id);
            } else if (recordings.has(id)) {
                deliver(held.get(id));
            }
        }
    };

    const loaded = readUnreportedSaves().then((ids) => {
        ids.forEach((id) => {
            held.set(id, {id, phoneState: 'saved'});
            due.add(id);
        });
        deliverDue();
    });

    link.on('state', deliverDue);

    return {
        loaded,
        isSaved,
        isHeld: (id) => held.has(id),

        send: (report) => {
            held.set(report.id, report);

            if (isSaved(report.id)) {
                store();
            }

            // Only an operator may report, so a result waits until this phone is one again.
            if (!link.isOperator() && !isOpen(report)) {
                due.add(report.id);

                return null;
            }

            return deliver(report);
        },
    };
};
