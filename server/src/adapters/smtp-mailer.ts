import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import type { Mailer } from '../ports';

export function createSmtpMailer(config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport(config.SMTP_URL);
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: config.MAIL_FROM });
    },
  };
}
