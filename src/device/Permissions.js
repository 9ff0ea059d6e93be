import {Platform} from 'react-native';
import {check, openSettings, PERMISSIONS, request, RESULTS} from 'react-native-permissions';

const CAMERA = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

export const requestCamera = async () => (await request(CAMERA)) === RESULTS.GRANTED;

export const hasCamera = async () => (await check(CAMERA)) === RESULTS.GRANTED;

export const openSystemSettings = () => openSettings('application');
