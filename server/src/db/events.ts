import { EventEmitter } from 'node:events';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import pg from 'pg';
import type { Database } from './database';
import { prepareQuery, type BindParameter } from './prepared-query';

const RECONNECT_DELAY_MS = 500;
const CONNECTION_TIMEOUT_MS = 5000;
/** For an array parameter, pg would escape each quote, which is slow for JSON. */
const PAYLOAD_SEPARATOR = '\r';

export interface EventListener {
  /** Must be called before `start`. */
  subscribe(channel: string, handleEvent: (payload: string) => void): void;
  /** `handleReconnect` runs after an outage, during which events were missed. */
  onReconnect(handleReconnect: () => void): void;
  start(): Promise<void>;
  stop(): Promise<void>;
}

const notifyPayloads = prepareQuery(
  (db, bind: BindParameter<{ channel: string; joinedPayloads: string }>) => ({
    compile: () =>
      sql`select count(pg_notify(${bind('channel')}, payload))
        from string_to_table(${bind('joinedPayloads')}, ${PAYLOAD_SEPARATOR}) as payload`.compile(
        db,
      ),
  }),
);

/**
 * Delivers `payloads` to every node, this one included, together and in order, once the transaction
 * commits. Each must be distinct, under 8,000 bytes, and without a carriage return.
 */
export async function publishEvents(
  db: Database,
  channel: string,
  payloads: string[],
): Promise<void> {
  if (payloads.length === 0) return;
  await notifyPayloads(db, { channel, joinedPayloads: payloads.join(PAYLOAD_SEPARATOR) });
}

export function createEventListener(databaseUrl: string, log: FastifyBaseLogger): EventListener {
  const channels = new EventEmitter<Record<string, [payload: string]>>();
  const reconnectHandlers: (() => void)[] = [];
  let client: pg.Client | undefined;
  let reconnectTimer: Parameters<typeof clearTimeout>[0];
  let isStopped = false;

  function dispatchEvent({ channel, payload = '' }: pg.Notification): void {
    try {
      channels.emit(channel, payload);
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
      channels.on(channel, handleEvent);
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
