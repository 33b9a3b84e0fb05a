import { pino, type Logger } from 'pino';

const maskEmailAddresses = (text: string) =>
  text.replace(/[\w.+'-]+@[\w-]+(\.[\w-]+)+/g, '<email>');

/** Keeps an allowlist: pg's errors also hold the failing row, and nodemailer's the recipients. */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stack: maskEmailAddresses(error.stack ?? error.message),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: string): Logger {
  return pino({ level, serializers: { err: serializeError } });
}
