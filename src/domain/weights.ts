import type { Units } from './platter';

const OUNCES_PER_POUND = 16;
const KILOGRAM_THRESHOLD_G = 10_000;

export const WEIGHT_UNITS = ['g', 'kg', 'oz', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const WEIGHT_UNITS_BY_SYSTEM: Record<Units, WeightUnit[]> = { metric: ['g', 'kg'], imperial: ['oz', 'lb'] };

const GRAMS_PER_UNIT: Record<WeightUnit, number> = { g: 1, kg: 1000, oz: 28.35, lb: 28.35 * OUNCES_PER_POUND };

export type WeightFormatter = (weightG: number, units: Units) => string;

export function createWeightFormatter(languageTag: string): WeightFormatter {
  const wholeNumber = new Intl.NumberFormat(languageTag);
  const oneDecimal = new Intl.NumberFormat(languageTag, { minimumFractionDigits: 1, maximumFractionDigits: 1 });

  function formatMetricWeight(weightG: number): string {
    const wholeGrams = Math.round(weightG);
    if (wholeGrams < KILOGRAM_THRESHOLD_G) return `${wholeNumber.format(wholeGrams)} g`;
    // Rounded here, because Intl rounds a tie to even on iOS and up on Android.
    const roundedWeightG = Math.round(weightG / 100) * 100;
    return `${oneDecimal.format(roundedWeightG / GRAMS_PER_UNIT.kg)} kg`;
  }

  function formatImperialWeight(weightG: number): string {
    const minOunces = weightG > 0 ? 1 : 0;
    const totalOunces = Math.max(minOunces, Math.round(weightG / GRAMS_PER_UNIT.oz));
    const pounds = Math.floor(totalOunces / OUNCES_PER_POUND);
    const ounces = totalOunces % OUNCES_PER_POUND;
    if (pounds === 0) return `${wholeNumber.format(ounces)} oz`;
    if (ounces === 0) return `${wholeNumber.format(pounds)} lb`;
    return `${wholeNumber.format(pounds)} lb ${wholeNumber.format(ounces)} oz`;
  }

  return (weightG, units) => (units === 'metric' ? formatMetricWeight(weightG) : formatImperialWeight(weightG));
}

const WHOLE_GRAMS = /^(\d+|[1-9]\d?[.,\s]\d{3})$/;
const DECIMAL_NUMBER = /^(\d+[.,]?|\d*[.,]\d+)$/;

/** Returns whole grams, or NaN. In grams a separator groups thousands; in other units it starts the fraction. */
export function parseWeightG(text: string, weightUnit: WeightUnit): number {
  const trimmedText = text.trim();
  if (weightUnit === 'g') return WHOLE_GRAMS.test(trimmedText) ? Number(trimmedText.replace(/\D/, '')) : NaN;
  if (!DECIMAL_NUMBER.test(trimmedText)) return NaN;
  return Math.round(Number(trimmedText.replace(',', '.')) * GRAMS_PER_UNIT[weightUnit]);
}

/** The shortest field text that parseWeightG reads back as `weightG`. */
export function formatWeightAmount(weightG: number, weightUnit: WeightUnit): string {
  const amount = weightG / GRAMS_PER_UNIT[weightUnit];
  let fractionDigitCount = 0;
  while (parseWeightG(amount.toFixed(fractionDigitCount), weightUnit) !== weightG) fractionDigitCount += 1;
  return amount.toFixed(fractionDigitCount);
}

export function formatWeightInput(weightG: number, units: Units): { text: string; weightUnit: WeightUnit } {
  const imperialUnit = weightG < GRAMS_PER_UNIT.lb ? 'oz' : 'lb';
  const weightUnit = units === 'metric' ? 'g' : imperialUnit;
  return { text: formatWeightAmount(weightG, weightUnit), weightUnit };
}
