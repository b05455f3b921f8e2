import { t } from 'i18next';

import { getFruit, type FruitsById } from '@/domain/fruit';
import type { Units } from '@/domain/platter';
import type { PrepPlan } from '@/domain/prepPlan';
import { capitalizeText, formatFruitList } from '@/i18n/phrases';

import type { DocumentContext } from './documentContext';

type PrepRow = { fruitId: string; name: string; instruction: string; amount: string; amountPerTray: string | null };
export type PrepSection = { title: string; amountLabel: string; rows: PrepRow[] };
export type PrepNote = { kind: 'browning' | 'safety' | 'caution'; title: string; text: string };

/** A prep plan in words, shared by its screen and the printed kitchen sheet. */
export type PrepContent = { traysTitle: string; traysDetails: string; sections: PrepSection[]; notes: PrepNote[] };

function buildRipeningSection({ ripening }: PrepPlan, { fruitsById, formatters }: DocumentContext): PrepSection {
  return {
    title: t('prep.ripening'),
    amountLabel: t('studio.toBuy'),
    rows: ripening.map(({ fruitId, purchaseUnits, minDays, maxDays }) => {
      const fruit = getFruit(fruitsById, fruitId);
      const amount = formatters.formatUnitCount(purchaseUnits, fruit);
      return {
        fruitId,
        name: fruit.name,
        instruction: t('prep.ripeningDays', { minDays, maxDays }),
        amount,
        amountPerTray: null,
      };
    }),
  };
}

function buildStageSections(
  { stages, trays }: PrepPlan,
  units: Units,
  { fruitsById, formatters }: DocumentContext,
): PrepSection[] {
  return stages.map(({ stage, steps }) => ({
    title: t(`prep.stages.${stage}`),
    amountLabel: t('prep.cutWeight'),
    rows: steps.map(({ fruitId, cut, edibleWeightG, weightPerTrayG }) => ({
      fruitId,
      name: getFruit(fruitsById, fruitId).name,
      instruction: cut,
      amount: formatters.formatWeight(edibleWeightG, units),
      amountPerTray:
        trays.trayCount > 1 ? t('prep.perTray', { weight: formatters.formatWeight(weightPerTrayG, units) }) : null,
    })),
  }));
}

function buildNotes({ browningFruitIds, cautions }: PrepPlan, units: Units, fruitsById: FruitsById): PrepNote[] {
  const notes: PrepNote[] = [];
  if (browningFruitIds.length > 0) {
    const fruits = formatFruitList(browningFruitIds, fruitsById);
    notes.push({ kind: 'browning', title: t('prep.browning.title'), text: t('prep.browning.text', { fruits }) });
  }

  const temperature = t(`prep.safety.temperature.${units}`);
  notes.push({ kind: 'safety', title: t('prep.safety.title'), text: t('prep.safety.text', { temperature }) });

  for (const { caution, fruitIds } of cautions) {
    const text = t(`prep.cautions.${caution}.text`, { fruits: formatFruitList(fruitIds, fruitsById) });
    notes.push({ kind: 'caution', title: t(`prep.cautions.${caution}.title`), text: capitalizeText(text) });
  }
  return notes;
}

export function buildPrepContent(plan: PrepPlan, units: Units, context: DocumentContext): PrepContent {
  const { trayCount, diameterCm, diameterIn, weightPerTrayG } = plan.trays;
  const diameter = units === 'metric' ? t('prep.centimeters', { diameterCm }) : t('prep.inches', { diameterIn });
  const sections = [buildRipeningSection(plan, context), ...buildStageSections(plan, units, context)];

  return {
    traysTitle: t('prep.trays', { count: trayCount, diameter }),
    traysDetails: t('prep.trayWeight', {
      count: trayCount,
      weight: context.formatters.formatWeight(weightPerTrayG, units),
    }),
    sections: sections.filter((section) => section.rows.length > 0),
    notes: buildNotes(plan, units, context.fruitsById),
  };
}
