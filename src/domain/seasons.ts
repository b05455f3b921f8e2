import type { Fruit } from './fruit';

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

type SeasonalFruit = Pick<Fruit, 'seasonMonths'>;

/** Both months are included. `lastMonth` is less than `firstMonth` in a range that spans New Year. */
type SeasonRange = { firstMonth: number; lastMonth: number };

/** `monthCount` can be as low as -12. */
function addMonths(month: number, monthCount: number): number {
  return ((month - 1 + monthCount + MONTHS.length) % MONTHS.length) + 1;
}

export function isInSeason(fruit: SeasonalFruit, month: number): boolean {
  return fruit.seasonMonths.includes(month);
}

export function isInSeasonAllYear(fruit: SeasonalFruit): boolean {
  return MONTHS.every((month) => isInSeason(fruit, month));
}

/** Returns the first in-season month from `month` on, which is `month` itself for a fruit that is in season. */
export function findNextSeasonMonth({ seasonMonths }: SeasonalFruit, month: number): number {
  const remainingMonths = seasonMonths.filter((seasonMonth) => seasonMonth >= month);
  return Math.min(...(remainingMonths.length > 0 ? remainingMonths : seasonMonths));
}

/** Groups consecutive months into ranges, ordered by `firstMonth`. */
export function findSeasonRanges(seasonMonths: number[]): SeasonRange[] {
  if (isInSeasonAllYear({ seasonMonths })) return [{ firstMonth: 1, lastMonth: 12 }];

  const firstMonths = MONTHS.filter(
    (month) => seasonMonths.includes(month) && !seasonMonths.includes(addMonths(month, -1)),
  );
  return firstMonths.map((firstMonth) => {
    let lastMonth = firstMonth;
    while (seasonMonths.includes(addMonths(lastMonth, 1))) lastMonth = addMonths(lastMonth, 1);
    return { firstMonth, lastMonth };
  });
}
