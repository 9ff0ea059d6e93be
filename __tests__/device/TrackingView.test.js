import {act, render, screen} from '@testing-library/react-native';
import {NativeModules, Platform} from 'react-native';

const isARSupportedOnDevice = jest.fn();
const isARSupported = jest.fn();

Object.assign(NativeModules, {
    VRTARSceneNavigatorModule: {cleanup: jest.fn(), isARSupportedOnDevice},
    VRTARUtils: {isARSupported},
    VRTMaterialManager: {setJSMaterials: jest.fn()},
});

const {isTrackingSupported, TrackingView} = require('../../src/device/TrackingView');

const nativeView = (type) => screen.UNSAFE_getByType(type).props;

const sendFrame = ({position, forward, up}) =>
    nativeView('VRTARScene').onCameraTransformUpdateViro({nativeEvent: {cameraTransform: [...position, 0, 0, 0, ...forward, ...up]}});

// One and a half metres up, two ahead of the start, and turned to the right.
const TURNED_RIGHT = {position: [0.5, 1.5, -2], forward: [1, 0, 0], up: [0, 1, 0]};

const mount = () => {
    const handlers = {onSample: jest.fn(), onStatus: jest.fn()};

    render(<TrackingView {...handlers} />);

    return handlers;
};

afterEach(() => jest.restoreAllMocks());

describe('TrackingView', () => {
    test("turns Viro's frames into stamped poses in the scene's axes", () => {
        const {onSample} = mount();

        jest.spyOn(performance, 'now').mockReturnValue(5000);
        sendFrame(TURNED_RIGHT);

        const {t, position, rotation} = onSample.mock.calls[0][0];

        expect(t).toBe(5000);
        expect(position).toEqual([0.5, 2, 1.5]);
        expect(rotation.map((part) => part * Math.sign(rotation[3]))).toEqual([0.5, -0.5, -0.5, 0.5].map((part) => expect.closeTo(part)));
        expect(nativeView('VRTARScene').canCameraTransformUpdate).toBe(true);
    });

    test.each([
        ['all zeros', {position: [0, 0, 0], forward: [0, 0, 0], up: [0, 0, 0]}],
        ['the identity rotation', {position: [0, 0, 0], forward: [0, 0, -1], up: [0, 1, 0]}],
    ])('passes on no pose for %s', (_, frame) => {
        const {onSample} = mount();

        sendFrame(frame);

        expect(onSample.mock.calls).toEqual([[null]]);
    });

    test.each([
        [3, 1, 'normal'],
        [1, 1, 'unavailable'],
        [2, 1, 'limited'],
        [2, 2, 'tooFast'],
        [2, 3, 'fewFeatures'],
    ])('names state %d with reason %d "%s"', (state, reason, status) => {
        const {onStatus} = mount();

        act(() => nativeView('VRTARScene').onTrackingUpdatedViro({nativeEvent: {state, reason}}));

        expect(onStatus.mock.calls).toEqual([[status]]);
    });

    test('calls the newest handler without restarting the AR session', () => {
        const first = mount();
        const scene = screen.UNSAFE_getByType('VRTARScene');
        const onSample = jest.fn();

        screen.rerender(<TrackingView {...first} onSample={onSample} />);
        sendFrame(TURNED_RIGHT);

        expect(onSample).toHaveBeenCalledTimes(1);
        expect(first.onSample).not.toHaveBeenCalled();
        expect(screen.UNSAFE_getByType('VRTARScene') === scene).toBe(true);
    });

    test("switches off Viro's hosted anchor services", () => {
        mount();

        expect(nativeView('VRTARSceneNavigator')).toMatchObject({cloudAnchorProvider: 'none', geospatialAnchorProvider: 'none'});
    });
});

describe('isTrackingSupported', () => {
    test.each([true, false])('gives the answer %s of iOS', async (answer) => {
        isARSupported.mockImplementation((reply) => reply(null, {isARSupported: answer}));

        expect(await isTrackingSupported()).toBe(answer);
    });

    test.each([
        [['SUPPORTED'], true],
        [['UNSUPPORTED'], false],
        [['UNKNOWN'], false],
        [['TRANSIENT', 'TRANSIENT', 'SUPPORTED'], true],
        [['TRANSIENT'], false],
    ])('reads %j from Android as %s', async (answers, expected) => {
        const waiting = [...answers];

        jest.useFakeTimers();
        jest.replaceProperty(Platform, 'OS', 'android');
        isARSupportedOnDevice.mockImplementation((reply) => reply(waiting.shift() ?? answers.at(-1)));

        const result = isTrackingSupported();

        await jest.runAllTimersAsync();
        jest.useRealTimers();

        expect(await result).toBe(expected);
    });
});
