import { defineError } from '../contract/errors';
import { APP_NAME } from '../links';

export const campusErrors = {
  alreadyConfirmed: defineError(
    'campus_already_confirmed',
    409,
    'You have already confirmed a campus',
  ),
  domainKnown: defineError(
    'campus_domain_known',
    409,
    `Your school is already on ${APP_NAME}. Choose it from the list`,
  ),
  inUse: defineError(
    'campus_in_use',
    409,
    "You can't change your campus once you have listings or chats",
  ),
};
