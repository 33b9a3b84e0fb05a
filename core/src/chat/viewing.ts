import { z } from 'zod';
import { createNotFoundError, ProblemError } from '../contract/errors';
import { idSchema, timestampSchema } from '../contract/fields';
import { DAY_MS } from '../dates';
import { chatErrors } from './errors';

export const MAX_PROPOSED_TIMES = 3;
const MAX_LEAD_TIME_MS = 365 * DAY_MS;

export const viewingModes = ['in_person', 'video'] as const;
export type ViewingMode = (typeof viewingModes)[number];

export const viewingSchema = z.object({
  /** The id of the message that proposed it. */
  id: z.string(),
  proposerId: z.string(),
  mode: z.enum(viewingModes),
  times: z.array(z.string()),
  status: z.enum(['proposed', 'accepted', 'declined', 'cancelled']),
  acceptedTime: z.string().nullable(),
});
export type Viewing = z.infer<typeof viewingSchema>;

/** Normalized, so that equal instants are equal strings. */
const viewingTimeSchema = timestampSchema.transform((time) => new Date(time).toISOString());

export const viewingProposalSchema = z.object({
  kind: z.literal('propose_viewing'),
  mode: z.enum(viewingModes),
  times: z
    .array(viewingTimeSchema)
    .min(1, 'Choose at least one time')
    .max(MAX_PROPOSED_TIMES, `Choose up to ${MAX_PROPOSED_TIMES} times`),
});
export type ViewingProposal = z.infer<typeof viewingProposalSchema>;

export const viewingAnswerSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('accept_viewing'), viewingId: idSchema, time: viewingTimeSchema }),
  z.object({ kind: z.literal('decline_viewing'), viewingId: idSchema }),
  z.object({ kind: z.literal('cancel_viewing'), viewingId: idSchema }),
]);
export type ViewingAnswer = z.infer<typeof viewingAnswerSchema>;

/** The message that carries a proposal or an answer. */
interface MessageHeader {
  id: string;
  senderId: string;
  sentAt: string;
}

function createTimeError(detail: string): ProblemError {
  return new ProblemError(chatErrors.viewingTimeInvalid, { detail });
}

function assertUpcomingTime(time: string, now: string): void {
  const leadTimeMs = Date.parse(time) - Date.parse(now);
  if (leadTimeMs <= 0) throw createTimeError('That time has already passed');
  if (leadTimeMs > MAX_LEAD_TIME_MS) throw createTimeError('Choose a time within a year');
}

export function isViewingOpen({ status }: Viewing): boolean {
  return status === 'proposed' || status === 'accepted';
}

/** Returns the agreed time, or all proposed times when none was agreed. */
export function getViewingTimes({ acceptedTime, times }: Viewing): string[] {
  return acceptedTime === null ? times : [acceptedTime];
}

export function proposeViewing(proposal: ViewingProposal, header: MessageHeader): Viewing {
  for (const time of proposal.times) assertUpcomingTime(time, header.sentAt);
  return {
    id: header.id,
    proposerId: header.senderId,
    mode: proposal.mode,
    times: [...new Set(proposal.times)].sort(),
    status: 'proposed',
    acceptedTime: null,
  };
}

/** Returns the next state of `viewing`, or throws when `answer` is stale or not allowed. */
export function answerViewing(
  viewing: Viewing | undefined,
  answer: ViewingAnswer,
  header: MessageHeader,
): Viewing {
  if (!viewing) throw createNotFoundError();
  if (answer.kind === 'cancel_viewing' && isViewingOpen(viewing)) {
    return { ...viewing, status: 'cancelled' };
  }
  if (viewing.status !== 'proposed') {
    const detail = `This viewing was already ${viewing.status}`;
    throw new ProblemError(chatErrors.viewingAnswered, { detail });
  }
  if (viewing.proposerId === header.senderId) throw new ProblemError(chatErrors.ownViewing);
  if (answer.kind !== 'accept_viewing') return { ...viewing, status: 'declined' };

  if (!viewing.times.includes(answer.time)) throw createTimeError('That time was not proposed');
  assertUpcomingTime(answer.time, header.sentAt);
  return { ...viewing, status: 'accepted', acceptedTime: answer.time };
}
