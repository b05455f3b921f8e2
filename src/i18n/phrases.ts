import { t } from 'i18next';

import type { ZoneProblem } from '@/domain/designs';
import { getFruit, type Fruit, type FruitsById } from '@/domain/fruit';
import type { PlatterDesign } from '@/domain/platter';
import type { Cost } from '@/domain/prices';
import { findSeasonRanges, isInSeasonAllYear } from '@/domain/seasons';
import type { ShoppingItem } from '@/domain/shopping/shoppingList';

/** Joins the details of one line, skipping absent ones: "24 guests · 7 zones". */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** "figs, pears and kiwi". */
export function formatList(names: string[]): string {
  if (names.length < 2) return names.join('');
  return `${names.slice(0, -1).join(', ')} ${t('common.and')} ${names.at(-1)}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

const PROPER_ADJECTIVE = /^(Asian|Galia|Medjool) /;

/** The name as it reads inside a sentence. */
export function formatInlineName({ name }: Fruit): string {
  return PROPER_ADJECTIVE.test(name) ? name : name.toLowerCase();
}

export function formatFruitList(fruitIds: string[], fruitsById: FruitsById): string {
  return formatList(fruitIds.map((fruitId) => formatInlineName(getFruit(fruitsById, fruitId))));
}

export function formatUnitNoun(
  count: number,
  { unitLabel, countNoun }: Pick<Fruit, 'unitLabel' | 'countNoun'>,
): string {
  if (unitLabel === 'each') return count === 1 ? countNoun.one : countNoun.other;
  return t(`unitLabels.${unitLabel}.noun`, { count });
}

export function formatMonth(month: number): string {
  return t('common.monthNames').split(' ')[month - 1];
}

export function formatShortMonth(month: number): string {
  return formatMonth(month).slice(0, 3);
}

/** "Sold all year, best from July to December." */
export function describeAvailability(fruit: Fruit): string {
  if (isInSeasonAllYear(fruit)) return t('fruits.availability.allYear');

  const ranges = findSeasonRanges(fruit.seasonMonths).map(({ firstMonth, lastMonth }) =>
    firstMonth === lastMonth
      ? t('fruits.availability.oneMonth', { month: formatMonth(firstMonth) })
      : t('fruits.availability.monthRange', { first: formatMonth(firstMonth), last: formatMonth(lastMonth) }),
  );
  const months = formatList(ranges);
  return t(fruit.isSoldAllYear ? 'fruits.availability.soldAllYear' : 'fruits.availability.seasonal', { months });
}

export function describeZoneProblem(problem: ZoneProblem, context?: 'short'): string {
  if (problem.kind === 'emptyZone') return t('studio.problems.emptyZone', { context });
  return t(`studio.problems.${problem.kind}`, { differencePct: problem.differencePct, context });
}

export function formatZoneName(fruit: Fruit | null): string {
  return fruit?.name ?? t('studio.emptyZone');
}

export function describeUnpricedFruit({ unpricedCount }: Cost): string | null {
  return unpricedCount > 0 ? t('shopUnit.unpriced', { count: unpricedCount }) : null;
}

/** "180 guests · September", or only the guests when the platter has no month. */
export function describeEvent({ guestCount, eventMonth }: PlatterDesign): string {
  return joinDetails(t('common.guestCount', { count: guestCount }), eventMonth !== null && formatMonth(eventMonth));
}

/** "24 guests · 7 zones". */
export function describePlatterSize({ guestCount, zones }: PlatterDesign): string {
  return joinDetails(t('common.guestCount', { count: guestCount }), t('platters.zoneCount', { count: zones.length }));
}

export function formatItemName(item: ShoppingItem, fruitsById: FruitsById): string {
  return item.kind === 'text' ? item.name : getFruit(fruitsById, item.fruitId).name;
}
