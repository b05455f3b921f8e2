import { buildDesign, buildZones } from '@/domain/__tests__/fruitFixtures';
import { initializeI18n } from '@/i18n';

import { createKeyValueStorage } from '../../../tests/support/createTestServices';
import { DRAFT_STORAGE_KEY, loadDraftStore } from '../draftRecovery';
import { loadPreferencesStore, PREFERENCES_STORAGE_KEY } from '../preferences';
import { useSnackbarStore } from '../snackbar';

jest.mock('react-native', () => ({ AccessibilityInfo: { announceForAccessibility: jest.fn() } }));

let storage;

beforeAll(() => initializeI18n());

beforeEach(() => {
  storage = createKeyValueStorage();
});

describe('the draft', () => {
  const design = buildDesign('brunch');
  const incompleteZones = buildZones([[null, 40]]);

  async function loadDraftState() {
    return (await loadDraftStore(storage, new Set(['grape']))).getState();
  }

  async function openDesign() {
    const { actions } = await loadDraftState();
    actions.openDraft(design, { isStored: true });
    return actions;
  }

  test('survives a restart, even when it cannot be saved yet', async () => {
    const actions = await openDesign();

    actions.editZones(() => incompleteZones);

    expect(await loadDraftState()).toMatchObject({
      draft: { zones: incompleteZones },
      baseline: design,
      isStored: true,
    });
  });

  test('is not recovered after a discard', async () => {
    const actions = await openDesign();
    actions.editZones(() => incompleteZones);

    actions.discardChanges();

    expect((await loadDraftState()).draft).toBeNull();
  });

  test('is stored once, at the end of a drag', async () => {
    const actions = await openDesign();
    actions.openZonePanel('zone-0');

    actions.setDraggingDivider(true);
    for (const sharePct of [90, 80, 70]) actions.editZones(() => buildZones([['grape', sharePct]]), 'drag');
    actions.setDraggingDivider(false);

    expect(storage.setItem).toHaveBeenCalledTimes(1);
    expect((await loadDraftState()).draft.zones[0].sharePct).toBe(70);
  });

  test.each([
    ['truncated', '{"draft":{"id":'],
    ['invalid', JSON.stringify({ draft: { ...design, guestCount: 0 }, baseline: design, isStored: true })],
  ])('is dropped when its stored value is %s', async (_description, json) => {
    await storage.setItem(DRAFT_STORAGE_KEY, json);

    expect((await loadDraftState()).draft).toBeNull();
  });
});

describe('the preferences', () => {
  async function loadPreferences() {
    return (await loadPreferencesStore(storage)).getState();
  }

  test('survive a restart', async () => {
    (await loadPreferencesStore(storage)).setState({ appearance: 'dark' });

    expect((await loadPreferences()).appearance).toBe('dark');
  });

  test('lose only a corrupt field', async () => {
    await storage.setItem(PREFERENCES_STORAGE_KEY, '{"appearance":"sepia","autoRefreshSeason":true}');

    expect(await loadPreferences()).toMatchObject({ appearance: 'system', autoRefreshSeason: true });
  });

  test('take their defaults when the storage cannot be read', async () => {
    storage.getItem.mockRejectedValue(new Error('Injected fault'));

    expect(await loadPreferences()).toEqual({
      appearance: 'system',
      autoRefreshSeason: false,
      seasonLastRefreshedAt: null,
      seasonRefreshOutcome: null,
    });
  });

  test('are stored by Retry after a failed write', async () => {
    const store = await loadPreferencesStore(storage);
    storage.setItem.mockRejectedValueOnce(new Error('Injected fault'));
    const snackbarState = new Promise((resolve) => useSnackbarStore.subscribe(resolve));
    store.setState({ appearance: 'dark' });

    (await snackbarState).message.action.onPress();

    expect((await loadPreferences()).appearance).toBe('dark');
  });
});
