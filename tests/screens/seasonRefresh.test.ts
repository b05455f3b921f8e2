import { screen } from '@testing-library/react-native';

import { openLink, pressButton, pressCheckbox, pressElement, pressTab } from '../support/actions';
import { createRecordingSeasonSource } from '../support/createTestServices';
import { buildPlatter } from '../support/fixtures';
import { launchApp } from '../support/launchApp';
import { getButton, getPlatterNames, getTexts, queryButton } from '../support/queries';
import { WRITE_STATEMENTS } from '../support/sqlFaults';
import { advanceTime } from '../support/timers';

const FIG_PLATTER = buildPlatter({ sharesByFruitId: { fig: 50, cherry: 50 } });
const FAILURE_STATUS_LINES = ['Using built-in season data', 'Never refreshed', 'The last try didn’t go through'];

function launchSettings(services) {
  return launchApp({ platters: [FIG_PLATTER], services, url: '/settings' });
}

function refreshSeasons() {
  return pressButton('Refresh season data');
}

/** Intl separates the time from "PM" with a narrow no-break space in some Node versions. */
function getStatusLines() {
  const [, ...statusLines] = getTexts(getButton('Refresh season data'));
  return statusLines.map((line) => line.replace(/\s/g, ' '));
}

async function openFigPlatter() {
  await pressTab('My Platters');
  await pressButton('Garden party');
}

describe('a successful refresh, which puts figs in season,', () => {
  let app;

  beforeEach(async () => {
    app = await launchSettings();
    await refreshSeasons();
  });

  test('shows its time', () => {
    expect(getStatusLines()).toEqual(['Using refreshed season data', 'Last refreshed Nov 14, 2026, 12:00 PM']);
  });

  test('changes the season filter', async () => {
    await pressTab('Fruits');

    await pressCheckbox('In season now');

    expect(screen.getByText(/^25 fruits/)).toBeOnTheScreen();
  });

  test('changes the swap suggestions', async () => {
    await openLink('/fruit/plum');
    await pressButton('Start a platter with this fruit');

    await pressButton('Swap Plums');

    expect(getButton('Figs')).toBeOnTheScreen();
  });

  test('survives a restart', async () => {
    await app.restartApp();

    await openLink('/fruit/fig');

    expect(screen.getByText('In season')).toBeOnTheScreen();
  });

  test('is dated in the status of a later failure', async () => {
    app.services.seasonSource.fetch.mockRejectedValue(new Error('Network Error'));

    await refreshSeasons();

    expect(getStatusLines().slice(0, 2)).toEqual([
      'Using built-in season data',
      'With updates from Nov 14, 2026, 12:00 PM',
    ]);
  });

  test('still applies after a later failure', async () => {
    app.services.seasonSource.fetch.mockRejectedValue(new Error('Network Error'));

    await refreshSeasons();
    await openLink('/fruit/fig');

    expect(screen.getByText('In season')).toBeOnTheScreen();
  });

  test('is cleared by an empty list', async () => {
    app.services.seasonSource.fetch.mockResolvedValue([]);

    await refreshSeasons();
    await openLink('/fruit/fig');

    expect(screen.getByText('Back in June')).toBeOnTheScreen();
  });
});

test('a response clears the badge in the open Studio at once', async () => {
  const { services } = await launchSettings();
  const payload = [{ fruitId: 'fig', seasonMonths: [11], fetchedAt: '2026-11-01T08:00:00Z' }];
  services.seasonSource.fetch.mockReturnValue(new Promise((resolve) => setTimeout(() => resolve(payload), 5000)));
  await refreshSeasons();
  await openFigPlatter();
  expect(getButton('Swap Figs')).toBeOnTheScreen();

  await advanceTime(5000);

  expect(queryButton('Swap Figs')).not.toBeOnTheScreen();
});

describe('a failed refresh', () => {
  describe.each(['error', 'malformed', 'timeout'])('in the scenario "%s"', (scenario) => {
    let services;

    beforeEach(async () => {
      ({ services } = await launchSettings({ seasonSource: createRecordingSeasonSource(scenario) }));
      await refreshSeasons();
      await advanceTime(10_000);
    });

    test('reports built-in data', () => {
      expect(getStatusLines()).toEqual(FAILURE_STATUS_LINES);
    });

    test('is not retried', () => {
      expect(services.seasonSource.fetch).toHaveBeenCalledTimes(1);
    });
  });

  test('ignores the valid entries of a malformed payload too', async () => {
    const { services } = await launchSettings();
    services.seasonSource.fetch.mockResolvedValue([
      { fruitId: 'fig', seasonMonths: [11], fetchedAt: '2026-11-01T08:00:00Z' },
      { fruitId: 'cherry', seasonMonths: [13], fetchedAt: '2026-11-01T08:00:00Z' },
    ]);

    await refreshSeasons();
    await openLink('/fruit/fig');

    expect(screen.getByText('Back in June')).toBeOnTheScreen();
  });

  test('reports built-in data when the overrides cannot be stored', async () => {
    const { database } = await launchSettings();
    database.failStatements(WRITE_STATEMENTS);

    await refreshSeasons();

    expect(getStatusLines()).toEqual(FAILURE_STATUS_LINES);
  });

  test('without a server address, says that there are no online updates', async () => {
    await launchSettings({ seasonSource: null });

    await refreshSeasons();

    expect(getStatusLines()).toEqual([
      'Using built-in season data',
      'Never refreshed',
      'This version has no online updates',
    ]);
  });
});

describe('while a refresh runs', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await launchSettings({ seasonSource: createRecordingSeasonSource('timeout') }));
    await refreshSeasons();
  });

  test('the button is busy', () => {
    expect(getButton('Refresh season data')).toBeBusy();
  });

  test('a second tap sends nothing', async () => {
    await refreshSeasons();

    expect(services.seasonSource.fetch).toHaveBeenCalledTimes(1);
  });

  test('the Studio saves', async () => {
    await openFigPlatter();

    await pressButton('Save');

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('its timeout changes nothing in the Studio', async () => {
    await openFigPlatter();
    const textsBeforeTimeout = getTexts(screen.root);

    await advanceTime(10_000);

    expect(getTexts(screen.root)).toEqual(textsBeforeTimeout);
  });
});

describe('at launch', () => {
  test('no request is sent by default', async () => {
    const { services } = await launchApp();

    await advanceTime(60_000);

    expect(services.seasonSource.fetch).not.toHaveBeenCalled();
  });

  describe('with "Refresh on launch" on', () => {
    let app;

    beforeEach(async () => {
      app = await launchSettings({ seasonSource: createRecordingSeasonSource('timeout') });
      await pressElement(screen.getByRole('switch', { name: 'Refresh on launch' }));
      await app.restartApp();
    });

    test('one request is sent', () => {
      expect(app.services.seasonSource.fetch).toHaveBeenCalledTimes(1);
    });

    test('the first screen does not wait for the response', () => {
      expect(getPlatterNames()).toEqual(['Garden party']);
    });
  });
});
