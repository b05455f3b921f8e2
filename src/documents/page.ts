import { html, raw } from 'hono/html';
import { t } from 'i18next';

/** The `html` tag escapes every interpolated string, so a user's text is always printed as typed. */
export type Html = ReturnType<typeof html>;

const STYLE_SHEET = `
  @page { margin: 14mm; }
  body { margin: 0; color: #1c2a1e; font: 10.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  h1 { margin: 0; font-size: 22pt; line-height: 1.15; overflow-wrap: anywhere; }
  header { margin-bottom: 10pt; }
  p { margin: 3pt 0; break-inside: avoid; }
  table { width: 100%; margin-bottom: 12pt; border-collapse: collapse; }
  th, td { padding: 3.5pt 4pt; border-bottom: 0.5pt solid #c9d2bd; text-align: left; vertical-align: top; }
  th { border-bottom: 1.5pt solid #28502e; color: #28502e; }
  tr, .unbroken { break-inside: avoid; }
  .brand { color: #28502e; font-size: 9pt; font-weight: 700; letter-spacing: 1pt; text-transform: uppercase; }
  .secondary { color: #55654f; }
  .amount { text-align: right; white-space: nowrap; }
  .name { width: 28%; font-weight: 600; overflow-wrap: anywhere; }
  .overview { display: flex; align-items: center; gap: 18pt; margin-bottom: 6pt; }
  .overview img { width: 68mm; height: 68mm; }
  .overview .name { width: auto; }
  .checkbox-cell { width: 14pt; }
  .checkbox { width: 11pt; height: 11pt; border: 1pt solid #1c2a1e; border-radius: 2pt; line-height: 11pt; text-align: center; }
`;

export function renderPage({ title, subtitle, body }: { title: string; subtitle: string; body: Html }): string {
  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <title>${title}</title>
          <style>
            ${raw(STYLE_SHEET)}
          </style>
        </head>
        <body>
          <header>
            <p class="brand">${t('common.appName')}</p>
            <h1><bdi>${title}</bdi></h1>
            <p class="secondary">${subtitle}</p>
          </header>
          ${body}
        </body>
      </html>`,
  );
}
