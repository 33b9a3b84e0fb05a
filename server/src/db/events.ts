import { EventEmitter } from 'node:events';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import pg from 'pg';
import type { z } from 'zod';
import type { Database } from './database';

const RECONNECT_DELAY_MS = 500;
const CONNECTION_TIMEOUT_MS = 5000;

/** A LISTEN/NOTIFY channel. PostgreSQL limits a payload to 8,000 bytes. */
export interface EventChannel<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

export interface EventListener {
  /** Must be called before `start`. */
  subscribe<Payload>(channel: EventChannel<Payload>, handleEvent: (payload: Payload) => void): void;
  /** `handleReconnect` runs after an outage, during which events were missed. */
  onReconnect(handleReconnect: () => void): void;
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** Delivers `payload` to every node, this one included, once the transaction commits. */
export async function publishEvent<Payload>(
  db: Database,
  channel: EventChannel<Payload>,
  payload: Payload,
): Promise<void> {
  await sql`select pg_notify(${channel.name}, ${JSON.stringify(payload)})`.execute(db);
}

export function createEventListener(databaseUrl: string, log: FastifyBaseLogger): EventListener {
  const channels = new EventEmitter<Record<string, [payload: unknown]>>();
  const reconnectHandlers: (() => void)[] = [];
  let client: pg.Client | undefined;
  let reconnectTimer: Parameters<typeof clearTimeout>[0];
  let isStopped = false;

  function dispatchEvent({ channel, payload = 'null' }: pg.Notification): void {
    try {
      channels.emit(channel, JSON.parse(payload));
    } catch (error) {
      log.error({ err: error, channel }, 'Event handler failed');
    }
  }

  async function connect(): Promise<void> {
    client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      // This connection only listens, so TCP probes are what detects a silent loss of it.
      keepAlive: true,
      keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    });
    client.on('notification', dispatchEvent);
    client.on('error', (error) => log.warn({ err: error }, 'LISTEN connection failed'));
    client.once('end', scheduleReconnect);
    await client.connect();
    for (const name of channels.eventNames()) {
      await client.query(`listen ${pg.escapeIdentifier(name)}`);
    }
  }

  async function reconnect(): Promise<void> {
    try {
      await connect();
      for (const handleReconnect of reconnectHandlers) handleReconnect();
    } catch {
      // Ending the client emits `end`, which schedules the next attempt.
      await client?.end();
    }
  }

  function scheduleReconnect(): void {
    if (!isStopped) reconnectTimer = setTimeout(() => void reconnect(), RECONNECT_DELAY_MS);
  }

  return {
    subscribe(channel, handleEvent) {
      channels.on(channel.name, (payload) => handleEvent(channel.payloadSchema.parse(payload)));
    },
    onReconnect(handleReconnect) {
      reconnectHandlers.push(handleReconnect);
    },
    start: connect,
    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      await client?.end();
    },
  };
}
