const SEASON_SCENARIOS = ['valid', 'malformed', 'timeout', 'error'] as const;
export type SeasonScenario = (typeof SEASON_SCENARIOS)[number];

const SAMPLES = ['everyday', 'extreme'] as const;
export type SampleName = (typeof SAMPLES)[number];

const FAULTS = ['open', 'newerDatabase', 'read', 'stalledRead', 'write', 'stalledWrite', 'crash'] as const;
export type Fault = (typeof FAULTS)[number];

const TEXT_SCALES = ['1.3', '2'] as const;

export type DevOptions = {
  sample: SampleName | null;
  /** Selects the fake season source in place of the local server. */
  seasonSource: SeasonScenario | null;
  fault: Fault | null;
  /** The date at which the app's clock starts. */
  today: Date | null;
  /** The text size of the browser preview. */
  textScale: number;
};

function parseChoice<Choice extends string>(
  params: URLSearchParams,
  name: string,
  choices: readonly Choice[],
): Choice | null {
  const value = params.get(name);
  if (value === null) return null;
  const choice = choices.find((candidate) => candidate === value);
  if (!choice) throw new Error(`Dev option ${name} must be one of ${choices.join(', ')}, but is "${value}"`);
  return choice;
}

function parseDate(value: string | null): Date | null {
  if (value === null) return null;
  const date = new Date(`${value}T12:00:00`);
  if (Number.isNaN(date.getTime()))
    throw new Error(`Dev option today must have the form YYYY-MM-DD, but is "${value}"`);
  return date;
}

/** Reads a query string such as "sample=everyday&seasonSource=timeout". */
export function parseDevOptions(queryString: string): DevOptions {
  const params = new URLSearchParams(queryString);
  return {
    sample: parseChoice(params, 'sample', SAMPLES),
    seasonSource: parseChoice(params, 'seasonSource', SEASON_SCENARIOS),
    fault: parseChoice(params, 'fault', FAULTS),
    today: parseDate(params.get('today')),
    textScale: Number(parseChoice(params, 'textScale', TEXT_SCALES) ?? 1),
  };
}
