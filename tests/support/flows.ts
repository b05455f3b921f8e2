import { enterText, pressButton, pressTab } from './actions';

/** Types into the stepper whose value button has the name `valueLabel`, such as "Guests: 10". */
export async function typeStepperValue(valueLabel, text) {
  await pressButton(valueLabel);
  await enterText(/^From \d+ to /, text);
  await pressButton('Done');
}

export async function submitName(name, submitLabel = 'Done') {
  await enterText('Name', name);
  await pressButton(submitLabel);
}

export async function renamePlatter(name) {
  await pressButton(/^Rename /);
  await submitName(name);
}

/** Chooses from the menu of the platter or list with the name `ownerName`. */
export async function chooseMenuItem(ownerName, itemTitle) {
  await pressButton(`More for ${ownerName}`);
  await pressButton(itemTitle);
}

export async function deletePlatter(name) {
  await chooseMenuItem(name, 'Delete');
  await pressButton('Delete');
}

export async function openList(name = 'Weekend shop') {
  await pressTab('Shopping');
  await pressButton(name);
}

export async function addTextItem(name) {
  await pressButton('Add an item');
  await submitName(name, 'Add');
}
