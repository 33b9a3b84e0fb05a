import { accountEndpoints } from './accounts/endpoints';
import { campusEndpoints } from './campuses/endpoints';
import { chatEndpoints } from './chat/endpoints';
import { listingEndpoints } from './listings/endpoints';
import { notificationEndpoints } from './notifications/endpoints';
import { photoEndpoints } from './photos/endpoints';
import { placeEndpoints } from './places/endpoints';
import { roommateEndpoints } from './roommates/endpoints';
import { safetyEndpoints } from './safety/endpoints';
import { savedEndpoints } from './saved/endpoints';
import { searchEndpoints } from './search/endpoints';
import type { EndpointTable } from './contract/endpoint';

/** The whole JSON API, keyed by operation name. */
export const endpoints = {
  ...accountEndpoints,
  ...campusEndpoints,
  ...chatEndpoints,
  ...listingEndpoints,
  ...notificationEndpoints,
  ...photoEndpoints,
  ...placeEndpoints,
  ...roommateEndpoints,
  ...safetyEndpoints,
  ...savedEndpoints,
  ...searchEndpoints,
} satisfies EndpointTable;
