import { APP_NAME } from '@quadlet/core/links';
import type { Config } from '../../config';

export interface OperatorIdentity {
  name: string;
  email: string;
}

/** Who runs this server. The contact falls back to the address in MAIL_FROM. */
export function getOperatorIdentity(config: Config): OperatorIdentity {
  const senderAddress = /<(.+)>/.exec(config.MAIL_FROM)?.[1] ?? config.MAIL_FROM;
  return {
    name: config.OPERATOR_NAME ?? `the ${APP_NAME} team`,
    email: config.OPERATOR_EMAIL ?? senderAddress,
  };
}
