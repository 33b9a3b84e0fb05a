import { z } from 'zod';
import { createTextSchema } from '../contract/fields';

export const campusReportReasons = ['wrong_name', 'wrong_pin', 'missing_campus'] as const;
export type CampusReportReason = (typeof campusReportReasons)[number];

export const campusReportReasonLabels: Record<CampusReportReason, string> = {
  wrong_name: 'Wrong name',
  wrong_pin: 'Wrong pin',
  missing_campus: "My campus isn't listed",
};

export const campusReportSchema = z.object({
  reason: z.enum(campusReportReasons, "Choose what's wrong"),
  note: createTextSchema({ label: 'The correction', min: 1, max: 500 }),
});
export type CampusReport = z.infer<typeof campusReportSchema>;
