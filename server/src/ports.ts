import type { PushNotification } from '@quadlet/core/notifications/notification';

export interface Clock {
  now(): Date;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export interface FileStore {
  /** Atomic: a reader gets the whole file or none of it. */
  writeFile(key: string, content: Buffer): Promise<void>;
  readFile(key: string): Promise<Buffer | null>;
  /** Succeeds when `key` does not exist. */
  deleteFile(key: string): Promise<void>;
}

export type PushResult =
  | { status: 'sent' }
  /** The device token is no longer valid and must be deleted. */
  | { status: 'unregistered' }
  /** A permanent failure that says nothing about the token. */
  | { status: 'rejected'; reason: string }
  | { status: 'retry'; retryAfterMs: number; reason?: string };

export interface PushSender {
  sendPush(deviceToken: string, notification: PushNotification): Promise<PushResult>;
}
