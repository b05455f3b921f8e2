import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import path from 'node:path';

import shippedEntries from '../../season-overrides.json';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

const childProcesses = [];

afterEach(() => {
  for (const childProcess of childProcesses.splice(0)) childProcess.kill('SIGKILL');
});

function spawnServer(environment = {}) {
  const childProcess = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, PORT: '0', SEASON_OVERRIDES_FILE: '', ...environment },
  });
  childProcesses.push(childProcess);
  const output = { stdout: '', stderr: '' };
  childProcess.stdout.on('data', (chunk) => (output.stdout += chunk));
  childProcess.stderr.on('data', (chunk) => (output.stderr += chunk));
  const exitResult = once(childProcess, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  return { childProcess, exitResult };
}

async function startServer() {
  const server = spawnServer();
  const [firstOutput] = await once(server.childProcess.stdout, 'data');
  const port = Number(/port (\d+)/.exec(firstOutput)[1]);
  return { ...server, port, url: `http://127.0.0.1:${port}/season-overrides` };
}

test('serves the shipped file', async () => {
  const { url } = await startServer();

  const response = await fetch(url);

  expect(await response.json()).toEqual(shippedEntries);
});

test('responds 304 to a matching ETag', async () => {
  const { url } = await startServer();
  const { headers } = await fetch(url, { method: 'HEAD' });

  const response = await fetch(url, { headers: { 'If-None-Match': headers.get('ETag') } });

  expect(response.status).toBe(304);
});

test('logs nothing about a request', async () => {
  const { childProcess, exitResult, port, url } = await startServer();

  await fetch(url);
  childProcess.kill('SIGTERM');

  expect(await exitResult).toMatchObject({ stdout: `Season server listening on port ${port}\n`, stderr: '' });
});

test.each(['SIGTERM', 'SIGINT'])('exits with code 0 on %s', async (signal) => {
  const { childProcess, exitResult } = await startServer();

  childProcess.kill(signal);

  expect(await exitResult).toMatchObject({ exitCode: 0 });
});

test('exits on SIGTERM while a client holds an incomplete request', async () => {
  const { childProcess, exitResult, port, url } = await startServer();
  const socket = connect(port, '127.0.0.1').resume();
  socket.write('GET /season-overrides HTTP/1.1\r\n');
  // A complete round trip ensures that the server has read the incomplete request.
  await fetch(url);

  childProcess.kill('SIGTERM');

  expect(await exitResult).toMatchObject({ exitCode: 0 });
});

test('exits with a message for a port in use', async () => {
  const { port } = await startServer();

  const { exitResult } = spawnServer({ PORT: String(port) });

  expect(await exitResult).toMatchObject({
    exitCode: 1,
    stderr: `Port ${port} is in use: stop the other process or set PORT\n`,
  });
});

test('exits with a message for an invalid PORT', async () => {
  const { exitResult } = spawnServer({ PORT: 'abc' });

  expect(await exitResult).toMatchObject({
    exitCode: 1,
    stderr: 'PORT must be an integer from 0 to 65535, received "abc"\n',
  });
});

test('exits with a message for an invalid file', async () => {
  const { exitResult } = spawnServer({ SEASON_OVERRIDES_FILE: 'server/package.json' });

  expect(await exitResult).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Invalid season overrides in server/package.json'),
  });
});
