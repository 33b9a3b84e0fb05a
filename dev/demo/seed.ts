import type { LocalServer } from '../local-server';
import type { Mailbox } from '../mailbox/mailbox';

// TODO: seed through the API.
export async function seedDemoCampus(server: LocalServer, mailbox: Mailbox): Promise<void> {
  await Promise.resolve([server, mailbox]);
}
