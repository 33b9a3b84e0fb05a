import { createConsoleClient } from '@quadlet/dev/testing/fixtures/safety';
import { runAdmin } from '@quadlet/dev/testing/run-admin';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';

const server = setUpTestServer();

it('operators add prints a password that signs in', async () => {
  const { DATABASE_URL } = server.config;

  const { stdout } = await runAdmin(['operators', 'add', 'Lee@Example.org'], { DATABASE_URL });

  const credentials = {
    email: 'lee@example.org',
    password: String(/Password: (.+)/.exec(stdout)?.[1]),
  };
  const client = createConsoleClient(server);
  await client.getPage('/console/sign-in');
  expect(await client.submitForm('/console/sign-in', credentials)).toMatchObject({ status: 303 });
});

it('screen prints the flags of each line, with no settings', async () => {
  const input = [
    '{"kind": "listing", "text": "No kids. Call 608-555-0142"}',
    '{"kind": "message", "text": "Is it free?"}',
  ].join('\n');

  const { stdout } = await runAdmin(['screen'], {}, input);

  expect(stdout).toBe('["discrimination","contact"]\n[]\n');
});

it('screen fails with the number of a malformed line', async () => {
  await expect(runAdmin(['screen'], {}, '\n{"kind": "letter"}')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Line 2: expected'),
  });
});
