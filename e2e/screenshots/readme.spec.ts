import type { Locator } from '@playwright/test';
import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { lightColors } from '@quadlet/core/palette';
import { DEMO_PASSWORD, DEMO_STUDENT_EMAILS } from '@quadlet/dev/demo/accounts';
import { seedDemoCampus } from '@quadlet/dev/demo/seed';
import path from 'node:path';
import sharp from 'sharp';
import { getMessageList } from '../support/chat';
import { getButton, goBack, openTab, updateDeviceSettings } from '../support/device';
import { getCards, getPins } from '../support/search';
import { expect, test } from '../support/test';

const OUTPUT_PATH = path.join(import.meta.dirname, '../../docs/screenshots.webp');
const GAP_PIXELS = 32;

async function writeStrip(screenshots: Buffer[]) {
  const background = lightColors.border;
  const join = { across: screenshots.length, shim: GAP_PIXELS, background };
  await sharp(screenshots, { join })
    .extend({
      top: GAP_PIXELS,
      right: GAP_PIXELS,
      bottom: GAP_PIXELS,
      left: GAP_PIXELS,
      background,
    })
    .webp({ quality: 85 })
    .toFile(OUTPUT_PATH);
}

test("captures the README's screenshots from the demo campus", async ({ server, openDevice }) => {
  await seedDemoCampus(server, server.mailbox);
  const body = { email: DEMO_STUDENT_EMAILS[0], password: DEMO_PASSWORD };
  const { token } = await server.createClient().request(accountEndpoints.signIn, { body });
  const page = await openDevice(
    { token, api: server.createClient(token) },
    { deviceScaleFactor: 2 },
  );
  await updateDeviceSettings(page, { notifications: 'denied' });
  const screenshots: Buffer[] = [];

  async function captureScreen(landmark: Locator) {
    await expect(landmark.first()).toBeVisible();
    // Pictures and secondary queries load after the landmark.
    await page.waitForTimeout(1500);
    screenshots.push(await page.screenshot({ style: '* { outline: none !important }' }));
  }

  await captureScreen(getCards(page));
  await getButton(page, /^Filters/).click();
  await page.getByRole('radio', { name: /^Summer/ }).click();
  await captureScreen(getButton(page, /^Show \d+/));
  await getButton(page, /^Show \d+/).click();
  await openTab(page, 'Map');
  await getPins(page).filter({ hasText: '$' }).first().click();
  await captureScreen(getPins(page));
  await openTab(page, 'Saved');
  await getCards(page).first().click();
  await captureScreen(getButton(page, 'Message'));
  await goBack(page);
  await openTab(page, 'Chats');
  await getButton(page, /^Priya/).click();
  await captureScreen(getMessageList(page));

  await writeStrip(screenshots);
});
