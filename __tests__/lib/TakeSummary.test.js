import {formatClock, formatSize, summariseSaves} from '../../src/lib/TakeSummary';

const recording = (macState, phoneState, phoneProgress = 0) => ({macState, phoneState, phoneProgress});

test('the clock reads mm:ss, also past an hour', () => {
    expect([0, 9.99, 61, 6000].map(formatClock)).toEqual(['00:00', '00:09', '01:01', '100:00']);
});

test('sizes read as a file manager shows them', () => {
    expect([0, 48200, 12340000, 5e9].map(formatSize)).toEqual(['0 kB', '48 kB', '12.3 MB', '5.0 GB']);
});

test('progress covers all the recordings of a take', () => {
    const summary = summariseSaves([recording('saved', 'saved'), recording('saved', 'transferring', 0.5), recording('saved', 'pending')]);

    expect(summary).toEqual({macState: 'saved', phoneState: 'transferring', phoneProgress: 0.5});
});

test('one failure is not hidden by the other recordings', () => {
    expect(summariseSaves([recording('saved', 'saved'), recording('failed', 'failed')])).toMatchObject({macState: 'failed', phoneState: 'failed'});
});
