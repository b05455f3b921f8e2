import type { Fruit, Price, PurchaseUnit } from './fruit';
import type { Template } from './platter';
import type { FruitPrep } from './prepPlan';
import type { SeasonOverride } from './seasonOverrides';
import type { Region } from './settings';

type RegionalFruit = PurchaseUnit & Pick<Fruit, 'seasonMonths'>;

export type Catalog = {
  /** Holds the North American season months and purchase units. */
  fruits: Fruit[];
  templates: Template[];
  /** The values that replace those in `fruits`, by region and then by fruit id. */
  regionalFruits: Partial<Record<Region, Record<string, RegionalFruit>>>;
  prepByFruitId: Record<string, FruitPrep>;
};

/** The unit in which the user's own shop sells a fruit. */
export type ShopUnit = PurchaseUnit & { fruitId: string; price: Price | null };

type ResolveOptions = { region: Region; seasonOverrides: SeasonOverride[]; shopUnits: ShopUnit[] };

function applySeasonOverride(fruit: Fruit, seasonOverrides: SeasonOverride[], region: Region): Fruit {
  const fruitOverrides = seasonOverrides.filter(({ fruitId }) => fruitId === fruit.id);
  const seasonOverride =
    fruitOverrides.find((override) => override.region === region) ??
    fruitOverrides.find((override) => override.region === null);
  return seasonOverride ? { ...fruit, seasonMonths: seasonOverride.seasonMonths } : fruit;
}

function applyShopUnit(fruit: Fruit, shopUnits: ShopUnit[]): Fruit {
  const shopUnit = shopUnits.find(({ fruitId }) => fruitId === fruit.id);
  if (!shopUnit) return fruit;
  const { unitLabel, unitWeightG, price } = shopUnit;
  return { ...fruit, unitLabel, unitWeightG, price: price ?? undefined };
}

/** Applies to each catalog fruit, in rising precedence: regional values, a season override, the user's shop unit. */
export function resolveFruits(catalog: Catalog, { region, seasonOverrides, shopUnits }: ResolveOptions): Fruit[] {
  return catalog.fruits
    .map((fruit) => ({ ...fruit, ...catalog.regionalFruits[region]?.[fruit.id] }))
    .map((fruit) => applySeasonOverride(fruit, seasonOverrides, region))
    .map((fruit) => applyShopUnit(fruit, shopUnits));
}
