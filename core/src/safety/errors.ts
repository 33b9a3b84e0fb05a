import { defineError } from '../contract/errors';

export const MAX_BLOCKED_USERS = 500;

export const safetyErrors = {
  ownTarget: defineError('own_target', 422, "You can't block or report yourself"),
  blockLimit: defineError(
    'block_limit',
    409,
    `You can block up to ${MAX_BLOCKED_USERS} people. Unblock someone first`,
  ),
};
