import {TurboModuleRegistry} from 'react-native';

const IDENTIFIER = /^[A-Za-z]+$/;
const FRAME = /^\s+at ([\w$.<>]+) \((?:.*[/ ])?([\w.]+:\d+:\d+)\)$/;

const framesOf = (error) =>
    String(error?.stack ?? '')
        .replace(error?.message, '')
        .split('\n')
        .map((line) => line.match(FRAME))
        .filter(Boolean)
        .map(([, name, place]) => `    at ${name} (${place})`);

// A message can quote an address, the pairing code, a pose or a name, and no pattern finds every name.
// So the message stays on the phone: a report holds the error's type, its reason code and the stack.
const anonymise = (error) => {
    const summary = [error?.name, error?.reason].filter((word) => typeof word === 'string' && IDENTIFIER.test(word)).join(' ') || 'Error';

    return Object.assign(new Error(summary), {stack: [summary, ...framesOf(error)].join('\n')});
};

const record = (error) => {
    const {getCrashlytics, recordError} = require('@react-native-firebase/crashlytics');
    const handler = global.ErrorUtils.getGlobalHandler();
    const crashlytics = getCrashlytics();

    // Starting Crashlytics installs a handler that would send fatal errors with their whole message.
    global.ErrorUtils.setGlobalHandler(handler);
    recordError(crashlytics, error);
};

export const reportError = (error) => {
    try {
        // Firebase is linked only in builds that have a Firebase file, and importing it throws in the others.
        if (TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
            record(anonymise(error));
        }
    } catch (failure) {
        console.warn('An error could not be reported', failure);
    }
};
