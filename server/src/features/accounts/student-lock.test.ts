import { endpoints } from '@quadlet/core/endpoints';
import { runDuringTransaction } from '@quadlet/dev/testing/concurrent-transaction';
import {
  buildSampleRequests,
  createSampleResources,
  sendRawRequest,
  type OperationName,
} from '@quadlet/dev/testing/sample-requests';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import type { Database } from '../../db/database';

const server = setUpTestServer();

function markUserDeleted(transaction: Database, userId: string) {
  return transaction
    .updateTable('users')
    .set({ deletedAt: server.clock.now() })
    .where('id', '=', userId)
    .execute();
}

it.each<OperationName>(['addFavorite', 'saveSearch', 'updateNotificationSettings'])(
  '%s is refused when it overlaps the deletion of the account',
  async (name) => {
    const { seeker, ids } = await createSampleResources(server);
    const request = { ...buildSampleRequests(ids)[name], token: seeker.token };

    const response = await runDuringTransaction(
      server.db,
      (transaction) => markUserDeleted(transaction, seeker.id),
      () => sendRawRequest(server.url, endpoints[name], request),
    );

    expect(response.status).toBe(401);
  },
);
