const {existsSync} = require('node:fs');
const {join} = require('node:path');

const FIREBASE_FILES = {ios: 'ios/GoogleService-Info.plist', android: 'android/app/google-services.json'};

// A null platform unlinks a library there. Firebase cannot start without its file.
const withoutFirebaseFile = Object.entries(FIREBASE_FILES).filter(([, file]) => !existsSync(join(__dirname, file)));
const firebase = {platforms: Object.fromEntries(withoutFirebaseFile.map(([platform]) => [platform, null]))};

module.exports = {
    dependencies: {
        '@react-native-firebase/app': firebase,
        '@react-native-firebase/crashlytics': firebase,
        // iOS reads QR codes by itself, and this package's ML Kit pods clash with Firebase's.
        'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
    },
};
