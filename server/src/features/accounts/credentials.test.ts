import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import type { SignInInput } from '@quadlet/core/accounts/inputs';
import { createStudent, TEST_PASSWORD } from '@quadlet/dev/testing/fixtures/accounts';
import { signIn, signUp } from '@quadlet/dev/testing/fixtures/sign-ups';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { accountThrottles } from './throttles';

const server = setUpTestServer({ TRUSTED_PROXY: '127.0.0.1' });
const { signInBurst, signInsPerAddressAndNetwork, signInsPerAddress } = accountThrottles;
const CAMPUS_IP = '192.0.2.1';
const HOME_IP = '192.0.2.2';

type Attempt = Partial<SignInInput> & { ip?: string };

async function getSignInStatus({ ip = CAMPUS_IP, ...body }: Attempt) {
  const response = await fetch(`${server.url}/sessions`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': ip },
    body: JSON.stringify({ password: TEST_PASSWORD, ...body }),
  });
  return response.status;
}

/** Sends `count` concurrent attempts, and returns how many had their password checked. */
async function sendWrongPasswords(count: number, attempt: Attempt) {
  const statuses = await Promise.all(
    Array.from({ length: count }, () => getSignInStatus({ ...attempt, password: 'wrong' })),
  );
  return statuses.filter((status) => status === 401).length;
}

describe('an unknown device', () => {
  it('is limited under concurrent attempts', async () => {
    const { email } = await createStudent(server);

    expect(await sendWrongPasswords(signInBurst.limit + 3, { email })).toBe(signInBurst.limit);
  });

  it("signs in 30 seconds after a stranger's burst on its network", async () => {
    const { email } = await createStudent(server);
    await sendWrongPasswords(signInsPerAddressAndNetwork.limit + 1, { email });

    await server.advanceTime(30_000);

    expect(await getSignInStatus({ email })).toBe(200);
  });

  it("signs in during a stranger's burst on another network", async () => {
    const { email } = await createStudent(server);

    await sendWrongPasswords(signInsPerAddress.limit + 1, { email });

    expect(await getSignInStatus({ email, ip: HOME_IP })).toBe(200);
  });

  it('has an hourly limit across bursts', async () => {
    const { email } = await createStudent(server);
    let checkedCount = 0;

    for (let burstIndex = 0; burstIndex < 5; burstIndex += 1) {
      checkedCount += await sendWrongPasswords(signInBurst.limit, { email });
      await server.advanceTime(signInBurst.windowMs);
    }

    expect(checkedCount).toBe(signInsPerAddressAndNetwork.limit);
  });

  it('has an hourly limit across networks', async () => {
    const { email } = await createStudent(server);
    let checkedCount = 0;

    for (let host = 1; host <= 11; host += 1) {
      checkedCount += await sendWrongPasswords(signInBurst.limit, { email, ip: `192.0.2.${host}` });
    }

    expect(checkedCount).toBe(signInsPerAddress.limit);
  });

  it('shares its limit with its IPv6 /64', async () => {
    const { email } = await createStudent(server);

    await sendWrongPasswords(signInBurst.limit, { email, ip: '2001:db8::1' });

    expect(await getSignInStatus({ email, ip: '2001:db8::2' })).toBe(429);
  });

  it('resets its count with the correct password', async () => {
    const { email } = await createStudent(server);
    await sendWrongPasswords(signInBurst.limit - 1, { email });

    await getSignInStatus({ email });

    expect(await getSignInStatus({ email })).toBe(200);
  });

  it('does not reset its count with the password of an unverified sign-up', async () => {
    const { email } = await createStudent(server);
    await signUp(server, { email, password: 'stranger-password' });
    await sendWrongPasswords(signInBurst.limit - 1, { email });

    await getSignInStatus({ email, password: 'stranger-password' });

    expect(await getSignInStatus({ email, password: 'wrong' })).toBe(429);
  });
});

describe('a known device', () => {
  const passwordChange = { password: TEST_PASSWORD, newPassword: 'blue-kettle-morning' };

  async function createStudentWithKnownDevice() {
    const { email, api } = await createStudent(server);
    const { knownDeviceToken } = await signIn(server, email);
    return { email, api, knownDeviceToken };
  }

  it("signs in during a stranger's burst on its network", async () => {
    const { email, knownDeviceToken } = await createStudentWithKnownDevice();

    await sendWrongPasswords(signInBurst.limit, { email });

    expect(await getSignInStatus({ email, knownDeviceToken })).toBe(200);
  });

  it('has its own limit', async () => {
    const { email, knownDeviceToken } = await createStudentWithKnownDevice();
    const { limit } = accountThrottles.passwordAttempts;

    expect(await sendWrongPasswords(limit + 3, { email, knownDeviceToken })).toBe(limit);
  });

  it("is not established by a stranger's sign-up for the same address", async () => {
    const { email } = await createStudent(server);
    const { knownDeviceToken } = await signUp(server, { email });

    await sendWrongPasswords(signInBurst.limit, { email });

    expect(await getSignInStatus({ email, knownDeviceToken })).toBe(429);
  });

  it('becomes unknown when another device changes the password', async () => {
    const { email, api, knownDeviceToken } = await createStudentWithKnownDevice();
    await api.request(accountEndpoints.changePassword, { body: passwordChange });

    await sendWrongPasswords(signInBurst.limit, { email });

    expect(await getSignInStatus({ email, knownDeviceToken })).toBe(429);
  });

  it('stays known when it changes the password', async () => {
    const { email, api } = await createStudent(server);
    const device = await api.request(accountEndpoints.changePassword, { body: passwordChange });

    await sendWrongPasswords(signInBurst.limit, { email });

    const password = passwordChange.newPassword;
    expect(await getSignInStatus({ email, password, ...device })).toBe(200);
  });
});
