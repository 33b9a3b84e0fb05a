import { z } from 'zod';

export const HOST_SETTINGS_PATH = '/host-settings.json';

/** Fetched at start, so that one build of the browser host serves any server. */
export const hostSettingsSchema = z.object({
  serverUrl: z.string(),
  mailboxUrl: z.string(),
  mapTilesUrl: z.string().nullable(),
});
export type HostSettings = z.infer<typeof hostSettingsSchema>;
