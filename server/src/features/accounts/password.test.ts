import { hash } from '@node-rs/argon2';
import { hashPassword, verifyPassword } from './password';

it('hashes with Argon2id', async () => {
  expect(await hashPassword('blue-kettle')).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

it('rejects any password when there is no hash', async () => {
  expect(await verifyPassword(undefined, 'blue-kettle')).toBe(false);
});

it('responds with a 503 when the queue is full', async () => {
  const cheapHash = await hash('blue-kettle', { memoryCost: 8, timeCost: 1 });

  const results = await Promise.allSettled(
    Array.from({ length: 500 }, () => verifyPassword(cheapHash, 'blue-kettle')),
  );

  expect(results.at(-1)).toMatchObject({ reason: { problem: { status: 503 } } });
});
