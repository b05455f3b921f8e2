export const MAX_NAME_LENGTH = 60;

const LINE_BREAKS_AND_CONTROL_CHARACTERS = /\s*[\p{Cc}\u2028\u2029][\s\p{Cc}]*/gu;

/** Replaces each pasted line break or tab with one space, and trims the result. */
export function normalizeName(text: string): string {
  return text.replace(LINE_BREAKS_AND_CONTROL_CHARACTERS, ' ').trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Shortens `name` by whole code points, so that the result is at most MAX_NAME_LENGTH long. */
export function appendNameSuffix(name: string, suffix: string): string {
  const availableLength = MAX_NAME_LENGTH - countCodePoints(suffix);
  return Array.from(name).slice(0, availableLength).join('').trimEnd() + suffix;
}

/** A file name has at most 255 bytes, and a code point has up to 4. */
const MAX_FILE_NAME_LENGTH = 50;

/** Replaces the characters that a path or a file URI would interpret. */
export function buildFileName(name: string, extension: string): string {
  const safeName = name.replace(/[\s/\\:*?"<>|%#.[\]{}^`]+/g, ' ');
  const shortName = Array.from(`Rondelle ${safeName.trim()}`).slice(0, MAX_FILE_NAME_LENGTH).join('');
  return `${shortName.trim()}.${extension}`;
}
