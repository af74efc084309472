import path from 'node:path';

export const DEV_DIRECTORY = path.resolve(__dirname, '..');
export const REPOSITORY_DIRECTORY = path.resolve(DEV_DIRECTORY, '..');
export const BACKEND_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'backend');
export const WEB_EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
export const LOCAL_STATE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.local');
