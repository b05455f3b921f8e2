import { readFileSync } from 'node:fs';

import { defineScene } from './defineScene';
import { downloadWith, openApp, openTab, pickBackupFile, pressControl } from '../support/actions';
import { buildBackupText } from '../support/generatedData';

defineScene('settings', async (page, captureScreen) => {
  await openApp(page, { sample: 'everyday', seasonSource: 'valid' });
  await openTab(page, 'Settings');
  await captureScreen('settings');
  await pressControl(page, /^Refresh season data/);
  await pressControl(page, /^Region/);
  await captureScreen('settings-region');
  await openApp(page, { seasonSource: 'error' }, '/settings');
  await pressControl(page, /^Refresh season data/);
  await pressControl(page, 'Refresh on launch', 'switch');
  await captureScreen('settings-refresh-failed');
  await pressControl(page, /^Appearance/);
  await captureScreen('settings-appearance');
  await pressControl(page, 'Close');
  await pressControl(page, /^About/);
  await captureScreen('settings-about');
  await openApp(page, { seasonSource: 'timeout' }, '/settings');
  await pressControl(page, /^Refresh season data/);
  await captureScreen('settings-refreshing');
});

defineScene('your data', async (page, captureScreen) => {
  await openApp(page, { sample: 'everyday' }, '/your-data');
  const backupText = readFileSync(await (await downloadWith(page, /^Export a backup/)).path(), 'utf8');
  await captureScreen('data');
  await pickBackupFile(page, backupText);
  await captureScreen('data-restore');
  await pressControl(page, 'Cancel');
  await pickBackupFile(page, backupText.replace('"guestCount":180', '"guestCount":0'));
  await captureScreen('data-restore-invalid');
  await pressControl(page, 'Close');
  await pressControl(page, /^Erase all data/);
  await captureScreen('data-erase');
  await pressControl(page, 'Erase everything');
  await captureScreen('data-erased');
  await openApp(page, {}, '/your-data');
  await pickBackupFile(page, backupText);
  await pressControl(page, 'Restore');
  await captureScreen('data-restored');
  await pickBackupFile(page, buildBackupText(10_000));
  await pressControl(page, 'Restore');
  await captureScreen('data-restoring');
});

defineScene('running erase', async (page, captureScreen) => {
  await openApp(page, { sample: 'everyday', fault: 'stalledWrite' }, '/your-data');
  await pressControl(page, /^Erase all data/);
  await pressControl(page, 'Erase everything');
  await captureScreen('data-erasing');
});
