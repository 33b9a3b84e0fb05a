import type { FrameLocator, Page } from '@playwright/test';
import { TEST_PASSWORD } from '@quadlet/dev/testing/fixtures/accounts';
import { getButton, getField } from './device';

/** Starts on Welcome. */
export async function submitSignUp(page: Page | FrameLocator, email: string, displayName = 'Ana') {
  await getButton(page, 'Sign Up').click();
  await getField(page, 'College email').fill(email);
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getField(page, 'Display name').fill(displayName);
  await getButton(page, 'Sign Up').click();
}

/** Starts on Welcome. */
export async function submitSignIn(page: Page, email: string, password = TEST_PASSWORD) {
  await getButton(page, 'Sign In').click();
  await getField(page, 'College email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign In').click();
}
