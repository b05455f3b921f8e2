import { rgb } from 'd3-color';

import { DARK_COLORS, LIGHT_COLORS } from '@/theme/tokens';

import { findInaccessibleControls } from '../support/accessibility';
import { setDefaultDevOptions } from '../support/actions';
import { PHONE, SMALL_PHONE } from '../support/browser';
import { expect, test } from '../support/fixtures';

const OUTPUT_DIRECTORY = 'dist/screenshots';
const ANIMATION_TIMEOUT_MS = 600;
const BACKGROUND_COLORS = {
  dark: rgb(DARK_COLORS.background).formatRgb(),
  light: rgb(LIGHT_COLORS.background).formatRgb(),
};
const DEVICES = { '390': PHONE, '320': SMALL_PHONE, 'large-text': { ...PHONE, devOptions: { textScale: 2 } } };

/**
 * Runs `playScene` on each phone size and with text at 200%. Its `captureScreen` saves the screen in both appearances
 * and audits its controls.
 */
export function defineScene(title, playScene) {
  for (const [deviceName, { viewport, insets, devOptions }] of Object.entries(DEVICES)) {
    test(`${title} @${deviceName}`, async ({ page }) => {
      setDefaultDevOptions(page, devOptions);
      await page.setViewportSize(viewport);
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

      await playScene(page, async (name) => {
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
        for (const colorScheme of ['dark', 'light']) {
          await page.emulateMedia({ colorScheme });
          await expect(page.locator('body')).toHaveCSS('background-color', BACKGROUND_COLORS[colorScheme]);
          await page.screenshot({
            animations: 'disabled',
            path: `${OUTPUT_DIRECTORY}/${deviceName}-${colorScheme}/${name}.png`,
          });
        }
        expect.soft(await findInaccessibleControls(page), name).toEqual([]);
      });
    });
  }
}

export async function scrollDown(page, distance = 5000) {
  const { width, height } = page.viewportSize();
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
}
