import { createApiClient, type ApiClient } from '@quadlet/app/client/api-client';
import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import type { SignUpInput } from '@quadlet/core/accounts/inputs';
import type { Session } from '@quadlet/core/accounts/profile';
import { parseAppLink } from '@quadlet/core/links';
import waitFor from 'p-wait-for';
import type { ReceivedMail } from './mailbox/smtp-inbox';

const TIMEOUT_MS = 30_000;

export function getVerificationToken(mail: ReceivedMail | undefined): string {
  const link = parseAppLink(mail?.links[0] ?? '');
  if (link?.screen !== 'verify') {
    throw new Error(`Expected a verification mail, but got "${mail?.subject ?? 'no mail'}"`);
  }
  return link.id;
}

/** Signs up and verifies through the API and the mailbox. The campus is left unconfirmed. */
export async function signUpAndVerify(
  serverUrl: string,
  mailbox: { mails: ReceivedMail[] },
  body: SignUpInput,
): Promise<Session & { api: ApiClient }> {
  const earlierMailCount = mailbox.mails.length;
  const publicApi = createApiClient({ serverUrl, timeoutMs: TIMEOUT_MS });
  const { token, profile } = await publicApi.request(accountEndpoints.signUp, { body });

  const findMail = () =>
    mailbox.mails.slice(earlierMailCount).find(({ to }) => to === profile.email);
  await waitFor(() => findMail() !== undefined, { timeout: TIMEOUT_MS });

  const api = createApiClient({ serverUrl, token, timeoutMs: TIMEOUT_MS });
  const verifiedProfile = await api.request(accountEndpoints.verifyEmail, {
    body: { token: getVerificationToken(findMail()) },
  });
  return { token, profile: verifiedProfile, api };
}
