import type { Context } from '../../context';
import type { Feature } from '../../feature';
import { createChatRoutes } from './routes';
import { registerChatSocket } from './socket/socket-plugin';
import { chatUserData } from './user-data';
import { createViewingReminderHandler } from './viewing-reminder-job';
import { createChatWriter } from './write/chat-writer';

export function createChatFeature(context: Context): Feature {
  const writer = createChatWriter(context);
  return {
    routes: createChatRoutes(context, writer),
    registerPlugin: (scope) => registerChatSocket(scope, context, writer),
    jobs: [createViewingReminderHandler(context)],
    userData: chatUserData,
  };
}
