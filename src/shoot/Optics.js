import {ease} from '../lib/Easing';
import {createLiveValue} from '../lib/LiveValue';
import {clamp, lerp} from '../lib/Numbers';
import {canSetOptics, createMirror} from './Mirror';
import {createOpticsStream} from './OpticsStream';

const METHODS = {lensMm: 'lens', fStop: 'aperture', focusDistanceM: 'focus'};
const CHANNELS = Object.keys(METHODS);

const RACK_TICK_MS = 33;

const NO_VIEWFINDER = {expectPicture: () => {}, shownSequence: () => undefined};

// A focus ring turns evenly in dioptres, and so does the blur. Even steps in metres would spend the whole pull near the far mark.
const focusBetween = (fromM, toM, share) => 1 / lerp(1 / fromM, 1 / toM, ease('easeInOut', share));

// Lens, aperture and focus of the control target: what this phone sets, merged with what the companion reports.
export const createOptics = (link, viewfinder = NO_VIEWFINDER) => {
    const values = createLiveValue(null);
    const isRacking = createLiveValue(false);
    const subjectDistanceM = createLiveValue(null);

    const mirror = createMirror(link, (before, push) => followMirror(before, push));
    const streams = Object.fromEntries(CHANNELS.map((channel) => [channel, createOpticsStream(link, METHODS[channel])]));

    let reported = null;
    let rackTimer = null;
    let focusGestures = 0;

    const isAllowed = () => canSetOptics(mirror) && mirror.target !== null;

    const withinLimits = (channel, value) => clamp(value, mirror.limits[channel]?.min ?? -Infinity, mirror.limits[channel]?.max ?? Infinity);

    const show = (changes) => {
        const next = {...values.get(), ...changes};

        if (CHANNELS.some((channel) => next[channel] !== values.get()?.[channel])) {
            values.set(next);
        }
    };

    const adopt = (camera) => {
        reported = camera;
        show(Object.fromEntries(CHANNELS.filter((channel) => !streams[channel].isAhead()).map((channel) => [channel, camera[channel]])));
    };

    const stream = (channel, wanted, t) => {
        const value = withinLimits(channel, wanted);

        // The solid preview has no blur, so only a new angle of view shows.
        if (channel === 'lensMm' && value !== values.get().lensMm && mirror.target.projection === 'perspective') {
            viewfinder.expectPicture();
        }

        streams[channel].send({[channel]: value, t, cameraId: mirror.target.id});
        show({[channel]: value});
    };

    // The newest gesture has the focus: it ends a rack, and outranks a tap that is still waiting for its answer.
    const takeFocus = () => {
        clearInterval(rackTimer);
        isRacking.set(false);
        focusGestures += 1;

        return focusGestures;
    };

    const followMirror = (before, push) => {
        if (!canSetOptics(mirror) || mirror.target?.id !== before.target?.id) {
            takeFocus();
            CHANNELS.forEach((channel) => streams[channel].abandon());
        }

        if (mirror.target === null) {
            values.set(null);
        } else if (push.cameras) {
            adopt(mirror.target);
        }

        if (mirror.target === null || push.control?.subject === null) {
            subjectDistanceM.set(null);
        }
    };

    link.on('optics', (camera) => {
        if (camera.cameraId === mirror.target?.id) {
            adopt(camera);
        }
    });

    link.on('readout', (readout) => subjectDistanceM.set(readout.subjectDistanceM ?? null));

    link.on('refusal', ({method}) => {
        const channel = CHANNELS.find((name) => METHODS[name] === method);

        if (channel && mirror.target) {
            takeFocus();
            streams[channel].abandon();
            show({[channel]: reported[channel]});
        }
    });

    return {
        values,
        isRacking,
        subjectDistanceM,

        set: (channel, value) => {
            if (!isAllowed() || !Number.isFinite(value)) {
                return;
            }

            if (channel === 'focusDistanceM') {
                takeFocus();
            }

            stream(channel, value, performance.now());
        },

        rack: ({toM, seconds}) => {
            if (!isAllowed()) {
                return;
            }

            const fromM = withinLimits('focusDistanceM', values.get().focusDistanceM);
            const startT = performance.now();
            const endT = startT + seconds * 1000;

            const pull = () => {
                const now = performance.now();

                if (now < endT) {
                    stream('focusDistanceM', focusBetween(fromM, toM, (now - startT) / (endT - startT)), now);
                } else {
                    stream('focusDistanceM', toM, endT);
                    takeFocus();
                }
            };

            takeFocus();
            isRacking.set(true);
            rackTimer = setInterval(pull, RACK_TICK_MS);

            // Keys blend from the sample before, so a first one off the mark would start the move ahead of the press.
            stream('focusDistanceM', fromM, startT);
        },

        focusAt: async ({x, y, follow = false}) => {
            const gesture = takeFocus();

            // A `focus` that went out after the tap would end the following.
            streams.focusDistanceM.flush();
            streams.focusDistanceM.abandon();

            const subject = await link.call('subject.set', {x, y, follow, sequence: viewfinder.shownSequence()});

            if (gesture === focusGestures) {
                subjectDistanceM.set(subject.focusDistanceM);

                if (follow) {
                    show({focusDistanceM: withinLimits('focusDistanceM', subject.focusDistanceM)});
                } else {
                    stream('focusDistanceM', subject.focusDistanceM, performance.now());
                }
            }

            return subject;
        },
    };
};
