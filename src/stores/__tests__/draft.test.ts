import { buildDesign } from '@/domain/__tests__/fruitFixtures';
import { addEmptyZone } from '@/domain/zones';

import { createDraftStore, hasUnsavedChanges } from '../draft';

const design = buildDesign('brunch');
let store;
let actions;

beforeEach(() => {
  store = createDraftStore();
  actions = store.getState().actions;
  actions.openDraft(design, { isStored: true });
});

function setGuestCount(guestCount, undoGroup = undefined) {
  actions.editDraft(() => ({ guestCount }), undoGroup);
}

function getGuestCount() {
  return store.getState().draft.guestCount;
}

describe('unsaved changes', () => {
  test('start with an edit', () => {
    setGuestCount(24);

    expect(hasUnsavedChanges(store.getState())).toBe(true);
  });

  test('end when the value is changed back', () => {
    setGuestCount(24);
    setGuestCount(10);

    expect(hasUnsavedChanges(store.getState())).toBe(false);
  });

  test('end with a save', () => {
    setGuestCount(24);

    actions.markSaved(store.getState().draft);

    expect(hasUnsavedChanges(store.getState())).toBe(false);
  });

  test('include an edit made while the save was running', () => {
    setGuestCount(24);
    const savedDesign = store.getState().draft;
    setGuestCount(25);

    actions.markSaved(savedDesign);

    expect(store.getState()).toMatchObject({ draft: { guestCount: 25 }, baseline: { guestCount: 24 } });
  });

  test('do not start when the save of another platter finishes', () => {
    actions.markSaved(buildDesign('picnic'));

    expect(hasUnsavedChanges(store.getState())).toBe(false);
  });
});

describe('undo', () => {
  test.each([
    [undefined, undefined, 11],
    ['stepper', 'stepper', 10],
    ['stepper', 'keypad', 11],
    ['stepper', undefined, 11],
  ])('after edits in the groups %s and %s returns from 12 to %i guests', (firstGroup, secondGroup, expected) => {
    setGuestCount(11, firstGroup);
    setGuestCount(12, secondGroup);

    actions.undoEdit();

    expect(getGuestCount()).toBe(expected);
  });

  test.each([
    ['a save', () => actions.markSaved(store.getState().draft)],
    ['closing the zone panel', () => actions.closeZonePanel()],
    ['the end of a drag', () => actions.setDraggingDivider(false)],
  ])('has a new step after %s', (_description, endGroup) => {
    setGuestCount(11, 'stepper');
    endGroup();
    setGuestCount(12, 'stepper');

    actions.undoEdit();

    expect(getGuestCount()).toBe(11);
  });

  test('has no step for an edit that changes nothing', () => {
    setGuestCount(10);

    expect(store.getState().undoStack).toEqual([]);
  });

  test('goes back at most 100 steps', () => {
    for (let guestCount = 11; guestCount <= 120; guestCount += 1) setGuestCount(guestCount);

    for (let stepCount = 0; stepCount < 110; stepCount += 1) actions.undoEdit();

    expect(getGuestCount()).toBe(20);
  });

  test('does not return to the previous platter', () => {
    setGuestCount(24);
    actions.openDraft(buildDesign('picnic'), { isStored: true });

    actions.undoEdit();

    expect(store.getState().draft.id).toBe('picnic');
  });

  test.each([
    ['zone-0', { selectedZoneId: 'zone-0', isZonePanelOpen: true }],
    ['added', { selectedZoneId: null, isZonePanelOpen: false }],
  ])('of an added zone leaves the selection of %s as %j', (zoneId, expected) => {
    actions.editZones((zones) => addEmptyZone(zones, 'added'));
    actions.openZonePanel(zoneId);

    actions.undoEdit();

    expect(store.getState()).toMatchObject(expected);
  });
});

describe('discard', () => {
  test('returns to the last save', () => {
    actions.openDraft(design, { isStored: false });
    setGuestCount(24);
    actions.markSaved(store.getState().draft);
    setGuestCount(50);

    actions.discardChanges();

    expect(getGuestCount()).toBe(24);
  });

  test('clears the undo steps', () => {
    setGuestCount(24);

    actions.discardChanges();

    expect(store.getState().undoStack).toEqual([]);
  });

  test('closes a draft that was never saved', () => {
    actions.openDraft(design, { isStored: false });
    setGuestCount(24);

    actions.discardChanges();

    expect(store.getState().draft).toBeNull();
  });
});

describe('leaving', () => {
  test('runs at once without unsaved changes', () => {
    const leave = jest.fn();

    actions.requestLeave(leave);

    expect(leave).toHaveBeenCalledTimes(1);
  });

  test.each([
    [[], 0],
    [['discardChanges', 'confirmLeave'], 1],
    [['confirmLeave', 'confirmLeave'], 1],
    [['cancelLeave', 'confirmLeave'], 0],
  ])('with unsaved changes and then %j runs %i times', (actionNames, expectedCallCount) => {
    const leave = jest.fn();
    setGuestCount(24);

    actions.requestLeave(leave);
    actionNames.forEach((actionName) => actions[actionName]());

    expect(leave).toHaveBeenCalledTimes(expectedCallCount);
  });
});

test('an edit after closing the draft is ignored', () => {
  actions.closeDraft();

  setGuestCount(24);

  expect(store.getState().draft).toBeNull();
});
