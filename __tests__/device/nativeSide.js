const PERMISSIONS_LIBRARY = '../../node_modules/react-native-permissions/dist/commonjs';

// Starts from fresh modules on the given platform, where only the given native modules are fakes: the libraries' JavaScript is real.
export const bootPhone = (os, nativeModules) => {
    jest.resetModules();

    const {NativeModules, Platform} = require('react-native');

    Platform.OS = os;
    Object.assign(NativeModules, nativeModules);

    // Jest resolves platform files as iOS does.
    for (const name of ['methods', 'permissions']) {
        if (os === 'android') {
            jest.doMock(`${PERMISSIONS_LIBRARY}/${name}.ios.js`, () => jest.requireActual(`${PERMISSIONS_LIBRARY}/${name}.android.js`));
        } else {
            jest.dontMock(`${PERMISSIONS_LIBRARY}/${name}.ios.js`);
        }
    }
};

export const eventSource = () => ({addListener: jest.fn(), removeListeners: jest.fn()});

export const blobUtilModule = (methods) => ({
    ...eventSource(),
    getConstants: () => ({CacheDir: '/cache'}),
    fetchBlob: jest.fn(),
    fetchBlobForm: jest.fn(),
    ...methods,
});

export const emitNative = (event, payload) => require('react-native').DeviceEventEmitter.emit(event, payload);

// Nitro's native side is one global that hands out objects by name.
export const installNitro = (hybridObjects) => {
    // Its default build is ES modules, which Jest does not transform.
    jest.doMock('nitro-core', () => jest.requireActual('../../node_modules/nitro-core/js/lib/commonjs'));

    global.NitroModulesProxy = {
        version: require('react-native-nitro-modules/package.json').version,
        createHybridObject: (name) => hybridObjects[name] ?? {},
    };
};
