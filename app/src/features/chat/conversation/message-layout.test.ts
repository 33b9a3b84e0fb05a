import { buildMessage } from '@quadlet/dev/testing/fixtures/messages';
import { getMessageLayout } from './message-layout';

it.each([
  ['the same sender two minutes later', '2027-06-01T23:52', 'seeker', false],
  ['another sender', '2027-06-01T23:52', 'poster', true],
  ['a pause of five minutes', '2027-06-01T23:55', 'seeker', true],
])('decides whether %s starts a group', (_name, sentAt, senderId, isFirstInGroup) => {
  const previous = buildMessage(1, { sentAt: '2027-06-01T23:50' });

  const layout = getMessageLayout(previous, buildMessage(2, { sentAt, senderId }), undefined);

  expect(layout).toMatchObject({ isFirstInGroup, isFirstOfDay: false });
});

it('starts a day and a group at midnight', () => {
  const previous = buildMessage(1, { sentAt: '2027-06-01T23:59' });

  const layout = getMessageLayout(
    previous,
    buildMessage(2, { sentAt: '2027-06-02T00:00' }),
    undefined,
  );

  expect(layout).toMatchObject({ isFirstInGroup: true, isFirstOfDay: true });
});
