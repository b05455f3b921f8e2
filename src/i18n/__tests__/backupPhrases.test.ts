import { initializeI18n } from '..';
import { describeBackupContents, describeBackupProblem } from '../backupPhrases';

beforeAll(initializeI18n);

test.each([
  [{ platterCount: 4, listCount: 1, shopUnitCount: 2 }, '4 platters, 1 shopping list and 2 shop sizes'],
  [{ platterCount: 4, listCount: 0 }, '4 platters'],
  [{ platterCount: 0, listCount: 0 }, 'only settings'],
])('the counts %j read as "%s"', (counts, expectedText) => {
  expect(describeBackupContents(counts)).toBe(expectedText);
});

test.each([
  ['shoppingLists', 3, 'quantityUnits', 'There is a problem with a quantity in shopping list 3.'],
  ['settings', null, 'region', 'There is a problem with the region in its settings.'],
  ['platters', 2, 'templateId', 'Something is missing, repeated or wrong in platter 2.'],
  ['platters', null, null, 'Something is missing, repeated or wrong in its platters.'],
])('an invalid value in %s, record %s, field %s reads as "%s"', (section, recordNumber, fieldName, expectedText) => {
  expect(describeBackupProblem({ kind: 'invalidRecord', section, recordNumber, fieldName })).toBe(expectedText);
});
