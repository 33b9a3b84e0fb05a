import type { Page } from '@playwright/test';
import { buildSchemeLink } from '@quadlet/core/links';
import { getButton } from './device';

/** Device options that launch the app in a conversation. */
export function launchInConversation(id: string) {
  return { launchUrl: buildSchemeLink({ screen: 'conversation', id }) };
}

export function getMessageInput(page: Page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export function getMessageList(page: Page) {
  return page.getByRole('log', { name: 'Conversation' });
}

export async function typeAndSend(page: Page, text: string) {
  await getMessageInput(page).fill(text);
  await getButton(page, 'Send').click();
}
