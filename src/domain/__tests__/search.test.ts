import { normalizeSearchText } from '../search';

test.each([
  ['case', 'Sunday BRUNCH', 'sunday brunch'],
  ['a German sharp s', 'Straße STRASSE', 'strasse strasse'],
  ['a Turkish dotless and dotted i', 'kırmızı KIRMIZI İncir', 'kirmizi kirmizi incir'],
  ['a Greek final sigma', 'ΠΑΣ Πάσχα γάμος', 'πασ πασχα γαμοσ'],
  ['precomposed accents', 'Fête de Zoë', 'fete de zoe'],
  ['combining accents', 'Cafe\u0301', 'cafe'],
  ['outer and repeated spaces', '  garden \t\u00a0party ', 'garden party'],
  ['curly quotes', 'Mom’s “big” day', 'mom\'s "big" day'],
])('normalizes %s', (_description, text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test.each([
  ['emoji', '🍓 ❤️ 👩‍🍳'],
  ['Arabic', 'حفلة أحمد'],
  ['Korean', '과일'],
  ['SQL wildcards', '100% fruit_mix'],
])('keeps %s', (_description, text) => {
  expect(normalizeSearchText(text)).toBe(text);
});
