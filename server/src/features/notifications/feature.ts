import type { Context } from '../../context';
import type { Feature } from '../../feature';
import { registerPageSupport } from '../../http/page';
import { registerAppAssociation } from './app-association';
import { registerAppLinkPages } from './app-link-pages';
import { createNotifyMessagesHandler } from './notify-messages-job';
import { createNotificationRoutes } from './routes';
import { createSendPushesHandler } from './send-pushes-job';
import { createUnreadMailHandler } from './unread-mail-job';
import { registerUnsubscribePage } from './unsubscribe-page';
import { notificationUserData } from './user-data';

export function createNotificationsFeature(context: Context): Feature {
  return {
    routes: createNotificationRoutes(context),
    async registerPlugin(scope) {
      await registerPageSupport(scope);
      await registerUnsubscribePage(scope, context);
      registerAppLinkPages(scope);
      registerAppAssociation(scope, context.config);
    },
    jobs: [
      createNotifyMessagesHandler(context),
      createSendPushesHandler(context),
      createUnreadMailHandler(context),
    ],
    userData: notificationUserData,
  };
}
