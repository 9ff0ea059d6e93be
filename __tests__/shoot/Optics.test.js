import {createOptics} from '../../src/shoot/Optics';
import {CAMERA, createMemoryLink, wait, withFakeTimers} from './MemoryLink';

const SUBJECT = {focusDistanceM: 4.2, objectName: 'Figure'};

let link;
let optics;
let viewfinder;

const pushCamera = (camera) => link.emit('state', {cameras: [{...CAMERA, ...camera}]});

const focusValues = () => link.sent('focus').map(({focusDistanceM}) => focusDistanceM);

withFakeTimers();

beforeEach(() => {
    link = createMemoryLink();
    viewfinder = {expectPicture: jest.fn(), shownSequence: () => 7};
    optics = createOptics(link, viewfinder);
    link.connect();
});

describe('values', () => {
    test("are the control target's, even outside our ranges, and connecting sends nothing", () => {
        pushCamera({lensMm: 600});
        expect(optics.values.get()).toEqual({lensMm: 600, fStop: 2.8, focusDistanceM: 10});

        link.emit('state', {cameras: []});
        expect(optics.values.get()).toBeNull();
        expect(link.methods()).toEqual([]);
    });

    test('stream at a limited rate, the first at once and the last with its own stamp', async () => {
        for (let lensMm = 51; lensMm <= 70; lensMm++) {
            optics.set('lensMm', lensMm);
            await wait(8);
        }

        await wait(100);

        expect(link.sent('lens')).toHaveLength(7);
        expect(link.sent('lens')[0]).toEqual({lensMm: 51, t: 0, cameraId: 'a'});
        expect(link.sent('lens').at(-1)).toEqual({lensMm: 70, t: 152, cameraId: 'a'});
    });

    test('ignore echoes until the companion has seen the last one, however long that takes', async () => {
        optics.set('lensMm', 35);
        await wait(5000);
        pushCamera({lensMm: 50, fStop: 4});
        expect(optics.values.get()).toMatchObject({lensMm: 35, fStop: 4});

        await link.answer('ping');
        link.emit('optics', {...CAMERA, cameraId: 'a', lensMm: 85});
        expect(optics.values.get().lensMm).toBe(85);
    });

    test('stay within the limits, and fall back when refused', () => {
        optics.set('fStop', NaN);
        optics.set('fStop', 64);
        expect(link.sent('aperture')).toMatchObject([{fStop: 32}]);

        link.emit('refusal', {method: 'aperture', reason: 'wrongRole'});
        expect(optics.values.get().fStop).toBe(2.8);
    });

    test('that were waiting never reach a new target', async () => {
        optics.set('lensMm', 35);
        optics.set('lensMm', 24);
        pushCamera({id: 'b', lensMm: 85});
        await wait(100);

        expect(link.sent('lens')).toHaveLength(1);
        expect(optics.values.get().lensMm).toBe(85);
    });

    test('are not set by the Camera role', () => {
        link.emit('state', {roles: {mine: 'camera'}});
        optics.set('lensMm', 35);
        optics.rack({toM: 1, seconds: 1});

        expect(link.methods()).toEqual([]);
    });

    test('promise a new picture only when the angle of view changes', () => {
        optics.set('fStop', 8);
        optics.set('focusDistanceM', 2);
        optics.set('lensMm', 50);
        expect(viewfinder.expectPicture).not.toHaveBeenCalled();

        optics.set('lensMm', 35);
        expect(viewfinder.expectPicture).toHaveBeenCalledTimes(1);
    });
});

describe('a rack', () => {
    test('eases in dioptres and ends on its mark, on time', async () => {
        optics.rack({toM: 1, seconds: 1.98});
        await wait(990);
        expect(optics.isRacking.get()).toBe(true);
        expect(optics.values.get().focusDistanceM).toBeCloseTo(1 / 0.55, 9);

        await wait(2000);
        expect(link.sent('focus').at(-1)).toMatchObject({focusDistanceM: 1, t: 1980});
        expect(focusValues()[0]).toBe(10);
        expect(focusValues()[1]).toBeGreaterThan(9.9);
        expect(focusValues()).toEqual(focusValues().sort((a, b) => b - a));
        expect(optics.isRacking.get()).toBe(false);
    });

    test('starts exactly where focus is, however long the screen takes to show it', () => {
        optics.isRacking.subscribe(() => jest.advanceTimersByTime(5));
        optics.rack({toM: 1, seconds: 1});

        expect(link.sent('focus')).toMatchObject([{focusDistanceM: 10, t: 0}]);
    });

    test.each([
        ['manual focus', () => optics.set('focusDistanceM', 3)],
        ['a tap', () => optics.focusAt({x: 0.5, y: 0.5})],
        ['a new target', () => pushCamera({id: 'b'})],
        ['a lost link', () => link.drop()],
    ])('is ended by %s', async (_, interrupt) => {
        optics.rack({toM: 1, seconds: 2});
        await wait(500);
        interrupt();
        await wait(3000);

        expect(optics.isRacking.get()).toBe(false);
        expect(link.sent('focus').at(-1).t).toBeLessThanOrEqual(500);
    });

    test('goes on through a zoom', async () => {
        optics.rack({toM: 1, seconds: 1});
        optics.set('lensMm', 85);
        await wait(1100);

        expect(optics.values.get()).toMatchObject({lensMm: 85, focusDistanceM: 1});
    });
});

describe('a tap', () => {
    test('names the picture on screen, then focuses', async () => {
        const tap = optics.focusAt({x: 0.2, y: 0.7, follow: false});

        await link.answer('subject.set', SUBJECT);

        expect(await tap).toEqual(SUBJECT);
        expect(link.sent('subject.set')).toEqual([{x: 0.2, y: 0.7, follow: false, sequence: 7}]);
        expect(focusValues()).toEqual([4.2]);
        expect(optics.subjectDistanceM.get()).toBe(4.2);
    });

    test('that follows sends no focus after it, which would end the following', async () => {
        optics.set('focusDistanceM', 2);
        optics.set('focusDistanceM', 3);
        optics.focusAt({x: 0.5, y: 0.5, follow: true});
        await link.answer('subject.set', SUBJECT);
        await wait(100);
        link.emit('optics', {...CAMERA, cameraId: 'a', focusDistanceM: 3.9});

        expect(link.methods()).toEqual(['focus', 'focus', 'subject.set']);
        expect(optics.values.get().focusDistanceM).toBe(3.9);
    });

    test('gives way to a pull made while it waited', async () => {
        optics.focusAt({x: 0.5, y: 0.5});
        optics.set('focusDistanceM', 2);
        await link.answer('subject.set', SUBJECT);
        await wait(100);

        expect(focusValues()).toEqual([2]);
    });

    test('on the sky is refused and changes nothing', async () => {
        const tap = optics.focusAt({x: 0.5, y: 0}).catch((error) => error.detail);

        await link.refuse('subject.set', {reason: 'notFound', detail: 'nothingThere'});

        expect(await tap).toBe('nothingThere');
        expect(optics.values.get().focusDistanceM).toBe(10);
    });
});

test("the subject's distance follows the readout and goes with the subject", () => {
    link.emit('readout', {subjectDistanceM: 3});
    expect(optics.subjectDistanceM.get()).toBe(3);

    link.emit('state', {control: {mode: 'dop', paused: false, subject: null}});
    expect(optics.subjectDistanceM.get()).toBeNull();
});
