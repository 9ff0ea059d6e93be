import {render, screen, waitFor} from '@testing-library/react-native';
import {installNitro} from './nativeSide';

const subscription = () => ({remove: jest.fn()});

let session;
let reportCodes;

const createSession = () => ({
    configure: jest.fn(async () => [{configure: jest.fn(), dispose: jest.fn()}]),
    start: jest.fn(),
    stop: jest.fn(),
    addOnErrorListener: jest.fn(subscription),
});

const createObjectOutput = jest.fn(() => ({
    setOnObjectsScannedCallback: (listener) => {
        reportCodes = (texts) => listener(texts.map((value) => ({type: 'qr', value})));
    },
}));

const createBarcodeScannerOutput = jest.fn(({onBarcodeScanned}) => {
    reportCodes = (texts) => onBarcodeScanned(texts.map((rawValue) => ({format: 'qr-code', rawValue})));

    return {};
});

installNitro({
    CameraFactory: {
        createCameraSession: async () => session,
        createDeviceFactory: async () => ({cameraDevices: [], addOnCameraDevicesChangedListener: subscription}),
        createOrientationManager: () => ({startOrientationUpdates: jest.fn(), stopOrientationUpdates: jest.fn()}),
        createPreviewOutput: () => ({}),
        createObjectOutput,
    },
    BarcodeScannerFactory: {createBarcodeScannerOutput},
});

describe.each([
    ['ios', createObjectOutput, {enabledObjectTypes: ['qr']}],
    ['android', createBarcodeScannerOutput, {barcodeFormats: ['qr-code']}],
])('QrScanner on %s', (os, createOutput, options) => {
    const {QrScanner} = require(`../../src/device/QrScanner.${os}`);
    const onScan = jest.fn();
    const onError = jest.fn();

    const mountRunning = async () => {
        render(<QrScanner onScan={onScan} onError={onError} />);
        await waitFor(() => expect(session.start).toHaveBeenCalled(), {timeout: 60000});
    };

    beforeEach(() => {
        jest.clearAllMocks();
        session = createSession();
    });

    test('reads QR codes from the back camera and skips those without text', async () => {
        await mountRunning();
        reportCodes([undefined, 'pairing text']);

        const [{input, outputs}] = session.configure.mock.calls[0][0];

        expect(input).toBe('back');
        expect(outputs.map(({output}) => output)).toContain(createOutput.mock.results[0].value);
        expect(createOutput).toHaveBeenCalledWith(expect.objectContaining(options));
        expect(onScan.mock.calls).toEqual([['pairing text']]);
        expect(onError).not.toHaveBeenCalled();
    });

    test('takes a new handler without reconfiguring the camera', async () => {
        const newest = jest.fn();

        await mountRunning();
        screen.rerender(<QrScanner onScan={newest} onError={onError} />);
        reportCodes(['pairing text']);

        expect(newest).toHaveBeenCalledWith('pairing text');
        expect(session.configure).toHaveBeenCalledTimes(1);
    });

    test('frees the camera on unmount', async () => {
        await mountRunning();
        session.stop.mockClear();
        screen.unmount();

        expect(session.stop).toHaveBeenCalled();
        expect(session.configure).toHaveBeenLastCalledWith([]);
    });

    test('reports a camera that cannot start', async () => {
        const error = new Error('The camera is in use');

        session.configure.mockRejectedValueOnce(error);
        render(<QrScanner onScan={onScan} onError={onError} />);

        await waitFor(() => expect(onError).toHaveBeenCalledWith(error), {timeout: 60000});
    });
});
