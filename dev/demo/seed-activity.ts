import { chatEndpoints } from '@quadlet/core/chat/endpoints';
import { safetyEndpoints } from '@quadlet/core/safety/endpoints';
import { savedEndpoints } from '@quadlet/core/saved/endpoints';
import type { LocalServer } from '../local-server';
import { openConversation, sendMessage } from '../testing/fixtures/chat';
import { demoChats, demoReport, favoriteTitles } from './activity';
import type { GetListingId } from './seed-listings';
import type { GetSession } from './seed-students';

export async function seedChats(
  server: LocalServer,
  getSession: GetSession,
  getListingId: GetListingId,
): Promise<void> {
  for (const chat of demoChats) {
    const seeker = getSession(chat.seeker);
    const { id } = await openConversation(seeker, getListingId(chat.listingTitle));
    const history = await seeker.api.request(chatEndpoints.listMessages, {
      params: { id },
      query: {},
    });
    for (const [sender, text] of chat.messages.slice(history.messages.length)) {
      await sendMessage(server, getSession(sender), id, text);
    }
  }
}

export async function seedFavorites(
  getSession: GetSession,
  getListingId: GetListingId,
): Promise<void> {
  const { api } = getSession('seeker');
  for (const title of favoriteTitles) {
    await api.request(savedEndpoints.addFavorite, { body: { listingId: getListingId(title) } });
  }
}

export async function seedReport(
  getSession: GetSession,
  getListingId: GetListingId,
): Promise<void> {
  const { reporter, listingTitle, note } = demoReport;
  await getSession(reporter).api.request(safetyEndpoints.createReport, {
    body: { targetKind: 'listing', targetId: getListingId(listingTitle), reason: 'scam', note },
  });
}
