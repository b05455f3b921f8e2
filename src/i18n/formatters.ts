import { t } from 'i18next';

import { getFractionDigitCount, getMajorAmount } from '@/domain/currencies';
import type { Fruit, Price, PurchaseUnit } from '@/domain/fruit';
import type { Units } from '@/domain/platter';
import { createWeightFormatter, type WeightFormatter } from '@/domain/weights';

import { formatUnitNoun } from './phrases';

/** Formatting that depends on the phone's locale. */
export type Formatters = {
  formatNumber: (value: number) => string;
  formatWeight: WeightFormatter;
  /** "2 bunches", "8 mangoes". */
  formatUnitCount: (count: number, fruit: Pick<Fruit, 'unitLabel' | 'countNoun'>) => string;
  /** "500 g bunches", "about 210 g each", or in short "~210 g each". */
  formatUnitSize: (unit: PurchaseUnit, units: Units, context?: 'short') => string;
  /** Joins the amounts of different currencies with a plus sign. */
  formatPrices: (prices: Price[]) => string;
  /** "Today", "Yesterday", "Dec 19", or with the year when it is not the current one. */
  formatDay: (timestamp: string, today: Date) => string;
  formatDateTime: (timestamp: string) => string;
};

/** Creates each Intl formatter once: construction is slow on Android. */
export function createFormatters(languageTag: string): Formatters {
  const numberFormat = new Intl.NumberFormat(languageTag);
  const dayOptions = { month: 'short', day: 'numeric' } as const;
  const dayFormat = new Intl.DateTimeFormat(languageTag, dayOptions);
  const dayWithYearFormat = new Intl.DateTimeFormat(languageTag, { ...dayOptions, year: 'numeric' });
  const priceFormatsByCurrency: Record<string, Intl.NumberFormat> = {};
  const formatWeight = createWeightFormatter(languageTag);

  function formatPrice(price: Price): string {
    const { currencyCode } = price;
    priceFormatsByCurrency[currencyCode] ??= new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency: currencyCode,
      minimumFractionDigits: getFractionDigitCount(currencyCode),
    });
    return priceFormatsByCurrency[currencyCode].format(getMajorAmount(price));
  }

  function formatDay(timestamp: string, today: Date): string {
    const date = new Date(timestamp);
    const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
    if (date.toDateString() === today.toDateString()) return t('common.today');
    if (date.toDateString() === yesterday.toDateString()) return t('common.yesterday');
    return (date.getFullYear() === today.getFullYear() ? dayFormat : dayWithYearFormat).format(date);
  }

  return {
    formatNumber: (value) => numberFormat.format(value),
    formatWeight,
    formatUnitCount: (count, fruit) => `${numberFormat.format(count)} ${formatUnitNoun(count, fruit)}`,
    formatUnitSize: ({ unitLabel, unitWeightG }, units, context) =>
      t(`unitLabels.${unitLabel}.size`, { weight: formatWeight(unitWeightG, units), context }),
    formatPrices: (prices) => prices.map(formatPrice).join(' + '),
    formatDay,
    formatDateTime: (timestamp) =>
      new Date(timestamp).toLocaleString(languageTag, {
        ...dayOptions,
        year: 'numeric',
        hour: 'numeric',
        minute: '2-digit',
      }),
  };
}
