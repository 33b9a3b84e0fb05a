import { chatErrors } from '@quadlet/core/chat/errors';
import type { MessageContent } from '@quadlet/core/chat/message';
import { commonErrors } from '@quadlet/core/contract/errors';
import { buildMessage } from '@quadlet/dev/testing/fixtures/messages';
import fc from 'fast-check';
import { reduceChatState } from './chat-reducer';
import { getThread, initialChatState, type ChatAction, type ChatState } from './chat-state';
import { findSequenceAfterGap, getReadSequence } from './thread';

const conversationId = 'conversation';
const textContent: MessageContent = { kind: 'text', text: 'Hello' };

const applyActions = (actions: ChatAction[]) => actions.reduce(reduceChatState, initialChatState);

function queueEntry(id: string, content: MessageContent = textContent): ChatAction {
  return { type: 'entryQueued', entry: { id, conversationId, content } };
}

describe('under lost, repeated and reordered frames', () => {
  const PARAMETERS = { seed: 2027, numRuns: 300 };
  const PAGE_SIZE = 4;
  const storedMessages = Array.from({ length: 30 }, (_, index) => buildMessage(index + 1));

  const sequences = fc.integer({ min: 1, max: storedMessages.length });
  const actionLists = fc.array(
    fc.oneof(
      sequences.map((sequence): ChatAction => ({
        type: 'message',
        message: buildMessage(sequence),
      })),
      sequences.map((sequence): ChatAction => ({
        type: 'read',
        conversationId,
        userId: 'poster',
        sequence,
      })),
      sequences.map((sequence) => queueEntry(buildMessage(sequence).id)),
      sequences.map((sequence): ChatAction => ({
        type: 'entryTimedOut',
        id: buildMessage(sequence).id,
      })),
      fc.constantFrom<ChatAction>({ type: 'ready' }, { type: 'disconnected' }),
    ),
    { maxLength: 100, size: 'max' },
  );

  function loadPage(state: ChatState, before: number): ChatState {
    const messages = storedMessages.filter(({ sequence }) => sequence < before).slice(-PAGE_SIZE);
    const thread = { messages, readSequences: {} };
    return reduceChatState(state, { type: 'threadLoaded', conversationId, thread });
  }

  function fillGaps(state: ChatState): ChatState {
    const sequence = findSequenceAfterGap(getThread(state, conversationId));
    return sequence === undefined ? state : fillGaps(loadPage(state, sequence));
  }

  function checkProperty(check: (actions: ChatAction[]) => void): void {
    fc.assert(fc.property(actionLists, check), PARAMETERS);
  }

  const getReceivedIds = (actions: ChatAction[]) =>
    actions.flatMap((action) => (action.type === 'message' ? action.message.id : []));

  it('holds each received message once, in order', () => {
    checkProperty((actions) => {
      const expected = storedMessages.filter(({ id }) => getReceivedIds(actions).includes(id));

      expect(getThread(applyActions(actions), conversationId).messages).toEqual(expected);
    });
  });

  it("equals the end of the server's history after catching up", () => {
    checkProperty((actions) => {
      const state = fillGaps(loadPage(applyActions(actions), Infinity));

      const { messages } = getThread(state, conversationId);
      expect(messages).toEqual(storedMessages.slice(-messages.length));
    });
  });

  it('keeps a sent message in the outbox exactly until the server has it', () => {
    checkProperty((actions) => {
      const sentIds = actions.flatMap((action) =>
        action.type === 'entryQueued' ? action.entry.id : [],
      );
      const expectedIds = [...new Set(sentIds)].filter(
        (id) => !getReceivedIds(actions).includes(id),
      );

      const outboxIds = applyActions(actions).outbox.map((entry) => entry.id);
      expect(outboxIds.sort()).toEqual(expectedIds.sort());
    });
  });

  it('keeps the highest read sequence', () => {
    checkProperty((actions) => {
      const readSequences = actions.map((action) => (action.type === 'read' ? action.sequence : 0));

      const thread = getThread(applyActions(actions), conversationId);
      expect(getReadSequence(thread, 'poster')).toBe(Math.max(0, ...readSequences));
    });
  });
});

it('orders a reply last even when its time is earlier', () => {
  const question = buildMessage(1, { sentAt: '2027-06-01T12:00:30.000Z' });
  const reply = buildMessage(2, { sentAt: '2027-06-01T12:00:00.000Z' });

  const state = applyActions([reply, question].map((message) => ({ type: 'message', message })));

  expect(getThread(state, conversationId).messages).toEqual([question, reply]);
});

it('fails only transmitted entries on a disconnect', () => {
  const { outbox } = applyActions([
    queueEntry('first'),
    { type: 'entryTransmitted', id: 'first' },
    queueEntry('second'),
    { type: 'disconnected' },
  ]);

  expect(outbox.map((entry) => entry.status)).toEqual(['failed', 'queued']);
});

const declineContent: MessageContent = { kind: 'decline_viewing', viewingId: 'viewing' };

it.each([
  ['keeps refused text', textContent, chatErrors.recipientUnavailable, ['failed']],
  ['keeps an answer that met an outage', declineContent, commonErrors.unavailable, ['failed']],
  ['drops a stale answer', declineContent, chatErrors.viewingAnswered, []],
])('%s', (_name, content, problem, expectedStatuses) => {
  const { outbox } = applyActions([
    queueEntry('id', content),
    { type: 'rejected', messageId: 'id', problem },
  ]);

  expect(outbox.map((entry) => entry.status)).toEqual(expectedStatuses);
});
