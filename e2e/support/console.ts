import type { Page } from '@playwright/test';
import { getButton } from './device';

/** Opens `url` in the operator console, by way of its sign-in page. */
export async function openConsole(
  page: Page,
  url: string,
  { email, password }: { email: string; password: string },
) {
  await page.goto(url);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await getButton(page, 'Sign in').click();
  await page.getByRole('navigation', { name: 'Console' }).waitFor();
}
