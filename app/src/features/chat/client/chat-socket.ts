import {
  CHAT_SOCKET_PATH,
  closeCodes,
  tryParseJson,
  serverFrameSchema,
  type ClientFrame,
  type ServerFrame,
} from '@quadlet/core/chat/frames';
import { SECOND_MS } from '@quadlet/core/dates';

export const PING_INTERVAL_MS = 25 * SECOND_MS;
export const REPLY_TIMEOUT_MS = 8 * SECOND_MS;
const MIN_RECONNECT_DELAY_MS = 250;
export const MAX_RECONNECT_DELAY_MS = 10 * SECOND_MS;

/** The part of the WebSocket API that React Native, browsers and the ws package share. */
export interface WebSocketLike {
  addEventListener(type: 'open' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data?: unknown }) => void): void;
  addEventListener(type: 'close', listener: (event: { code?: number }) => void): void;
  send(data: string): void;
  close(): void;
}

export interface ChatSocketOptions {
  WebSocket: new (url: string) => WebSocketLike;
  serverUrl: string;
  token: string;
  onFrame: (frame: ServerFrame) => void;
  onDisconnected: () => void;
  /** The session has ended, so the socket does not reconnect. */
  onUnauthenticated?: () => void;
}

export interface ChatSocket {
  /** Connects now and stays connected. If already connected, checks that the server answers. */
  connect: () => void;
  disconnect: () => void;
  /** Returns false when the socket is not ready. */
  sendFrame: (frame: ClientFrame) => boolean;
}

/** Random within its upper half, so that the clients of a restarted node do not return together. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** failureCount);
  return (delayMs * (1 + Math.random())) / 2;
}

/** An authenticated socket with a heartbeat, which reconnects with exponential backoff. */
export function createChatSocket(options: ChatSocketOptions): ChatSocket {
  const url = options.serverUrl.replace(/^http/, 'ws') + CHAT_SOCKET_PATH;
  let socket: WebSocketLike | undefined;
  let status: 'closed' | 'connecting' | 'ready' | 'awaitingPong' = 'closed';
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Each status has one deadline, so one timer serves them all. */
  function resetTimer(handleTimeout: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(handleTimeout, delayMs);
  }

  function sendFrame(frame: ClientFrame): boolean {
    if (!socket || status === 'connecting') return false;
    socket.send(JSON.stringify(frame));
    return true;
  }

  function sendPing(): void {
    status = 'awaitingPong';
    resetTimer(scheduleReconnect, REPLY_TIMEOUT_MS);
    sendFrame({ type: 'ping' });
  }

  function disconnect(): void {
    const closingSocket = socket;
    socket = undefined;
    status = 'closed';
    clearTimeout(timer);
    closingSocket?.close();
    options.onDisconnected();
  }

  function scheduleReconnect(): void {
    disconnect();
    resetTimer(connect, getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  function handleMessage({ data }: { data?: unknown }): void {
    // A frame type from a newer server is ignored.
    const frame = serverFrameSchema.safeParse(tryParseJson(String(data))).data;
    if (!frame) return;
    status = 'ready';
    failureCount = 0;
    resetTimer(sendPing, PING_INTERVAL_MS);
    options.onFrame(frame);
  }

  function handleClose({ code }: { code?: number }): void {
    if (code === closeCodes.unauthenticated) {
      disconnect();
      options.onUnauthenticated?.();
    } else {
      scheduleReconnect();
    }
  }

  function openSocket(): void {
    const newSocket = new options.WebSocket(url);
    const authenticateFrame: ClientFrame = { type: 'authenticate', token: options.token };
    socket = newSocket;
    status = 'connecting';
    resetTimer(scheduleReconnect, REPLY_TIMEOUT_MS);
    // A socket that was replaced or closed can still emit events.
    newSocket.addEventListener('open', () => {
      if (socket === newSocket) newSocket.send(JSON.stringify(authenticateFrame));
    });
    newSocket.addEventListener('message', (event) => {
      if (socket === newSocket) handleMessage(event);
    });
    newSocket.addEventListener('close', (event) => {
      if (socket === newSocket) handleClose(event);
    });
    newSocket.addEventListener('error', () => {
      if (socket === newSocket) scheduleReconnect();
    });
  }

  function connect(): void {
    if (status === 'closed') openSocket();
    else if (status === 'ready') sendPing();
  }

  return { connect, disconnect, sendFrame };
}
