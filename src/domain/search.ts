// Only the Combining Diacritical Marks block: other combining marks are part of an emoji or of another script's letter.
const ACCENTS = /[\u0300-\u036f]/g;

/** toLowerCase alone does not match "ß" to "SS" or "ı" to "I", and it turns a "Σ" that ends a query into "ς". */
function foldCase(text: string): string {
  return text.toLowerCase().replaceAll('ß', 'ss').replaceAll('ı', 'i').replaceAll('ς', 'σ');
}

/** Removes the differences that a search ignores: case, accents, quote style, and outer and repeated spaces. */
export function normalizeSearchText(text: string): string {
  return foldCase(text)
    .normalize('NFD')
    .replace(ACCENTS, '')
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}
