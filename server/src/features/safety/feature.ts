import type { Context } from '../../context';
import type { Feature } from '../../feature';
import { registerPageSupport } from '../../http/page';
import { registerConsole } from './console/console';
import { registerLegalPages } from './legal/legal-pages';
import { createListingReviewHandler } from './review-job';
import { createSafetyRoutes } from './routes';
import { createSweepModerationHandler } from './sweep-job';
import { createSafetyUserData } from './user-data';

export function createSafetyFeature(context: Context): Feature {
  return {
    routes: createSafetyRoutes(context),
    async registerPlugin(scope) {
      await registerPageSupport(scope);
      registerLegalPages(scope, context);
      await scope.register((consoleScope) => registerConsole(consoleScope, context));
    },
    jobs: [createListingReviewHandler(context), createSweepModerationHandler(context)],
    userData: createSafetyUserData(context),
  };
}
