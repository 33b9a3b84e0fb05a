import { DAY_MS, HOUR_MS } from '@quadlet/core/dates';
import { createConversation, sendMessage } from '@quadlet/dev/testing/fixtures/chat';
import { registerDevice } from '@quadlet/dev/testing/fixtures/notifications';
import { blockUser } from '@quadlet/dev/testing/fixtures/safety';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';

const server = setUpTestServer();

async function createProposal() {
  const conversation = await createConversation(server);
  const { seeker, poster, conversationId } = conversation;
  const firstTime = new Date(server.clock.now().getTime() + DAY_MS).toISOString();
  const secondTime = new Date(Date.parse(firstTime) + DAY_MS).toISOString();
  const { id: viewingId } = await sendMessage(server, seeker, conversationId, {
    kind: 'propose_viewing',
    mode: 'video',
    times: [firstTime, secondTime],
  });
  const acceptTime = (time: string) =>
    sendMessage(server, poster, conversationId, { kind: 'accept_viewing', viewingId, time });
  return { ...conversation, viewingId, firstTime, secondTime, acceptTime };
}

it('accepts one of two times that two devices answer at once', async () => {
  const { firstTime, secondTime, acceptTime } = await createProposal();

  const results = await Promise.allSettled([acceptTime(firstTime), acceptTime(secondTime)]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { problem: { detail: 'This viewing was already accepted' } } },
  ]);
});

it('does not find the viewing of another conversation', async () => {
  const { viewingId } = await createProposal();
  const { seeker, conversationId } = await createConversation(server);

  await expect(
    sendMessage(server, seeker, conversationId, { kind: 'cancel_viewing', viewingId }),
  ).rejects.toMatchObject({ problem: { code: 'not_found' } });
});

describe('the reminder', () => {
  async function createAcceptedViewing() {
    const proposal = await createProposal();
    const devices = [
      await registerDevice(server, proposal.seeker),
      await registerDevice(server, proposal.poster),
    ];
    await proposal.acceptTime(proposal.firstTime);

    async function getReminderTitles() {
      const pushes = (await Promise.all(devices.map((device) => device.getPushes()))).flat();
      return pushes.filter(({ body }) => body.startsWith('Coming up')).map(({ title }) => title);
    }
    return { ...proposal, getReminderTitles };
  }

  it('reaches both members an hour before', async () => {
    const { getReminderTitles } = await createAcceptedViewing();

    await server.advanceTime(22 * HOUR_MS);
    expect(await getReminderTitles()).toEqual([]);
    await server.advanceTime(HOUR_MS);
    expect(await getReminderTitles()).toEqual([
      'Video viewing with Priya',
      'Video viewing with Sam',
    ]);
  });

  it('is not sent after a cancellation', async () => {
    const { seeker, conversationId, viewingId, getReminderTitles } = await createAcceptedViewing();

    await sendMessage(server, seeker, conversationId, { kind: 'cancel_viewing', viewingId });
    await server.advanceTime(23 * HOUR_MS);

    expect(await getReminderTitles()).toEqual([]);
  });

  it('is not sent once the time has passed', async () => {
    const { getReminderTitles } = await createAcceptedViewing();

    await server.advanceTime(25 * HOUR_MS);

    expect(await getReminderTitles()).toEqual([]);
  });

  it('is not sent after a block', async () => {
    const { seeker, poster, getReminderTitles } = await createAcceptedViewing();

    await blockUser(seeker, poster);
    await server.advanceTime(23 * HOUR_MS);

    expect(await getReminderTitles()).toEqual([]);
  });
});
