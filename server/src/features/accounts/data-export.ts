import { APP_NAME } from '@quadlet/core/links';
import { html } from '@remix-run/html-template';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import type { UserDataStep } from '../../feature';
import { sendPage } from '../../http/page';
import { findAccountByToken, generateToken, insertToken } from './account-tokens';
import type { Account } from './accounts';
import { getProfile } from './profile';
import { accountThrottles, countAttempt } from './throttles';

const DATA_EXPORT_PATH = '/data-export';
const FILE_NAME = `${APP_NAME.toLowerCase()}-data.json`;

const expiredLinkPage = {
  title: 'This link has expired',
  body: html`<p>In the app, open Profile and tap “Download my data” again.</p>`,
};

async function collectUserData(db: Database, userDataSteps: UserDataStep[], userId: string) {
  const sections = {
    account: await getProfile(db, userId),
    sessions: await db
      .selectFrom('sessions')
      .select(['createdAt', 'expiresAt'])
      .where('userId', '=', userId)
      .execute(),
  };
  for (const step of userDataSteps) Object.assign(sections, await step.exportUserData(db, userId));
  return sections;
}

/** A phone saves files through its browser, which cannot send the session token. */
export async function createDataExportUrl(context: Context, account: Account): Promise<string> {
  await countAttempt(context.db, context, accountThrottles.dataExports, [account.id]);
  const token = generateToken('data_export');
  await insertToken(context.db, context, account, token);
  return `${context.config.PUBLIC_URL}${DATA_EXPORT_PATH}/${token.value}`;
}

export function registerDataExportDownload(
  scope: FastifyInstance,
  context: Context,
  userDataSteps: UserDataStep[],
): void {
  const { db } = context;
  scope.get<{ Params: { token: string } }>(`${DATA_EXPORT_PATH}/:token`, async (request, reply) => {
    // The token is not consumed, because a browser may request a download a second time to save it.
    const token = { purpose: 'data_export', value: request.params.token } as const;
    const account = await findAccountByToken(db, context, token);
    if (!account) return sendPage(reply.code(404), expiredLinkPage);

    await countAttempt(db, context, accountThrottles.dataExports, [account.id]);
    const userData = await collectUserData(db, userDataSteps, account.id);
    return reply
      .header('cache-control', 'no-store')
      .header('content-disposition', `attachment; filename="${FILE_NAME}"`)
      .type('application/json')
      .send(JSON.stringify(userData, null, 2));
  });
}
