import { html } from 'hono/html';
import { t } from 'i18next';

import { getFruit } from '@/domain/fruit';
import type { PlatterDesign } from '@/domain/platter';
import { calculatePurchaseQuantities } from '@/domain/portions';
import { sumSharesByFruitId } from '@/domain/zones';
import { capitalizeText, describeEvent, joinDetails } from '@/i18n/phrases';

import type { DocumentContext } from './documentContext';
import { renderPage, type Html } from './page';
import type { PrepContent, PrepSection } from './prepContent';

function renderQuantities(design: PlatterDesign, { fruitsById, formatters }: DocumentContext): Html {
  const sharesByFruitId = sumSharesByFruitId(design.zones);
  const rows = calculatePurchaseQuantities([design], fruitsById).map(({ fruitId, purchaseWeightG, purchaseUnits }) => {
    const fruit = getFruit(fruitsById, fruitId);
    return html`<tr>
      <td class="name">${fruit.name}</td>
      <td class="amount">${sharesByFruitId.get(fruitId)}%</td>
      <td class="amount">${formatters.formatWeight(purchaseWeightG, design.units)}</td>
      <td class="amount">${formatters.formatUnitCount(purchaseUnits, fruit)}</td>
    </tr>`;
  });

  return html`<table>
    <tr>
      <th>${t('print.clockwise')}</th>
      <th class="amount">${t('studio.share')}</th>
      <th class="amount">${capitalizeText(t('studio.purchaseWeight'))}</th>
      <th class="amount">${t('studio.whatToBuy')}</th>
    </tr>
    ${rows}
  </table>`;
}

function renderSection({ title, amountLabel, rows }: PrepSection): Html {
  const tableRows = rows.map(
    ({ name, instruction, amount, amountPerTray }) =>
      html`<tr>
        <td class="name">${name}</td>
        <td>${instruction}</td>
        <td class="amount">${joinDetails(amount, amountPerTray)}</td>
      </tr>`,
  );

  return html`<table class="unbroken">
    <tr>
      <th colspan="2">${title}</th>
      <th class="amount">${amountLabel}</th>
    </tr>
    ${tableRows}
  </table>`;
}

export function renderKitchenSheet(
  { design, content, ringBase64Png }: { design: PlatterDesign; content: PrepContent; ringBase64Png: string },
  context: DocumentContext,
): string {
  return renderPage({
    title: design.name,
    subtitle: joinDetails(describeEvent(design), content.traysTitle, content.traysDetails),
    body: html`<div class="overview">
        <img alt="" src="data:image/png;base64,${ringBase64Png}" />
        ${renderQuantities(design, context)}
      </div>
      ${content.sections.map(renderSection)}
      ${content.notes.map(({ title, text }) => html`<p><strong>${title}.</strong> ${text}</p>`)}`,
  });
}
