import type { FrameLocator, Page } from '@playwright/test';
import type { DeviceCommand, DeviceSettings } from '@quadlet/dev/web/device-state';

function sendCommand(page: Page, command: DeviceCommand) {
  // Unlike `postMessage`, this delivers the command before it resolves.
  return page.evaluate((data) => dispatchEvent(new MessageEvent('message', { data })), command);
}

/** Hands `url` to the running app, as a phone does when a link is tapped. */
export function openLink(page: Page, url: string) {
  return sendCommand(page, { type: 'open-url', url });
}

export function updateDeviceSettings(page: Page, settings: Partial<DeviceSettings>) {
  return sendCommand(page, { type: 'update-settings', settings });
}

export function getButton(page: Page | FrameLocator, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens that are not on top stay mounted, so their text is left out. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export function getNotification(page: Page) {
  return page.getByRole('button', { name: /^Notification:/ });
}

export function openTab(page: Page, name: 'Browse' | 'Map' | 'Saved' | 'Chats' | 'Profile') {
  return page.getByRole('tab', { name }).click();
}

export function goBack(page: Page) {
  return page
    .getByRole('button', { name: /back$/i })
    .or(page.getByRole('link', { name: /back$/i }))
    .click();
}

export function getField(page: Page | FrameLocator, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name });
}

/** Returns every key and value in the device's storage, as one string to search. */
export function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(() => Object.entries(localStorage).join());
}
