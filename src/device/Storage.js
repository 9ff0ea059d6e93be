import {createAsyncStorage} from '@react-native-async-storage/async-storage';

const storage = createAsyncStorage('camera-remote');

export const readStored = (key) => storage.getItem(key);

export const writeStored = (key, text) => storage.setItem(key, text);
