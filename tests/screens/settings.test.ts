import { screen } from '@testing-library/react-native';

import { DARK_COLORS } from '@/theme/tokens';

import { openLink, pressButton, pressRadio, pressRapidly, pressTab } from '../support/actions';
import { GARDEN_PARTY } from '../support/fixtures';
import { typeStepperValue } from '../support/flows';
import { launchApp } from '../support/launchApp';
import { getButton, getHeading, getTextGroup, getTexts } from '../support/queries';

async function chooseRegion(name) {
  await pressButton('Region');
  await pressRadio(name);
}

test('a fresh install has 10 guests, metric units and no refresh on launch', async () => {
  await launchApp({ url: '/settings' });

  expect(getButton('Default guests: 10')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Refresh on launch' })).not.toBeChecked();
});

describe('the defaults for new platters', () => {
  test('survive a restart', async () => {
    const { restartApp } = await launchApp({ url: '/settings' });
    await pressRapidly(Array(3).fill(getButton('Default guests: increase')));
    await pressRadio('Imperial');

    await restartApp();
    await pressTab('Settings');

    expect(getButton('Default guests: 13')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  });

  test('reject a guest count of 0', async () => {
    await launchApp({ url: '/settings' });

    await typeStepperValue('Default guests: 10', '0');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 500.');
  });

  test('leave the units of an existing platter', async () => {
    await launchApp({ platters: [GARDEN_PARTY], url: '/settings' });

    await pressRadio('Imperial');
    await pressTab('My Platters');
    await pressButton('Garden party');

    expect(getButton('Units: Metric')).toBeOnTheScreen();
  });
});

describe('the region', () => {
  test('starts as the phone’s', async () => {
    const locale = { languageTag: 'en-NZ', regionCode: 'NZ', currencyCode: 'NZD' };

    await launchApp({ services: { locale }, url: '/settings' });

    expect(getTexts(getButton('Region'))).toEqual(['Region', 'Australia and New Zealand']);
  });

  test('stays as chosen after a restart', async () => {
    const { restartApp } = await launchApp({ url: '/settings' });
    await chooseRegion('Europe');

    await restartApp();
    await pressTab('Fruits');

    expect(screen.getByText('44 fruits · November in Europe')).toBeOnTheScreen();
  });

  test.each([
    ['Australia and New Zealand', 'In season'],
    ['Europe', 'Back in May'],
  ])('%s shows cherries in January as "%s"', async (regionName, expectedBadge) => {
    await launchApp({ today: new Date('2027-01-15T12:00:00'), url: '/settings' });

    await chooseRegion(regionName);
    await openLink('/fruit/cherry');

    expect(screen.getByText(expectedBadge)).toBeOnTheScreen();
  });

  test('selects the default pack sizes', async () => {
    await launchApp({ url: '/settings' });

    await chooseRegion('Europe');
    await openLink('/fruit/strawberry');

    expect(getTextGroup('per punnet')).toEqual(['400 g', 'per punnet']);
  });
});

test('numbers follow the phone’s locale', async () => {
  const locale = { languageTag: 'de-DE', regionCode: 'US', currencyCode: 'EUR' };

  await launchApp({ services: { locale }, url: '/fruit/watermelon' });

  expect(screen.getByText('2.000 g')).toBeOnTheScreen();
});

describe('the dark appearance', () => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ url: '/settings' });
    await pressButton('Appearance');
    await pressRadio('Dark');
  });

  test('applies at once', () => {
    expect(getHeading('Settings')).toHaveStyle({ color: DARK_COLORS.text });
  });

  test('survives a restart', async () => {
    await app.restartApp();

    expect(getHeading('My Platters')).toHaveStyle({ color: DARK_COLORS.text });
  });
});

test('About has the version, the privacy promise and the data credits', async () => {
  await launchApp({ url: '/settings' });

  await pressButton('About');

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  expect(screen.getByText(/^No account, no analytics, no uploads\./)).toBeOnTheScreen();
  expect(screen.getByText(/^USDA National Nutrient Database/)).toBeOnTheScreen();
});
