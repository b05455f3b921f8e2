import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { etag, RETAINED_304_HEADERS } from 'hono/etag';

import type { SeasonEntry } from './overridesFile';
import { SEASON_OVERRIDES_PATH } from '../../src/domain/seasonApi';

const ALLOWED_METHODS = ['GET', 'HEAD', 'OPTIONS'];
const NOT_MODIFIED_HEADERS = [...RETAINED_304_HEADERS, 'access-control-allow-origin', 'access-control-expose-headers'];

// A shared cache may keep the response for an hour. A phone revalidates, so a refresh never succeeds from its own cache.
const CACHE_CONTROL = 'public, max-age=0, s-maxage=3600, must-revalidate';

export function createApp(entries: SeasonEntry[]): Hono {
  const app = new Hono();
  app.use(cors({ allowMethods: ALLOWED_METHODS, exposeHeaders: ['ETag'] }));
  app.get(SEASON_OVERRIDES_PATH, etag({ retainedHeaders: NOT_MODIFIED_HEADERS }), (context) =>
    context.json(entries, 200, { 'Cache-Control': CACHE_CONTROL }),
  );
  app.all(SEASON_OVERRIDES_PATH, (context) =>
    context.json({ error: 'Method not allowed' }, 405, { Allow: ALLOWED_METHODS.join(', ') }),
  );
  app.notFound((context) => context.json({ error: 'Not found' }, 404));
  return app;
}
