import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getButton } from './queries';
import { flushUpdates } from './timers';

const TALL_VIEWPORT = { x: 0, y: 0, width: 390, height: 100_000 };
const ROW_HEIGHT = 120;

/** So far from the ring that the angle of a point does not depend on the ring's size and position. */
const DRAG_RADIUS = 1_000_000;

/** Gives the virtualized list around `element` a viewport that fits every row, and waits until all are rendered. */
export async function revealAllRows(element, getRows) {
  const scrollView = findScrollView(element);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: TALL_VIEWPORT } });
  let rowCount;
  do {
    rowCount = getRows().length;
    fireEvent(scrollView, 'contentSizeChange', TALL_VIEWPORT.width, rowCount * ROW_HEIGHT);
    await flushUpdates();
  } while (getRows().length > rowCount);
}

function findScrollView(element) {
  return element.type === 'RCTScrollView' ? element : findScrollView(element.parent);
}

/** Drags a divider of the selected zone through `positionsPct`, each measured clockwise from the top of the ring. */
export async function dragDivider(edge, positionsPct) {
  const moveEvents = positionsPct.map((positionPct) => {
    const angle = (2 * Math.PI * positionPct) / 100;
    return { state: State.ACTIVE, absoluteX: DRAG_RADIUS * Math.sin(angle), absoluteY: -DRAG_RADIUS * Math.cos(angle) };
  });
  const events = [{ state: State.BEGAN }, { state: State.ACTIVE }, ...moveEvents, { state: State.END }];
  await act(async () => fireGestureHandler(getByGestureTestId(`${edge}-divider`), events));
  await flushUpdates();
}

export async function swipePlatterCard(name) {
  fireEvent(getButton(name), 'swipeableOpenStartDrag');
  await flushUpdates();
}

export async function performAccessibilityAction(element, label) {
  const { name: actionName } = element.props.accessibilityActions.find((action) => action.label === label);
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}

export function getCapturedView() {
  return screen.getByTestId('captured-view', { includeHiddenElements: true });
}

export function getCapturedImages() {
  return getCapturedView().findAllByType(Image);
}

export async function loadImages(images = getCapturedImages()) {
  images.forEach((image) => fireEvent(image, 'display'));
  await flushUpdates();
}

/** Touches `element`, then lets the scroll view take the touch over. */
export async function startScrollOn(element) {
  const touchEvent = { persist() {}, currentTarget: { measure() {} }, nativeEvent: { timestamp: Date.now() } };
  fireEvent(element, 'responderGrant', touchEvent);
  fireEvent(element, 'responderTerminate', touchEvent);
  await flushUpdates();
}
