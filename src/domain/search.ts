// Only the Combining Diacritical Marks block: other combining marks are part of an emoji or of another script's letter.
const ACCENTS = /[\u0300-\u036f]/g;

/** Removes the differences that a search ignores: case, accents, quote style, and outer and repeated spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS, '')
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}
