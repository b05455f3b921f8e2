import { screen, within } from '@testing-library/react-native';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

export function getCheckbox(name) {
  return screen.getByRole('checkbox', { name });
}

/** The visible texts inside `element`, in reading order. */
export function getTexts(element) {
  return within(element)
    .queryAllByText(/./)
    .map((text) => text.children.join(''));
}

function getFirstText(element) {
  return getTexts(element)[0];
}

export function getTabs(options = {}) {
  return within(screen.getByTestId('tab-bar')).getAllByRole(/tab|button/, options);
}

export function getSelectedTabName() {
  return getFirstText(getTabs({ selected: true })[0]);
}

export function getPlatterNames() {
  return screen.queryAllByLabelText(/ · \d+ zones? · /).map(getFirstText);
}

/** The names on the catalog's rendered cards. */
export function getFruitNames() {
  return screen.queryAllByLabelText(/ · Pairs with /).map((card) => card.props.accessibilityLabel.split(' · ')[0]);
}

/** What a screen reader says for each zone row, such as "Kiwi · 40% · 658 g · In season". */
export function getZoneLabels() {
  return screen.queryAllByLabelText(/ · \d+%( · |$)/).map((row) => row.props.accessibilityLabel);
}

/** Each zone's fruit and share, such as "Kiwi 40%". */
export function getZoneShares() {
  return getZoneLabels().map((label) => label.split(' · ').slice(0, 2).join(' '));
}

export function getItemNames() {
  return screen.queryAllByTestId('shopping-item').map(getFirstText);
}

export function getItemTexts(name) {
  const itemTexts = screen.getAllByTestId('shopping-item').map(getTexts);
  const texts = itemTexts.find(([itemName]) => itemName === name);
  if (!texts) throw new Error(`No shopping item has the name: ${name}`);
  return texts;
}

/** The texts of the smallest group that holds `text` and at least `textCount` texts, such as a figure and its label. */
export function getTextGroup(text, textCount = 2) {
  let group = screen.getByText(text);
  while (getTexts(group).length < textCount) group = group.parent;
  return getTexts(group);
}
