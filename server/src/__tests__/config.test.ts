import path from 'node:path';

import { readConfig } from '../config';

test('defaults to port 8787 and the shipped file', () => {
  expect(readConfig({})).toEqual({ port: 8787, overridesPath: path.resolve(__dirname, '../../season-overrides.json') });
});

test('reads PORT and SEASON_OVERRIDES_FILE', () => {
  const config = readConfig({ PORT: '3000', SEASON_OVERRIDES_FILE: 'overrides.json' });

  expect(config).toEqual({ port: 3000, overridesPath: 'overrides.json' });
});

test.each(['abc', '-1', '80.5', '1e3', '65536'])('rejects the PORT "%s"', (port) => {
  expect(() => readConfig({ PORT: port })).toThrow(`PORT must be an integer from 0 to 65535, received "${port}"`);
});
