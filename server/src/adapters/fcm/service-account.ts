import { createPrivateKey } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { ConfigError } from '../../config';

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key_id: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
});
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

export async function readServiceAccount(filePath: string): Promise<ServiceAccount> {
  try {
    return serviceAccountSchema.parse(JSON.parse(await readFile(filePath, 'utf8')));
  } catch (error) {
    throw new ConfigError(
      `Invalid settings: FCM_SERVICE_ACCOUNT_FILE (${filePath}) must be a readable service account key in JSON`,
      { cause: error },
    );
  }
}
