import { buildContext } from '@/domain/shopping/__tests__/listFixtures';
import { initializeI18n } from '@/i18n';
import { createFormatters } from '@/i18n/formatters';

export const MARKUP_NAME = '<b>Tom & Jerry</b>';
export const ESCAPED_MARKUP_NAME = '&lt;b&gt;Tom &amp; Jerry&lt;/b&gt;';

initializeI18n();

export function buildDocumentContext(grapeOverrides = {}) {
  return { fruitsById: buildContext(grapeOverrides).fruitsById, formatters: createFormatters('en-US') };
}

/** Replaces each run of tags and white space with one space. */
export function stripTags(page) {
  return page.replace(/(<[^>]*>|\s)+/g, ' ');
}
