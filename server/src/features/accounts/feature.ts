import type { Context } from '../../context';
import type { Feature, UserDataStep } from '../../feature';
import { registerPageSupport } from '../../http/page';
import { registerDataExportDownload } from './data-export';
import { registerDeletionPage } from './deletion-page';
import { createPasswordRoutes } from './password-routes';
import { createProfileRoutes } from './profile-routes';
import { createResetMailHandler } from './reset-mail-job';
import { createSessionRoutes } from './session-routes';
import { createSignUpRoutes } from './sign-up-routes';
import { createSweepAccountsHandler } from './sweep-job';
import { createVerificationMailHandler } from './verification-mail-job';
import { registerVerificationPage } from './verification-page';

export function createAccountsFeature(context: Context, userDataSteps: UserDataStep[]): Feature {
  return {
    routes: [
      ...createSignUpRoutes(context),
      ...createSessionRoutes(context),
      ...createPasswordRoutes(context),
      ...createProfileRoutes(context, userDataSteps),
    ],
    async registerPlugin(scope) {
      await registerPageSupport(scope);
      registerVerificationPage(scope, context);
      registerDeletionPage(scope, context, userDataSteps);
      registerDataExportDownload(scope, context, userDataSteps);
    },
    jobs: [
      createVerificationMailHandler(context),
      createResetMailHandler(context),
      createSweepAccountsHandler(context),
    ],
  };
}
