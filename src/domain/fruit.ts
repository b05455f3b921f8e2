export const FRUIT_CATEGORIES = ['berry', 'citrus', 'melon', 'stone', 'tropical', 'pome', 'grape', 'other'] as const;
export type FruitCategory = (typeof FRUIT_CATEGORIES)[number];

/** The catalog uses the first three labels; a user can choose any of them for their own shop. */
export const UNIT_LABELS = ['each', 'punnet', 'bunch', 'bag', 'case'] as const;
export type UnitLabel = (typeof UNIT_LABELS)[number];

export type PurchaseUnit = {
  unitLabel: UnitLabel;
  /** As-purchased weight, peel and stones included. */
  unitWeightG: number;
};

export type Price = {
  /** Integer count of the currency's minor unit, such as cents. */
  amountMinor: number;
  /** ISO 4217 code. */
  currencyCode: string;
};

export type Fruit = PurchaseUnit & {
  id: string;
  name: string;
  /** Other common names that the search matches. */
  aliases: string[];
  /** The noun that counts whole fruit: "1 mango", "8 mangoes". */
  countNoun: { one: string; other: string };
  category: FruitCategory;
  role: 'main' | 'garnish';
  colorHex: string;
  /** Months from 1 to 12. */
  seasonMonths: number[];
  isSoldAllYear: boolean;
  yieldPct: number;
  /** Edible weight for each guest if the whole platter were this fruit. */
  portionGPerGuest: number;
  pairingTags: string[];
  pairsWith: string[];
  tip: string;
  /** The user's price for one purchase unit. The bundled catalog has no prices. */
  price?: Price;
};

export type FruitsById = ReadonlyMap<string, Fruit>;

export function getFruit<FruitFields>(fruitsById: ReadonlyMap<string, FruitFields>, fruitId: string): FruitFields {
  const fruit = fruitsById.get(fruitId);
  if (!fruit) throw new Error(`Unknown fruitId: ${fruitId}`);
  return fruit;
}

export function getKnownFruitIds(fruits: Fruit[]): ReadonlySet<string> {
  return new Set(fruits.map((fruit) => fruit.id));
}
