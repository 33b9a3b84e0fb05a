import multipart from '@fastify/multipart';
import { html } from '@remix-run/html-template';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Config } from '../../config';
import type { Context } from '../../context';
import { sendPage } from '../../http/page';
import { isSameSignature, signValue } from '../../signature';
import { findAccount } from '../accounts/accounts';
import { updateSettings } from './settings';

const ROUTE_PATH = '/unsubscribe/:userId/:signature';

/** What a mail client posts for RFC 8058's one-click unsubscribe. The page's form posts the same. */
const confirmationSchema = z.object({ 'List-Unsubscribe': z.literal('One-Click') });

// The form starts without a choice, because mail filters submit the forms that they find.
const formPage = {
  title: 'Emails about unread messages',
  body: html`<form method="post">
    <label>
      When a message is waiting for me
      <select name="List-Unsubscribe" required>
        <option value="">Choose…</option>
        <option value="One-Click">Don't email me</option>
      </select>
    </label>
    <button>Unsubscribe</button>
  </form>`,
};

const unsubscribedPage = {
  title: "You're unsubscribed",
  body: html`<p>
    We won't email you about unread messages. You can turn these emails back on in the app, under
    Notification settings.
  </p>`,
};

const invalidLinkPage = {
  title: "This link doesn't work",
  body: html`<p>You can turn these emails off in the app, under Notification settings.</p>`,
};

const signUserId = (config: Config, userId: string) =>
  signValue(config.SESSION_SECRET, 'unsubscribe', userId);

export function buildUnsubscribeUrl(config: Config, userId: string): string {
  return `${config.PUBLIC_URL}/unsubscribe/${userId}/${signUserId(config, userId)}`;
}

/** Accepts both form encodings, as RFC 8058 requires. A malformed body confirms nothing. */
async function isConfirmed(request: FastifyRequest): Promise<boolean> {
  if (!request.isMultipart()) return confirmationSchema.safeParse(request.body).success;
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field') fields.set(part.fieldname, part.value);
    }
  } catch {
    return false;
  }
  return confirmationSchema.safeParse(Object.fromEntries(fields)).success;
}

export async function registerUnsubscribePage(
  scope: FastifyInstance,
  { config, db }: Context,
): Promise<void> {
  await scope.register(multipart, { limits: { parts: 5, fieldSize: 100, files: 0 } });

  scope.get(ROUTE_PATH, (_request, reply) => sendPage(reply, formPage));

  scope.post<{ Params: { userId: string; signature: string } }>(
    ROUTE_PATH,
    async (request, reply) => {
      const { params } = request;
      if (!isSameSignature(params.signature, signUserId(config, params.userId))) {
        return sendPage(reply.code(404), invalidLinkPage);
      }
      if (!(await isConfirmed(request))) return sendPage(reply.code(400), formPage);
      // A deleted account must not get a settings row again.
      const account = await findAccount(db, params.userId);
      if (account) await updateSettings(db, account.id, { unreadMailEnabled: false });
      return sendPage(reply, unsubscribedPage);
    },
  );
}
