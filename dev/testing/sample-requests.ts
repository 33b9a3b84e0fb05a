import type { Endpoint, EndpointInput } from '@quadlet/core/contract/endpoint';
import { endpoints } from '@quadlet/core/endpoints';
import { randomUUID } from 'node:crypto';
import { type FixtureServer, TEST_PASSWORD } from './fixtures/accounts';
import { createConversation, sendMessage } from './fixtures/chat';
import { saveSearch } from './fixtures/search';

export interface ResourceIds {
  userId: string;
  listingId: string;
  conversationId: string;
  savedSearchId: string;
  universityId: string;
}

/** Creates one resource of each kind, all belonging to `poster`. */
export async function createSampleResources(server: FixtureServer) {
  const { poster, seeker, listing, conversationId } = await createConversation(server);
  await sendMessage(server, seeker, conversationId, 'Is it free?');
  const savedSearch = await saveSearch(poster, { maxPrice: 900 });
  const ids: ResourceIds = {
    userId: poster.id,
    listingId: listing.id,
    conversationId,
    savedSearchId: savedSearch.id,
    universityId: poster.campus.id,
  };
  return { poster, seeker, ids };
}

type Endpoints = typeof endpoints;
export type OperationName = keyof Endpoints;
// `Object.keys` widens its result to `string[]`.
export const operationNames = Object.keys(endpoints) as OperationName[];

type SampleRequests = { [Name in OperationName]: EndpointInput<Endpoints[Name]> };

/** A valid input for every endpoint. The type makes a new endpoint add its own. */
export function buildSampleRequests(ids: ResourceIds): SampleRequests {
  const { listingId } = ids;
  const credentials = { email: 'sample@nyu.edu', password: TEST_PASSWORD };
  const listing = { params: { id: listingId } };
  const conversation = { params: { id: ids.conversationId } };
  const user = { params: { id: ids.userId } };
  const filter = { q: 'sunny', maxPrice: 1200, from: '2027-06-01', to: '2027-08-15' };

  return {
    signUp: { body: { ...credentials, displayName: 'Ana' } },
    resendVerificationMail: {},
    correctEmail: { body: credentials },
    verifyEmail: { body: { token: 'mailed-token' } },
    signIn: { body: credentials },
    signOut: {},
    requestResetCode: { body: credentials },
    resetPassword: {
      body: { email: credentials.email, code: '12345678', newPassword: TEST_PASSWORD },
    },
    changePassword: {
      body: { password: TEST_PASSWORD, newPassword: 'another-horse-battery' },
    },
    getProfile: {},
    changeName: { body: { displayName: 'Ana B' } },
    createDataExportLink: {},
    deleteAccount: { body: credentials },

    getCampusOptions: {},
    confirmCampus: { body: { universityId: ids.universityId } },
    createCampus: { body: { name: 'Hill College', point: { lat: 43, lon: -89 } } },
    leaveCampus: {},
    reportCampus: { body: { reason: 'wrong_name', note: 'It was renamed' } },
    geocode: { query: { q: '12 State St, Madison WI' } },

    getListing: listing,
    createListing: { ...listing, body: { title: 'Bright studio' } },
    updateListing: { ...listing, body: { priceMonthly: 850 } },
    deleteListing: listing,
    copyListing: { ...listing, body: { draftId: randomUUID() } },
    confirmListing: listing,
    listOwnListings: { query: {} },
    getOwnListing: listing,
    createUploadUrl: { params: { id: listingId, photoId: randomUUID() } },

    searchListings: { query: filter },
    getSearchMap: { query: filter },
    getSearchSummary: { query: filter },
    getFilterToDrop: { query: filter },
    listSubletPairs: { query: filter },
    getComparablePrices: { query: { space: 'whole_place', bedrooms: 2 } },
    listSavedSearches: {},
    saveSearch: { body: { filter } },
    deleteSavedSearch: { params: { id: ids.savedSearchId } },
    listFavorites: { query: {} },
    addFavorite: { body: { listingId } },
    removeFavorite: { params: { listingId } },

    openConversation: { body: { listingId } },
    listConversations: { query: { listingId } },
    getUnreadCount: {},
    listEnquiredListings: {},
    getConversation: conversation,
    updateConversation: { ...conversation, body: { isMuted: true } },
    listMessages: { ...conversation, query: {} },
    listWaitingEnquiries: listing,
    sendClosingMessage: {
      ...listing,
      body: { text: 'It is taken', conversationIds: [ids.conversationId] },
    },

    registerDeviceToken: { body: { token: 'device-token' } },
    unregisterDeviceToken: {},
    getNotificationSettings: {},
    updateNotificationSettings: { body: { pushEnabled: false } },

    listBlockedUsers: {},
    blockUser: user,
    unblockUser: user,
    createReport: { body: { targetKind: 'listing', targetId: listingId, reason: 'scam' } },

    getOwnRoommateProfile: {},
    saveRoommateProfile: {
      body: { bio: 'Hi', year: null, answers: { sleep: 'early' }, dealBreakers: [] },
    },
    deleteRoommateProfile: {},
    getRoommateProfile: user,
  };
}

export interface RawRequest {
  token?: string;
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** Unlike the app's client, sends any input and returns any status. */
export async function sendRawRequest(
  serverUrl: string,
  endpoint: Endpoint,
  { token, params, query = {}, body }: RawRequest,
) {
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params?.[name] ?? ''),
  );
  const queryString = new URLSearchParams(Object.entries(query)).toString();
  const response = await fetch(`${serverUrl}${path}?${queryString}`, {
    method: endpoint.method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  return { status: response.status, text: await response.text() };
}
