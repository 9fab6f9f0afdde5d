import path from 'node:path';

/** `build:server` copies `server/data` beside the bundle, so this path holds in source and in the build. */
export const DATA_DIRECTORY = path.join(__dirname, 'data');
