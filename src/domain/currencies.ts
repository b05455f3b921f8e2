import type { Price } from './fruit';
import type { Region } from './settings';

/** ISO 4217 currencies whose minor unit is not a hundredth. Stored amounts must not depend on the phone's Intl data. */
const CURRENCIES_WITHOUT_FRACTION = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const CURRENCIES_WITH_THOUSANDTHS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function getFractionDigitCount(currencyCode: string): number {
  if (CURRENCIES_WITHOUT_FRACTION.includes(currencyCode)) return 0;
  return CURRENCIES_WITH_THOUSANDTHS.includes(currencyCode) ? 3 : 2;
}

export function getMajorAmount({ amountMinor, currencyCode }: Price): number {
  return amountMinor / 10 ** getFractionDigitCount(currencyCode);
}

export function formatPriceInput(price: Price): string {
  return getMajorAmount(price).toFixed(getFractionDigitCount(price.currencyCode));
}

/** Reads "2.49", "2,49" or "$2.49" as minor units. Returns NaN for other text, such as the ambiguous "1,299". */
export function parsePriceMinor(text: string, currencyCode: string): number {
  const match = /^(\d*)(?:[.,](\d*))?$/.exec(text.trim().replace(/^\p{Sc}\s*|\s*\p{Sc}$/u, ''));
  if (!match) return NaN;

  const [, wholeDigits, fractionDigits = ''] = match;
  const fractionDigitCount = getFractionDigitCount(currencyCode);
  if (wholeDigits + fractionDigits === '' || fractionDigits.length > fractionDigitCount) return NaN;
  return Number(wholeDigits + fractionDigits.padEnd(fractionDigitCount, '0'));
}

/** For a phone that reports no currency. */
export const REGION_CURRENCY_CODES: Record<Region, string> = {
  'north-america': 'USD',
  europe: 'EUR',
  'australia-nz': 'AUD',
};
