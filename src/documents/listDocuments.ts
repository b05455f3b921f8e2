import { html } from 'hono/html';
import { t } from 'i18next';

import { getFruit } from '@/domain/fruit';
import type { Units } from '@/domain/platter';
import { calculateItemsCost, getItemsToBuy } from '@/domain/shopping/items';
import type { FruitItem, ShoppingList } from '@/domain/shopping/shoppingList';
import { describeUnpricedFruit, formatList, joinDetails } from '@/i18n/phrases';

import type { DocumentContext } from './documentContext';
import { renderPage } from './page';

type ListLine = { name: string; quantity: string; size: string | null; checked: boolean };

function buildFruitLine(item: FruitItem, units: Units, { fruitsById, formatters }: DocumentContext): ListLine {
  const { unitLabel, unitWeightG, quantityUnits, increaseUnits, checked } = item;
  const { name, countNoun } = getFruit(fruitsById, item.fruitId);
  const total = formatters.formatUnitCount(quantityUnits, { unitLabel, countNoun });

  return {
    name,
    quantity:
      increaseUnits > 0
        ? t('shopping.increaseOfTotal', { increase: formatters.formatNumber(increaseUnits), total })
        : total,
    size:
      unitLabel === 'each'
        ? formatters.formatUnitSize(item, units)
        : t('shopping.packSize', { weight: formatters.formatWeight(unitWeightG, units) }),
    checked,
  };
}

function buildListLines(list: ShoppingList, context: DocumentContext): ListLine[] {
  return getItemsToBuy(list.items).map((item) =>
    item.kind === 'fruit'
      ? buildFruitLine(item, list.units, context)
      : {
          name: item.name,
          quantity: context.formatters.formatNumber(item.quantityUnits),
          size: null,
          checked: item.checked,
        },
  );
}

/** "Total $24.90 · 2 fruits not priced", or null while nothing has a price. */
function describeListCost(list: ShoppingList, { fruitsById, formatters }: DocumentContext): string | null {
  const cost = calculateItemsCost(list.items, fruitsById);
  if (cost.totals.length === 0) return null;
  return joinDetails(
    t('shopping.total', { amount: formatters.formatPrices(cost.totals) }),
    describeUnpricedFruit(cost),
  );
}

export function renderListText(list: ShoppingList, context: DocumentContext): string {
  const lines = buildListLines(list, context).map(({ name, quantity, size, checked }) => {
    const line = `${checked ? '☑' : '☐'} ${name}: ${quantity}`;
    return size ? `${line} (${size})` : line;
  });
  return [list.name, '', ...lines].join('\n');
}

export function renderListSheet(list: ShoppingList, context: DocumentContext): string {
  const rows = buildListLines(list, context).map(
    ({ name, quantity, size, checked }) =>
      html`<tr>
        <td class="checkbox-cell"><div class="checkbox">${checked ? '✓' : ''}</div></td>
        <td class="name"><bdi>${name}</bdi></td>
        <td>${quantity}</td>
        <td class="amount secondary">${size}</td>
      </tr>`,
  );

  return renderPage({
    title: list.name,
    subtitle: joinDetails(
      formatList(list.sources.map((source) => source.platterName)),
      describeListCost(list, context),
    ),
    body: html`<table>
      <thead>
        <tr>
          <th></th>
          <th>${t('print.item')}</th>
          <th>${t('print.quantity')}</th>
          <th class="amount">${t('print.size')}</th>
        </tr>
      </thead>
      ${rows}
    </table>`,
  });
}
