import {createPlayhead} from '../../src/shoot/Playhead';
import {createMemoryLink, withFakeTimers} from './MemoryLink';

let link;
let playhead;

withFakeTimers();

beforeEach(() => {
    link = createMemoryLink();
    playhead = createPlayhead(link);
    link.connect();
});

test('the frame follows the scene and its readouts', () => {
    expect(playhead.frame.get()).toBe(1);

    link.emit('readout', {frame: 0});
    expect(playhead.frame.get()).toBe(0);
});

test('a scrub keeps one call in flight, ends on the newest frame, and is not pulled back meanwhile', async () => {
    [10, 20, 30.4].forEach(playhead.seek);
    link.emit('readout', {frame: 10});
    expect(playhead.frame.get()).toBe(30);

    await link.answer('scene.seek');
    await link.answer('scene.seek');

    expect(link.sent('scene.seek')).toEqual([{frame: 10}, {frame: 30}]);
    expect(playhead.frame.get()).toBe(30);
});

test('a refused seek springs back and is not tried again', async () => {
    [10, 20].forEach(playhead.seek);
    await link.refuse('scene.seek', {reason: 'busy'});

    expect(link.sent('scene.seek')).toHaveLength(1);
    expect(playhead.frame.get()).toBe(1);
});
