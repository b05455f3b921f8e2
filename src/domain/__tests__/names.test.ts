import { appendNameSuffix, buildFileName } from '../names';

describe('appendNameSuffix', () => {
  test.each([
    ['keeps a short name whole', 'Brunch', 'Brunch copy'],
    ['shortens a long name to 60 characters', 'a'.repeat(60), `${'a'.repeat(55)} copy`],
    ['never splits a surrogate pair', '🍓'.repeat(60), `${'🍓'.repeat(55)} copy`],
    ['leaves one space before the suffix', `${'a'.repeat(54)} party`, `${'a'.repeat(54)} copy`],
  ])('%s', (_description, name, expected) => {
    expect(appendNameSuffix(name, ' copy')).toBe(expected);
  });
});

describe('buildFileName', () => {
  test.each([
    ['Sunday brunch', 'Rondelle Sunday brunch.png'],
    ['50/50: "best" #1?', 'Rondelle 50 50 best 1.png'],
    ['100% fruit\\mix', 'Rondelle 100 fruit mix.png'],
    ['../..', 'Rondelle.png'],
    ['Fête 🍓 حفلة', 'Rondelle Fête 🍓 حفلة.png'],
  ])('turns %j into %j', (name, expected) => {
    expect(buildFileName(name, 'png')).toBe(expected);
  });

  test('shortens a name of 4-byte characters by whole code points', () => {
    expect(buildFileName('🍓'.repeat(60), 'png')).toBe(`Rondelle ${'🍓'.repeat(41)}.png`);
  });
});
