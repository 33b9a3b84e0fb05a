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

/** Picks `date` on the calendar of the filter sheet's field `label`. */
export async function chooseFilterDate(
  page: Page,
  label: 'Available from' | 'To',
  date: CalendarDate,
) {
  const day = new Date(date);
  const monthName = day.toLocaleString('en-US', { month: 'long', timeZone: 'UTC' });
  await getButton(page, new RegExp(`^${label}: `)).click();
  const calendar = page.getByRole('dialog', { name: label, exact: true });
  const yearOption = calendar.getByTestId('year-selector').getByText(date.slice(0, 4));
  await calendar.getByTestId('btn-year').click();
  await calendar.getByTestId('year-selector').waitFor();
  if (!(await yearOption.isVisible())) await calendar.getByRole('button', { name: 'Next' }).click();
  await yearOption.click();
  await calendar.getByTestId('btn-month').click();
  await calendar.getByTestId('month-selector').getByText(monthName).click();
  await calendar.getByRole('button', { name: String(day.getUTCDate()), exact: true }).click();
}
