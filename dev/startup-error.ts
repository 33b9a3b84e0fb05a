import { DatabaseUnavailableError } from '@quadlet/server/db/pool-adapter';
import { z } from 'zod';

const systemErrorSchema = z.object({ code: z.string(), port: z.number().optional() });

/** Returns one line that says what failed and what to do about it. */
export function describeStartupError(error: unknown): string {
  if (error instanceof DatabaseUnavailableError) return describeStartupError(error.cause);
  const message = error instanceof Error ? error.message : String(error);
  const { code, port } = systemErrorSchema.safeParse(error).data ?? {};
  const occupiedPort =
    code === 'EADDRINUSE' ? port : /^Port (\d+) is already in use/.exec(message)?.[1];
  if (occupiedPort) {
    return `Port ${occupiedPort} is in use. Stop the program that has it, or choose another with PORT, WEB_PORT or MAILBOX_PORT.`;
  }

  switch (code) {
    case 'ECONNREFUSED':
    case 'ENOTFOUND':
    case 'EAI_AGAIN':
      return 'PostgreSQL is unreachable. Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/quadlet_dev.';
    case '28000':
    case '28P01':
      return `PostgreSQL refused the connection (${message}). Run "sudo -u postgres createuser --createdb $(whoami)", or put a valid user and password in DATABASE_URL.`;
    case '42501':
      return `PostgreSQL denied permission (${message}). Grant it with "ALTER ROLE <name> CREATEDB", or use another role in DATABASE_URL.`;
    default:
      return message;
  }
}
