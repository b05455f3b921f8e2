import { pressButton } from '../support/actions';
import { chooseEventOption } from '../support/flows';
import { launchStudio } from '../support/launchApp';
import { getButton, getTextGroup } from '../support/queries';

test('the portion level scales the weight served and the quantities', async () => {
  await launchStudio();
  expect(getTextGroup('served · 125 g a guest')).toContain('1,250 g');

  await chooseEventOption('Main dish');

  expect(getTextGroup('served · 250 g a guest')).toContain('2,500 g');
  expect(getTextGroup('bunches')).toEqual(['4', 'bunches']);
});

test('the month and the portion level are saved with the platter', async () => {
  const { restartApp } = await launchStudio();
  await chooseEventOption('June');
  await chooseEventOption('Light');
  await pressButton('Save');

  await restartApp();
  await pressButton('Garden party');

  expect(getButton('Month and portion: June · Light')).toBeOnTheScreen();
});
