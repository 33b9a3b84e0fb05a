import type { ReportReason, ReportTargetKind } from '@quadlet/core/safety/report';
import type { Generated } from 'kysely';
import type { Timestamp } from './common';

/** Why the automatic review flagged a listing. */
export type FlagReason = 'scam_wording' | 'discriminatory_wording' | 'reused_photo' | 'low_price';

export type CaseResolution = 'dismissed' | 'hidden' | 'banned';

export type AuditAction =
  | 'sign_in'
  | 'dismiss_case'
  | 'hide_listing'
  | 'unhide_listing'
  | 'ban_user'
  | 'unban_user'
  | 'approve_campus'
  | 'rename_campus'
  | 'move_campus'
  | 'add_campus_domain'
  | 'merge_campuses'
  | 'dismiss_campus_reports';

/** A copy of a listing, profile or message at the time of a report. */
export interface Evidence {
  title: string;
  text: string;
  facts: string[];
  /** `digest` is a key into `evidence_photos`. */
  photos: { digest: string; caption: string }[];
}

export interface SafetyTables {
  blocks: { blockerId: string; blockedId: string; createdAt: Timestamp };
  /** One item of the review queue. All reports on a target join its one open case. */
  moderation_cases: {
    id: Generated<string>;
    targetKind: ReportTargetKind;
    targetId: string;
    /** The user who is responsible for the target. */
    subjectId: string;
    reporterCount: Generated<number>;
    openedAt: Timestamp;
    closedAt: Timestamp | null;
    resolution: CaseResolution | null;
  };
  reports: {
    id: Generated<string>;
    caseId: string;
    /** Null for a flag from the automatic review. */
    reporterId: string | null;
    reason: ReportReason | FlagReason;
    note: string;
    evidence: Evidence;
    deduplicationKey: string;
    createdAt: Timestamp;
  };
  /** In PostgreSQL, not the file store, so that a copy commits and is deleted with its case. */
  evidence_photos: { caseId: string; digest: string; content: Buffer };
  /** Links the keyed hash of an address to a deleted account that has a ban or open cases. */
  carried_sanctions: { emailHash: string; deletedUserId: string };
  operators: { id: Generated<string>; email: string; passwordHash: string };
  operator_sessions: { tokenHash: string; operatorId: string; expiresAt: Timestamp };
  audit_log: {
    id: Generated<number>;
    /** Copied, so that an entry outlives the operator's account. */
    operatorEmail: string;
    action: AuditAction;
    /** The console path of the case or campus. */
    targetPath: string | null;
    /** The student whom the action concerns. An id, so that deleting the account erases the name. */
    subjectId: string | null;
    detail: string;
    createdAt: Timestamp;
  };
}
