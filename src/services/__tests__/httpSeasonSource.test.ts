import { once } from 'node:events';
import { createServer } from 'node:http';

import { getRequestListener } from '@hono/node-server';
import { z } from 'zod/mini';

import { parseSeasonOverrides } from '@/domain/seasonOverrides';

import { createApp } from '../../../server/src/app';
import { createHttpSeasonSource } from '../httpSeasonSource';

const SHORT_TIMEOUT_MS = 200;

const entries = [{ fruitId: 'grape', seasonMonths: [8, 9, 10], fetchedAt: '2025-01-05T08:00:00Z' }];

let server;

async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

function stopServer() {
  server.close();
  server.closeAllConnections();
}

afterEach(stopServer);

test('resolves with the entries of the season server', async () => {
  const baseUrl = await startServer(getRequestListener(createApp(entries).fetch));

  await expect(createHttpSeasonSource(baseUrl).fetch()).resolves.toEqual(entries);
});

test.each([
  ['/', '/season-overrides'],
  ['/api', '/api/season-overrides'],
])('with the base path %s, requests %s', async (basePath, expectedPath) => {
  const baseUrl = await startServer((request, response) => response.end(request.url));

  await expect(createHttpSeasonSource(baseUrl + basePath).fetch()).resolves.toBe(expectedPath);
});

test('sends only generic request headers', async () => {
  const baseUrl = await startServer((request, response) => response.end(JSON.stringify(request.headers)));

  const headers = await createHttpSeasonSource(baseUrl).fetch();

  expect(Object.keys(headers).sort()).toEqual(['accept', 'accept-encoding', 'connection', 'host', 'user-agent']);
});

test('rejects on status 500', async () => {
  const baseUrl = await startServer((_request, response) => response.writeHead(500).end());

  await expect(createHttpSeasonSource(baseUrl).fetch()).rejects.toMatchObject({ status: 500 });
});

test('does not retry a failed request', async () => {
  const handleRequest = jest.fn((_request, response) => response.writeHead(500).end());
  const baseUrl = await startServer(handleRequest);

  await expect(createHttpSeasonSource(baseUrl).fetch()).rejects.toThrow();

  expect(handleRequest).toHaveBeenCalledTimes(1);
});

test('resolves HTML with status 200 as a payload that fails validation', async () => {
  const baseUrl = await startServer((_request, response) =>
    response.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Sign in to Wi-Fi</h1>'),
  );

  const payload = await createHttpSeasonSource(baseUrl).fetch();

  expect(() => parseSeasonOverrides(payload, new Set(['grape']))).toThrow(z.core.$ZodError);
});

test('rejects on a refused connection', async () => {
  const baseUrl = await startServer();
  stopServer();

  await expect(createHttpSeasonSource(baseUrl).fetch()).rejects.toMatchObject({ code: 'ECONNREFUSED' });
});

test('cancels the request when the server never responds', async () => {
  const baseUrl = await startServer();

  await expect(createHttpSeasonSource(baseUrl, SHORT_TIMEOUT_MS).fetch()).rejects.toMatchObject({
    code: 'ERR_CANCELED',
  });
});

test('cancels the request when the body is still arriving at the deadline', async () => {
  const baseUrl = await startServer((_request, response) => {
    response.writeHead(200, { 'Content-Type': 'application/json' }).write('[');
    const interval = setInterval(() => response.write(' '), SHORT_TIMEOUT_MS / 10);
    response.on('close', () => clearInterval(interval));
  });

  await expect(createHttpSeasonSource(baseUrl, SHORT_TIMEOUT_MS).fetch()).rejects.toMatchObject({
    code: 'ERR_CANCELED',
  });
});
