const UNTRANSPILED = [
    '(jest-)?react-native[^/]*',
    '@react-native[^/]*',
    '@react-navigation',
    'standard-navigation',
    '@reactvision',
    '@sayem314',
    '@reduxjs',
    'immer',
    'react-redux',
    'nanoevents',
];

module.exports = {
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    testMatch: ['<rootDir>/__tests__/**/*.test.js'],
    testTimeout: 120000,
    transform: {'\\.mjs$': 'babel-jest'},
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
};
