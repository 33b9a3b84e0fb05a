import type { PushSender } from '@quadlet/server/ports';
import { fastify } from 'fastify';
import { registerMailboxPage } from './mailbox-page';
import { registerPushRelay } from './push-relay';
import { startSmtpInbox, type SmtpInbox } from './smtp-inbox';

export interface Mailbox extends SmtpInbox {
  /** Serves the page and the push relay. */
  url: string;
  pushRelay: PushSender;
}

interface MailboxOptions {
  host: string;
  port: number;
  storageDirectory: string;
}

/** Receives what the server sends to the outside: mail and push notifications. */
export async function startMailbox({
  host,
  port,
  storageDirectory,
}: MailboxOptions): Promise<Mailbox> {
  const inbox = await startSmtpInbox(storageDirectory);
  const http = fastify({ forceCloseConnections: true });
  const pushRelay = await registerPushRelay(http);
  registerMailboxPage(http, inbox.mails);
  const url = await http.listen({ host, port });

  return {
    ...inbox,
    url,
    pushRelay,
    async stop() {
      await http.close();
      await inbox.stop();
    },
  };
}
