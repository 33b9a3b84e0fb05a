export const APP_NAME = 'Quadlet';
export const APP_URL_PREFIX = 'quadlet://';

/** Links that open the app share this path prefix, which keeps them apart from the API's paths. */
export const APP_LINK_PATH = '/open/';

const linkScreens = [
  'verify',
  'listing',
  'conversation',
  'saved-search',
  'confirm-listing',
] as const;

/** A screen that a mailed link, a shared link or a notification opens. */
export interface AppLink {
  screen: (typeof linkScreens)[number];
  id: string;
}

/** The https form: opens the app where it is installed, and the server's page elsewhere. */
export function buildWebLink(publicUrl: string, link: AppLink): string {
  return `${publicUrl}${APP_LINK_PATH}${link.screen}/${link.id}`;
}

/** The custom-scheme form, for an "Open the app" button on the server's pages. */
export function buildSchemeLink(link: AppLink): string {
  return `${APP_URL_PREFIX}open/${link.screen}/${link.id}`;
}

/** Parses either form. Uses a pattern because React Native's `URL` misreads custom schemes. */
export function parseAppLink(url: string): AppLink | null {
  const [, screenName, id] = /\/open\/([a-z-]+)\/([\w-]+)/.exec(url) ?? [];
  const screen = linkScreens.find((candidate) => candidate === screenName);
  return screen && id ? { screen, id } : null;
}
