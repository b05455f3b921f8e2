import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, DeviceEventEmitter } from 'react-native';

import { getButton, getCheckbox, getTabs } from './queries';
import { advanceTime, flushUpdates } from './timers';

const RAPID_PRESS_INTERVAL_MS = 50;

let tapPointCount = 0;

/** Each event is at a new point on the screen. */
function createPressEvent() {
  tapPointCount += 1;
  return { nativeEvent: { pageX: 0, pageY: 100 * tapPointCount } };
}

export async function pressElement(element) {
  fireEvent.press(element, createPressEvent());
  await flushUpdates();
}

export function pressButton(name) {
  return pressElement(getButton(name));
}

/** For an action that the screen offers twice, such as in a row and in the snackbar. */
export function pressLastButton(name) {
  return pressElement(screen.getAllByRole('button', { name }).at(-1));
}

export function pressCheckbox(name) {
  return pressElement(getCheckbox(name));
}

export function pressRadio(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function pressTab(name) {
  return pressElement(getTabs({ name })[0]);
}

/** Presses each element in turn, faster than the double-tap interval. */
export async function pressRapidly(elements, { isAtOnePoint = true } = {}) {
  const firstEvent = createPressEvent();
  for (const element of elements) {
    fireEvent.press(element, isAtOnePoint ? firstEvent : createPressEvent());
    await advanceTime(RAPID_PRESS_INTERVAL_MS);
  }
  await flushUpdates();
}

export function doubleTapButton(name) {
  const button = getButton(name);
  return pressRapidly([button, button]);
}

/** Holds the button for `durationMs` after the press has become a long press. */
export async function holdButton(name, durationMs = 0) {
  const button = getButton(name);
  fireEvent(button, 'longPress');
  await advanceTime(durationMs);
  fireEvent(button, 'pressOut');
  await flushUpdates();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

export async function openLink(url) {
  act(() => router.navigate(url));
  await flushUpdates();
}

export async function returnToForeground() {
  const subscriptions = AppState.addEventListener.mock.calls.filter(([eventName]) => eventName === 'change');
  act(() => subscriptions.forEach(([, listener]) => listener('active')));
  await flushUpdates();
}
