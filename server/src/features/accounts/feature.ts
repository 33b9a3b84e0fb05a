import type { Context } from '../../context';
import type { Feature, UserDataStep } from '../../feature';
import { createAccountRoutes } from './routes';

// TODO: run userDataSteps on export and deletion.
export function createAccountsFeature(context: Context, userDataSteps: UserDataStep[]): Feature {
  context.log.debug({ stepCount: userDataSteps.length });
  return { routes: createAccountRoutes(context) };
}
