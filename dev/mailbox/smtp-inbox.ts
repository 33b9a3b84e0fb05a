import getPort from 'get-port';
import { simpleParser, type ParsedMail } from 'mailparser';
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Raw header lines, keyed by lower-case name. */
  headers: Record<string, string>;
  links: string[];
}

export interface SmtpInbox {
  smtpUrl: string;
  /** Oldest first. */
  mails: ReceivedMail[];
  deleteMails: () => Promise<void>;
  stop: () => Promise<void>;
}

export const URL_PATTERN = /(https?:\/\/\S+)/g;

function summarizeMail({
  to,
  subject = '',
  text = '',
  html,
  headerLines,
}: ParsedMail): ReceivedMail {
  return {
    to: [to].flat()[0]?.value[0]?.address ?? '',
    subject,
    text,
    html: html || '',
    headers: Object.fromEntries(headerLines.map(({ key, line }) => [key, line])),
    links: text.match(URL_PATTERN) ?? [],
  };
}

/** Starts an SMTP server on loopback that keeps each mail as a file in `storageDirectory`. */
export async function startSmtpInbox(storageDirectory: string): Promise<SmtpInbox> {
  const mails: ReceivedMail[] = [];
  await mkdir(storageDirectory, { recursive: true });
  for (const fileName of (await readdir(storageDirectory)).sort()) {
    mails.push(
      summarizeMail(await simpleParser(await readFile(path.join(storageDirectory, fileName)))),
    );
  }

  async function storeMail(source: Buffer): Promise<void> {
    await writeFile(path.join(storageDirectory, `${Date.now()}-${randomUUID()}.eml`), source);
    mails.push(summarizeMail(await simpleParser(source)));
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, finish) {
      buffer(stream)
        .then(storeMail)
        .then(() => finish(), finish);
    },
  });
  server.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
  const port = await getPort({ host: '127.0.0.1' });
  await new Promise<void>((resolve) => server.listen(port, '127.0.0.1', resolve));

  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    mails,
    async deleteMails() {
      mails.length = 0;
      for (const fileName of await readdir(storageDirectory))
        await rm(path.join(storageDirectory, fileName));
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
