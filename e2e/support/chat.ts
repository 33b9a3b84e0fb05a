import type { Page } from '@playwright/test';
import { buildSchemeLink } from '@quadlet/core/links';
import { getButton, getField } from './device';

/** Device options that launch the app in a conversation. */
export function getChatLaunchOptions(id: string) {
  return { launchUrl: buildSchemeLink({ screen: 'conversation', id }) };
}

export function getMessageInput(page: Page) {
  return getField(page, 'Message');
}

export function getMessageList(page: Page) {
  return page.getByRole('log', { name: 'Conversation' });
}

export async function submitMessage(page: Page, text: string) {
  await getMessageInput(page).fill(text);
  await getButton(page, 'Send').click();
}
