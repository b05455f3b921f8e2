import type { FruitsById } from './fruit';
import {
  calculatePurchaseQuantities,
  calculateServedWeightG,
  type PortionPlatter,
  type PurchaseQuantity,
} from './portions';
import { planTrays, type TrayPlan } from './trays';

/** In time order. */
export const PREP_STAGES = ['dayBefore', 'onTheDay', 'lastMinute'] as const;
type PrepStage = (typeof PREP_STAGES)[number];

export const CAUTIONS = ['choking', 'latexAllergy', 'pollenAllergy', 'medicines', 'kidneyDisease'] as const;
type Caution = (typeof CAUTIONS)[number];

export type FruitPrep = {
  /** The earliest stage at which the fruit can be cut. */
  stage: PrepStage;
  cut: string;
  /** Days at room temperature if bought unripe. Null for fruit that does not ripen after purchase. */
  ripeningDays: { min: number; max: number } | null;
  browns: boolean;
  cautions: Caution[];
};

type RipeningStep = { fruitId: string; purchaseUnits: number; minDays: number; maxDays: number };
type CuttingStep = { fruitId: string; cut: string; edibleWeightG: number; weightPerTrayG: number };

export type PrepPlan = {
  trays: TrayPlan;
  /** Longest ripening time first. */
  ripening: RipeningStep[];
  /** Only the stages that have steps, in time order. */
  stages: { stage: PrepStage; steps: CuttingStep[] }[];
  browningFruitIds: string[];
  /** Only the cautions that apply to the platter's fruit. */
  cautions: { caution: Caution; fruitIds: string[] }[];
};

type PrepItem = PurchaseQuantity & FruitPrep;

function listRipeningSteps(items: PrepItem[]): RipeningStep[] {
  return items
    .flatMap(({ fruitId, purchaseUnits, ripeningDays }) =>
      ripeningDays ? [{ fruitId, purchaseUnits, minDays: ripeningDays.min, maxDays: ripeningDays.max }] : [],
    )
    .sort((first, second) => second.maxDays - first.maxDays || second.minDays - first.minDays);
}

function listStages(items: PrepItem[], trayCount: number): PrepPlan['stages'] {
  const buildStep = ({ fruitId, cut, edibleWeightG }: PrepItem): CuttingStep => ({
    fruitId,
    cut,
    edibleWeightG,
    weightPerTrayG: edibleWeightG / trayCount,
  });
  return PREP_STAGES.map((stage) => ({
    stage,
    steps: items.filter((item) => item.stage === stage).map(buildStep),
  })).filter(({ steps }) => steps.length > 0);
}

function listCautions(items: PrepItem[]): PrepPlan['cautions'] {
  return CAUTIONS.map((caution) => ({
    caution,
    fruitIds: items.filter(({ cautions }) => cautions.includes(caution)).map(({ fruitId }) => fruitId),
  })).filter(({ fruitIds }) => fruitIds.length > 0);
}

export function buildPrepPlan(
  platter: PortionPlatter,
  fruitsById: FruitsById,
  prepByFruitId: Record<string, FruitPrep>,
): PrepPlan {
  const trays = planTrays(calculateServedWeightG(platter, fruitsById));
  const items = calculatePurchaseQuantities([platter], fruitsById).map((quantity) => {
    const prep = prepByFruitId[quantity.fruitId];
    if (!prep) throw new Error(`prepByFruitId has no entry for fruitId: ${quantity.fruitId}`);
    return { ...quantity, ...prep };
  });

  return {
    trays,
    ripening: listRipeningSteps(items),
    stages: listStages(items, trays.trayCount),
    browningFruitIds: items.filter(({ browns }) => browns).map(({ fruitId }) => fruitId),
    cautions: listCautions(items),
  };
}
