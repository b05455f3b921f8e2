import { createApp } from '../app';

const entries = [{ fruitId: 'grape', seasonMonths: [8, 9, 10], fetchedAt: '2025-01-05T08:00:00Z' }];
const app = createApp(entries);

async function fetchEtag(sourceApp) {
  const response = await sourceApp.request('/season-overrides');
  return response.headers.get('ETag');
}

function sendConditionalRequest(etag) {
  return app.request('/season-overrides', { headers: { 'If-None-Match': etag } });
}

test('serves the entries as JSON', async () => {
  const response = await app.request('/season-overrides');

  expect(response.status).toBe(200);
  expect(response.headers.get('Content-Type')).toContain('application/json');
  expect(await response.json()).toEqual(entries);
});

test('lets a shared cache keep the response and makes a phone revalidate', async () => {
  const response = await app.request('/season-overrides');

  expect(response.headers.get('Cache-Control')).toBe('public, max-age=0, s-maxage=3600, must-revalidate');
});

test('responds 304 without a body to a matching ETag', async () => {
  const response = await sendConditionalRequest(await fetchEtag(app));

  expect(response.status).toBe(304);
  expect(await response.text()).toBe('');
});

test('responds 200 to the ETag of other data', async () => {
  const response = await sendConditionalRequest(await fetchEtag(createApp([])));

  expect(response.status).toBe(200);
});

test.each(['GET', 'HEAD', 'OPTIONS'])('allows %s from any origin', async (method) => {
  const response = await app.request('/season-overrides', {
    method,
    headers: { Origin: 'http://localhost:8081', 'Access-Control-Request-Method': 'GET' },
  });

  expect(response.ok).toBe(true);
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
});

test('keeps the CORS header on a 304', async () => {
  const response = await sendConditionalRequest(await fetchEtag(app));

  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
});

test.each(['POST', 'PUT', 'PATCH', 'DELETE'])('responds 405 to %s', async (method) => {
  const response = await app.request('/season-overrides', { method });

  expect(response.status).toBe(405);
  expect(response.headers.get('Allow')).toBe('GET, HEAD, OPTIONS');
});

test.each(['/', '/season-overrides.json', '/season-overrides/grape'])('responds 404 to %s', async (urlPath) => {
  const response = await app.request(urlPath);

  expect(response.status).toBe(404);
});
