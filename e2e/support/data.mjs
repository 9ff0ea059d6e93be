import path from 'node:path';

const folder = process.env.CAMERA_REMOTE_DATA;

/** Options for a test that needs real traces or scenes: `test(name, needsData, …)`. */
export const needsData = {skip: !folder && 'CAMERA_REMOTE_DATA does not name a folder of real traces and scenes'};

export const dataPath = (...parts) => path.resolve(folder, ...parts);
