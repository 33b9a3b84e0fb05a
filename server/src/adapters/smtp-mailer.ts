import { SECOND_MS } from '@quadlet/core/dates';
import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import type { Mailer } from '../ports';

/** The defaults are minutes long, during which an unresponsive server would block a job worker. */
const TIMEOUT_MS = 15 * SECOND_MS;

export function createSmtpMailer(config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: config.MAIL_FROM });
    },
  };
}
