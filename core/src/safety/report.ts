import { z } from 'zod';
import { createTextSchema, idSchema } from '../contract/fields';

const reportTargetKinds = ['listing', 'user', 'message'] as const;
export type ReportTargetKind = (typeof reportTargetKinds)[number];

export interface ReportTarget {
  targetKind: ReportTargetKind;
  targetId: string;
}

export const reportReasons = ['scam', 'wrong_info', 'offensive', 'other'] as const;
export type ReportReason = (typeof reportReasons)[number];

export const reportReasonLabels: Record<ReportReason, string> = {
  scam: 'Scam',
  wrong_info: 'Wrong information',
  offensive: 'Offensive',
  other: 'Something else',
};

export const reportInputSchema = z.object({
  targetKind: z.enum(reportTargetKinds),
  targetId: idSchema,
  reason: z.enum(reportReasons, 'Choose a reason'),
  note: createTextSchema({ label: 'Note', max: 1000 }).default(''),
});
export type ReportInput = z.infer<typeof reportInputSchema>;
