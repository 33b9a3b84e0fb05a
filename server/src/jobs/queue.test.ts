import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { sql } from 'kysely';
import { enqueueMail } from '../mail/send-mail-job';

const server = setUpTestServer();

it('runs a job that a killed node left locked', async () => {
  await server.db.transaction().execute(async (transaction) => {
    await enqueueMail(transaction, {
      to: 'ana@example.edu',
      subject: 'Hi',
      text: 'Hi',
      html: 'Hi',
    });
    await sql`
      update graphile_worker._private_jobs
      set locked_by = 'killed-node', locked_at = now() - interval '4 minutes'
      where payload->>'to' = 'ana@example.edu'`.execute(transaction);
  });

  await server.runScheduledJob('unlock_abandoned_jobs');

  expect(await server.getMails('ana@example.edu')).toHaveLength(1);
});
