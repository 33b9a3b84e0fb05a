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

it('deletes only the jobs that have used all their attempts', async () => {
  await sql`
    select graphile_worker.add_job(name, run_at => now() + interval '1 day')
    from unnest(array['test_failed', 'test_pending']) as name`.execute(server.db);
  await sql`
    select graphile_worker.permanently_fail_jobs(array[id])
    from graphile_worker.jobs where task_identifier = 'test_failed'`.execute(server.db);

  await server.runScheduledJob('sweep_failed_jobs');

  const { rows } = await sql`
    select task_identifier as name from graphile_worker.jobs
    where task_identifier like 'test%'`.execute(server.db);
  expect(rows).toEqual([{ name: 'test_pending' }]);
});

it('runs a job after 2^31 others', async () => {
  await sql`select setval('graphile_worker.tasks_id_seq', ${2 ** 31 - 1})`.execute(server.db);

  await enqueueMail(server.db, { to: 'ben@example.edu', subject: 'Hi', text: 'Hi', html: 'Hi' });

  expect(await server.getMails('ben@example.edu')).toHaveLength(1);
});
