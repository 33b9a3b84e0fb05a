import { reportReasonLabels, type ReportTargetKind } from '@quadlet/core/safety/report';
import type { AuditAction, CaseResolution, SafetyTables } from '../../db/tables/safety';

export type CaseReason = SafetyTables['reports']['reason'];

export const reasonLabels: Record<CaseReason, string> = {
  ...reportReasonLabels,
  scam_wording: 'Scam wording',
  discriminatory_wording: 'Discriminatory wording',
  reused_photo: 'Reused photo',
  low_price: 'Very low price',
};

export const targetKindLabels: Record<ReportTargetKind, string> = {
  listing: 'Listing',
  user: 'Person',
  message: 'Message',
};

export const resolutionLabels: Record<CaseResolution, string> = {
  dismissed: 'Dismissed',
  hidden: 'Closed by hiding',
  banned: 'Closed by a ban',
};

export const auditActionLabels: Record<AuditAction, string> = {
  sign_in: 'Signed in',
  dismiss_case: 'Dismissed the case',
  hide_listing: 'Hid the listing',
  unhide_listing: 'Unhid the listing',
  ban_user: 'Banned the student',
  unban_user: 'Unbanned the student',
  approve_campus: 'Approved the campus',
  rename_campus: 'Renamed the campus',
  move_campus: 'Moved the campus',
  add_campus_domain: 'Added a domain',
  merge_campuses: 'Merged two campuses',
  dismiss_campus_reports: 'Dismissed the campus reports',
};
