import { createIntegerTextSchema, nameSchema } from '../fields';

describe('a typed guest count', () => {
  const schema = createIntegerTextSchema(1, 500);

  test.each([
    ['1', 1],
    [' 24 ', 24],
    ['024', 24],
    ['500', 500],
  ])('reads %j as %i', (text, expected) => {
    expect(schema.parse(text)).toBe(expected);
  });

  test.each(['', ' ', '0', '501', '2.5', '12,5', '1e2', '-3', '0x10', '2 4'])('rejects %j', (text) => {
    expect(schema.safeParse(text).success).toBe(false);
  });
});

describe('a name', () => {
  test.each([
    ['is trimmed', '  Brunch \n', 'Brunch'],
    ['gets one space for a line break', 'Garden \r\n party', 'Garden party'],
    ['gets one space for a tab', 'Garden\tparty', 'Garden party'],
    ['gets one space for a line separator', 'Garden\u2028party', 'Garden party'],
    ['keeps a joined emoji', '👩‍🍳 night', '👩‍🍳 night'],
    ['keeps punctuation', `Mom's "50/50" 100%_mix`, `Mom's "50/50" 100%_mix`],
    ['is measured in code points', '🍓'.repeat(60), '🍓'.repeat(60)],
    ['is measured after trimming', ` ${'a'.repeat(60)} `, 'a'.repeat(60)],
  ])('%s', (_description, text, expected) => {
    expect(nameSchema.parse(text)).toBe(expected);
  });

  test.each([
    ['no characters', ''],
    ['only white space', ' \n\t'],
    ['61 characters', 'a'.repeat(61)],
    ['the first half of an emoji', 'Berries \ud83c'],
    ['the second half of an emoji', '\udf53 Berries'],
  ])('is rejected with %s', (_description, text) => {
    expect(nameSchema.safeParse(text).success).toBe(false);
  });
});
