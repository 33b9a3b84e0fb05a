import websocket, { type WebSocket } from '@fastify/websocket';
import type { PushSender } from '@quadlet/server/ports';
import type { FastifyInstance } from 'fastify';

/** Stands in for FCM: a device's local `PushGateway` listens at `/push/<its token>`. */
export async function registerPushRelay(http: FastifyInstance): Promise<PushSender> {
  const socketByToken = new Map<string, WebSocket>();

  await http.register(websocket);
  http.get<{ Params: { token: string } }>(
    '/push/:token',
    { websocket: true },
    (socket, { params }) => {
      socketByToken.set(params.token, socket);
      socket.on('close', () => {
        if (socketByToken.get(params.token) === socket) socketByToken.delete(params.token);
      });
    },
  );

  return {
    sendPush(deviceToken, notification) {
      const socket = socketByToken.get(deviceToken);
      socket?.send(JSON.stringify(notification));
      return Promise.resolve(
        socket
          ? { status: 'sent' }
          : { status: 'rejected', reason: 'Device is not connected to the relay' },
      );
    },
  };
}
