import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';
import { TEST_LOGIN } from '@/dev/kroger/pages';
import { postJson, requestJson } from '../support/startTestServer';
import { createMatchRequest, expectApiError, registerSharedServer } from './serverFixtures';

const devBackend = registerSharedServer();
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'cookback-server-'));
const bundlePath = path.join(outputDirectory, 'index.js');

beforeAll(
  () => void execFileSync('npx', ['tsx', 'scripts/buildServer.ts', outputDirectory], { stdio: 'pipe' }),
);
afterAll(() => rmSync(outputDirectory, { recursive: true }));

async function readListeningUrl(stdout) {
  for await (const line of createInterface(stdout)) {
    const url = /listening at ([^"]+)/.exec(line)?.[1];
    if (url) return url;
  }
}

test('the bundle contains no dev code', () => {
  expect(readFileSync(bundlePath, 'utf8').includes(TEST_LOGIN.email)).toBe(false);
});

test('startup without configuration exits with status 1 and names the variables', () => {
  const { status, stderr } = spawnSync(process.execPath, [bundlePath], { env: {}, encoding: 'utf8' });
  expect({ status, stderr }).toEqual({
    status: 1,
    stderr: expect.stringContaining('LLM_API_KEY is required'),
  });
});

test('on SIGTERM the server finishes the request in progress and exits with status 0', async () => {
  const env = {
    PORT: '0',
    LLM_BASE_URL: devBackend.krogerUrl,
    LLM_API_KEY: 'key',
    LLM_MODEL: 'model',
    KROGER_BASE_URL: devBackend.krogerUrl,
    KROGER_CLIENT_ID: 'cookback-dev',
    KROGER_CLIENT_SECRET: 'fake-client-secret',
  };
  const child = spawn(process.execPath, [bundlePath], { env, cwd: outputDirectory });
  const exitPromise = once(child, 'exit');
  try {
    const url = await readListeningUrl(child.stdout);
    child.stdout.resume();
    expectApiError(await requestJson(`${url}/dev/kroger`), 'not_found');
    await devBackend.postControl('faults', { latencyMs: 300 });
    const responsePromise = postJson(`${url}/store/match`, createMatchRequest('lime'));
    while ((await devBackend.getControl('request-counts')).applicationToken === 0) await delay(10);
    child.kill('SIGTERM');

    expect((await responsePromise).body.matches[0].status).toBe('matched');
    expect(await exitPromise).toEqual([0, null]);
  } finally {
    child.kill('SIGKILL');
  }
});
