// From the top down: a layer may import only those after it.
const LAYERS = ['components', 'hooks', 'reducers', 'shoot', 'link', 'device', 'lib'];

const DEVICE_LIBRARIES = [
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    '@react-native-firebase/*',
    '@reactvision/react-viro',
    '@sayem314/react-native-keep-awake',
    'react-native-blob-util',
    'react-native-haptic-feedback',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-vision-camera*',
];

const noDeviceLibraries = {group: DEVICE_LIBRARIES, message: 'Device libraries belong behind an adapter in src/device.'};
const noReact = {group: ['react', 'react-*', '@react-*'], message: 'src/lib is pure logic, without React or React Native.'};

const zones = [
    ...LAYERS.slice(1).map((layer, index) => ({
        target: `src/${layer}`,
        from: LAYERS.slice(0, index + 1).map((above) => `src/${above}`),
        message: `Imports run one way: ${LAYERS.join(' → ')}.`,
    })),
    {target: ['src', 'App.js', 'index.js'], from: ['simulator', 'scripts', 'e2e', '__tests__'], message: 'This must stay out of the phone bundle.'},
    {target: 'src', from: 'App.js', message: 'App.js holds the providers and is imported only by an entry point.'},
];

module.exports = {
    root: true,
    extends: ['eslint:recommended', '@react-native'],
    plugins: ['import'],
    env: {es2022: true},
    globals: {performance: 'readonly'},
    reportUnusedDisableDirectives: true,
    ignorePatterns: ['dist/', 'coverage/', '.venv/', 'vendor/', 'ios/', 'android/', '!.*.js'],
    settings: {
        'import/extensions': ['.js', '.mjs'],
        'import/ignore': ['node_modules'],
        'import/resolver': {node: {extensions: ['.js', '.ios.js', '.android.js', '.mjs', '.json']}},
    },
    rules: {
        'import/default': 'error',
        'import/export': 'error',
        'import/named': 'error',
        'import/namespace': 'error',
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'import/no-duplicates': 'error',
        'import/no-extraneous-dependencies': 'error',
        'import/no-restricted-paths': ['error', {basePath: __dirname, zones}],
        // The resolver cannot read a package's "exports", so only our own paths are checked.
        'import/no-unresolved': ['error', {ignore: ['^[^.]']}],
    },
    overrides: [
        {
            files: ['*.mjs'],
            env: {node: true},
            parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
            rules: {'no-bitwise': 'off'},
        },
        {
            // Tests and scripts hand functions to the simulator's page.
            files: ['simulator/**', 'e2e/**', 'bench/**', 'scripts/**'],
            env: {browser: true},
        },
        {
            files: ['__tests__/**'],
            env: {node: true},
        },
        {
            files: ['App.js', 'index.js', 'src/**'],
            excludedFiles: ['src/device/**'],
            rules: {'no-restricted-imports': ['error', {patterns: [noDeviceLibraries]}]},
        },
        {
            files: ['src/lib/**'],
            rules: {'no-restricted-imports': ['error', {patterns: [noDeviceLibraries, noReact]}]},
        },
    ],
};
