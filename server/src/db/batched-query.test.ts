import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { sql } from 'kysely';
import { prepareBatchedQuery } from './batched-query';
import type { BindParameter } from './prepared-query';

const server = setUpTestServer();

const selectCountdown = prepareBatchedQuery(
  { start: 'integer' },
  (db, bind: BindParameter<{ start: number }>) =>
    db
      .selectFrom(sql`generate_series(1, ${bind('start')})`.as('value'))
      .select(sql<number>`value`.as('value'))
      .orderBy('value', 'desc'),
);

const selectEcho = prepareBatchedQuery(
  { text: 'text' },
  (db, bind: BindParameter<{ text?: string }>) =>
    db.selectNoFrom([
      bind('text').as('text'),
      sql<string>`pg_current_xact_id()`.as('transactionId'),
    ]),
);

it('gives each concurrent call its own rows, in the order of the query', async () => {
  const results = await Promise.all(
    [2, 0, 1].map((start) => selectCountdown(server.db, { start })),
  );
  expect(results).toEqual([[{ value: 2 }, { value: 1 }], [], [{ value: 1 }]]);
});

it('runs concurrent calls in one statement', async () => {
  const [first, second] = await Promise.all([selectEcho(server.db, {}), selectEcho(server.db, {})]);
  expect(second).toEqual(first);
});

it('passes an omitted parameter as null', async () => {
  expect(await selectEcho(server.db, {})).toMatchObject([{ text: null }]);
});

it('passes text unchanged', async () => {
  const text = `"}]'; -- \\ 🏠`;
  expect(await selectEcho(server.db, { text })).toMatchObject([{ text }]);
});
