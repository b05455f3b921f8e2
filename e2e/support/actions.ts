import { setTimeout } from 'node:timers/promises';

import { DOUBLE_TAP_INTERVAL_MS } from '@/stores/doubleTaps';

/** Tests start the app's clock on this date, so that seasons do not depend on the day of the run. */
const TODAY = '2027-05-14';

const defaultOptionsByPage = new WeakMap();

/** Adds `devOptions` to each later `openApp` call on `page`. */
export function setDefaultDevOptions(page, devOptions) {
  defaultOptionsByPage.set(page, devOptions);
}

export async function openApp(page, devOptions = {}, pathname = '/') {
  await page.goto(
    `${pathname}?${new URLSearchParams({ today: TODAY, ...defaultOptionsByPage.get(page), ...devOptions })}`,
  );
}

/** A string matches the whole accessible name. */
export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).first();
}

export async function pressControl(page, name, role = 'button') {
  // The app ignores a tap on another control at the same point right after the previous tap.
  await setTimeout(DOUBLE_TAP_INTERVAL_MS);
  await getControl(page, name, role).click();
}

export async function openTab(page, name) {
  await pressControl(page, name, 'tab');
}

export async function submitSheetField(page, text, buttonName = 'Done') {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox').fill(text);
  await pressControl(sheet, buttonName);
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const TOUCH_MOVES_PER_SEGMENT = 12;
const TOUCH_HOLD_MS = 150;

/** Moves one finger in straight lines through `points`. */
export async function dragThrough(page, points) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await sendTouch('touchStart', [points[0]]);
  await page.waitForTimeout(TOUCH_HOLD_MS);
  for (let index = 1; index < points.length; index += 1) {
    const [from, to] = [points[index - 1], points[index]];
    for (let moveCount = 1; moveCount <= TOUCH_MOVES_PER_SEGMENT; moveCount += 1) {
      const fraction = moveCount / TOUCH_MOVES_PER_SEGMENT;
      await sendTouch('touchMove', [
        { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction },
      ]);
    }
  }
  await page.waitForTimeout(TOUCH_HOLD_MS);
  await sendTouch('touchEnd', []);
}

/** Returns a function from a percentage of a full turn to that point on the rim of the Studio's ring. */
export async function measureRing(page) {
  const ring = page.getByRole('img', { name: /^Platter with/ });
  const center = await getCenter(ring);
  const plateRadius = (await ring.boundingBox()).width / 2 - 12;
  return (turnPct, radiusFraction = 0.945) => ({
    x: center.x + radiusFraction * plateRadius * Math.sin((turnPct / 50) * Math.PI),
    y: center.y - radiusFraction * plateRadius * Math.cos((turnPct / 50) * Math.PI),
  });
}

export async function swipeLeft(page, locator) {
  await locator.hover();
  const { x, y } = await getCenter(locator);
  await dragThrough(page, [
    { x: x + 60, y },
    { x: x - 120, y },
  ]);
}

export async function downloadWith(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    pressControl(page, buttonName),
  ]);
  return download;
}

export async function pickBackupFile(page, text) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, /^Restore from a backup/),
  ]);
  await fileChooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

/** Starts and ends on the "Your data" screen. */
export async function eraseAllData(page) {
  await pressControl(page, /^Erase all data/);
  await pressControl(page, 'Erase everything');
  await page.getByText('All data was erased').waitFor({ timeout: 120_000 });
  await openTab(page, 'Settings');
  await pressControl(page, /^Your data/);
}
