import { getFruit, type FruitsById, type Price } from './fruit';
import { calculatePurchaseQuantities, type PortionPlatter } from './portions';

export const MAX_PRICE_MINOR = 999_999_999;

export type Cost = {
  /** One total for each currency. Empty when nothing to buy has a price. */
  totals: Price[];
  unpricedCount: number;
};

export function calculateCost(purchases: { unitCount: number; price: Price | undefined }[]): Cost {
  const amountsByCurrency = new Map<string, number>();
  let unpricedCount = 0;

  for (const { unitCount, price } of purchases.filter((purchase) => purchase.unitCount > 0)) {
    if (price) {
      const subtotalMinor = amountsByCurrency.get(price.currencyCode) ?? 0;
      amountsByCurrency.set(price.currencyCode, subtotalMinor + unitCount * price.amountMinor);
    } else {
      unpricedCount += 1;
    }
  }
  const totals = Array.from(amountsByCurrency, ([currencyCode, amountMinor]) => ({ currencyCode, amountMinor }));
  return { totals, unpricedCount };
}

export function calculatePlatterCost(platter: PortionPlatter, fruitsById: FruitsById): Cost {
  return calculateCost(
    calculatePurchaseQuantities([platter], fruitsById).map(({ fruitId, purchaseUnits }) => ({
      unitCount: purchaseUnits,
      price: getFruit(fruitsById, fruitId).price,
    })),
  );
}

export function dividePrices(prices: Price[], divisor: number): Price[] {
  return prices.map((price) => ({ ...price, amountMinor: Math.round(price.amountMinor / divisor) }));
}
