import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import type { Mailer } from '../ports';

/** The defaults are minutes long, during which a silent server would hold a job worker. */
const TIMEOUT_MS = 15_000;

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
