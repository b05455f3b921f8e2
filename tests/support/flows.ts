import { enterText, pressButton, pressRadio, pressTab } from './actions';

/** Types into the stepper whose value button has the name `valueLabel`, such as "Guests: 10". */
export async function typeStepperValue(valueLabel, text) {
  await pressButton(valueLabel);
  await enterText(/^From \d+ to /, text);
  await pressButton('Done');
}

export async function typeZoneShare(fruitName, text) {
  await pressButton(fruitName);
  await typeStepperValue(/^Zone share: \d+%$/, text);
  await pressButton('Done');
}

export async function openFruitPicker(fruitName) {
  await pressButton(fruitName);
  await pressButton('Change fruit');
}

/** Chooses a month or a portion level for the open platter. */
export async function chooseEventOption(name) {
  await pressButton(/^Month and portion: /);
  await pressRadio(name);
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

export async function openList() {
  await pressTab('Shopping');
  await pressButton('Weekend shop');
}

export async function addTextItem(name) {
  await pressButton('Add an item');
  await submitName(name, 'Add');
}

export async function openYourData() {
  await pressTab('Settings');
  await pressButton('Your data');
}

/** Picks a file with the content `text` on the "Your data" screen. */
export async function pickBackupFile(services, text) {
  services.pickFile.mockResolvedValueOnce({ sizeBytes: Buffer.byteLength(text), readText: async () => text });
  await pressButton('Restore from a backup');
}

/** Returns the content of the file that the "Your data" screen shares. */
export async function exportBackup(services) {
  await pressButton('Export a backup');
  return services.sharing.shareFile.mock.lastCall[0].content;
}

export async function restoreBackup(services, text) {
  await pickBackupFile(services, text);
  await pressButton('Restore');
}

export async function eraseAllData() {
  await pressButton('Erase all data');
  await pressButton('Erase everything');
}

export async function removeListPlatter(platterName) {
  await chooseMenuItem('Weekend shop', 'Platters on this list');
  await pressButton(`Remove ${platterName}`);
  await pressButton('Remove');
  await pressButton('Close');
}
