import type { Page } from '@playwright/test';
import type { CalendarDate } from '@quadlet/core/dates';
import { getButton } from './device';

export function getCards(page: Page) {
  return page.getByRole('article');
}

export function getCard(page: Page, title: string) {
  return page.getByRole('article', { name: title });
}

export function getPins(page: Page) {
  return page.getByRole('group', { name: 'Map of listings' }).getByRole('button');
}

/** Picks `date` in the filter sheet's field `label`, paging forward from the calendar's month. */
export async function chooseFilterDate(
  page: Page,
  label: 'Available from' | 'To',
  date: CalendarDate,
) {
  const dayName = new Date(date).toLocaleDateString('en-US', {
    dateStyle: 'full',
    timeZone: 'UTC',
  });
  await getButton(page, new RegExp(`^${label}: `)).click();
  const calendar = page.getByRole('dialog', { name: label, exact: true });
  const nextMonthButton = calendar.getByRole('button', { name: 'Next month' });
  const dayButton = calendar.getByRole('button', { name: dayName });
  await nextMonthButton.waitFor();
  while (!(await dayButton.isVisible())) await nextMonthButton.click();
  await dayButton.click();
}
