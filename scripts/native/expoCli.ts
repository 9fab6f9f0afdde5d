import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.join(__dirname, '../..');

/** Runs Expo CLI without network access. A failure rejects with the CLI's error output. */
export async function runExpoCli(args: string[], workingDirectory = PROJECT_ROOT): Promise<void> {
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.cookback.test',
    },
  });
}

export async function runInTemporaryDirectory<Result>(
  callback: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'cookback-'));
  return callback(directory).finally(() => rm(directory, { recursive: true }));
}
