import {render, screen} from '@testing-library/react-native';
import {createRef, Profiler} from 'react';
import {Platform} from 'react-native';
import {installNitro} from './nativeSide';

const decode = jest.fn(async ({buffer}) => ({buffer, dispose: jest.fn()}));

installNitro({ImageFactory: {loadFromEncodedImageDataAsync: decode}, ImageUtils: {thumbHashToBase64String: jest.fn(), thumbhashFromBase64String: jest.fn()}});

// The sources, which Metro uses: the package's built copy cannot find its view's configuration.
jest.doMock('react-native-nitro-image', () => jest.requireActual('react-native-nitro-image/src'));

const {PictureView} = require('../../src/device/PictureView');

const mount = () => {
    const ref = createRef();
    const onRender = jest.fn();
    const view = {};

    render(
        <Profiler id="picture" onRender={onRender}>
            <PictureView ref={ref} />
        </Profiler>,
    );

    return {show: ref.current.show, view, onRender, attach: () => screen.UNSAFE_getByType('NitroImageView').props.hybridRef.f(view)};
};

afterEach(() => jest.restoreAllMocks());

test('shows each picture without a render', async () => {
    const {show, view, onRender, attach} = mount();

    attach();

    for (const jpeg of [new ArrayBuffer(1), new ArrayBuffer(2)]) {
        await show(jpeg);
        expect(view.image.buffer).toBe(jpeg);
    }

    expect(decode).toHaveBeenLastCalledWith({buffer: expect.anything(), imageFormat: 'jpg', width: 0, height: 0});
    expect(onRender).toHaveBeenCalledTimes(1);
});

test('keeps a picture that arrives before the native view exists', async () => {
    const {show, view, attach} = mount();
    const jpeg = new ArrayBuffer(1);
    const shown = show(jpeg);

    await new Promise(setImmediate);
    attach();
    await shown;

    expect(view.image.buffer).toBe(jpeg);
});

test('keeps the last picture when one cannot be decoded', async () => {
    const {show, view, attach} = mount();
    const jpeg = new ArrayBuffer(1);

    attach();
    await show(jpeg);
    decode.mockRejectedValueOnce(new Error('Not an image'));

    await expect(show(new ArrayBuffer(2))).rejects.toThrow('Not an image');
    expect(view.image.buffer).toBe(jpeg);
    expect(view.image.dispose).not.toHaveBeenCalled();
});

test.each([
    ['ios', 1],
    ['android', 0],
])('on %s, disposes of a replaced picture %d times and never of the one shown', async (os, times) => {
    const {show, view, attach} = mount();

    jest.replaceProperty(Platform, 'OS', os);
    attach();
    await show(new ArrayBuffer(1));

    const replaced = view.image;

    await show(new ArrayBuffer(2));

    expect(replaced.dispose).toHaveBeenCalledTimes(times);
    expect(view.image.dispose).not.toHaveBeenCalled();
});
