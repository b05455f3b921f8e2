import path from 'node:path';

const DEFAULT_PORT = 8787;
const MAX_PORT = 65_535;
const DEFAULT_OVERRIDES_PATH = path.join(__dirname, '..', 'season-overrides.json');

type ServerConfig = { port: number; overridesPath: string };

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT) {
    throw new Error(`PORT must be an integer from 0 to ${MAX_PORT}, received "${text}"`);
  }
  return Number(text);
}

/** An unset or empty variable selects its default. */
export function readConfig({ PORT, SEASON_OVERRIDES_FILE }: Record<string, string | undefined>): ServerConfig {
  return {
    port: PORT ? parsePort(PORT) : DEFAULT_PORT,
    overridesPath: SEASON_OVERRIDES_FILE || DEFAULT_OVERRIDES_PATH,
  };
}
