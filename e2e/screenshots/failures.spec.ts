import { defineScene } from './defineScene';
import { getControl, openApp, pressControl, submitSheetField } from '../support/actions';

defineScene('failures', async (page, captureScreen) => {
  await openApp(page, { sample: 'everyday', fault: 'write' });
  await pressControl(page, /^Sunday brunch/);
  await pressControl(page, 'Save');
  await captureScreen('failure-save');
  await pressControl(page, 'Dismiss');
  await pressControl(page, /^Add to shopping list/);
  await pressControl(page, 'New list');
  await submitSheetField(page, 'Saturday market', 'Create list');
  await captureScreen('failure-create-list');

  for (const fault of ['open', 'newerDatabase', 'read', 'crash']) {
    await openApp(page, { fault });
    await getControl(page, 'Retry').waitFor();
    await captureScreen(`failure-${fault}`);
  }

  await openApp(page, { fault: 'stalledRead' }, '/shopping');
  await getControl(page, 'Loading', 'progressbar').waitFor();
  await captureScreen('failure-loading');
});

defineScene('broken links', async (page, captureScreen) => {
  const pathnamesBySubject = {
    platter: '/platter/unknown',
    list: '/shopping/unknown',
    fruit: '/fruit/unknown',
    page: '/unknown',
  };
  for (const [subject, pathname] of Object.entries(pathnamesBySubject)) {
    await openApp(page, {}, pathname);
    await getControl(page, 'Go to My Platters').waitFor();
    await captureScreen(`failure-${subject}-not-found`);
  }
});
