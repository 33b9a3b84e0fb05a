import type { CampusReportReason } from '@quadlet/core/campuses/campus-report';
import type { Generated } from 'kysely';
import type { Timestamp } from './common';

export interface CampusesTables {
  universities: {
    id: Generated<string>;
    name: string;
    city: string | null;
    state: string | null;
    /** Five-digit FIPS code. */
    countyCode: string | null;
    lat: number;
    lon: number;
    timeZone: string;
    isProvisional: Generated<boolean>;
    /** A rough figure that only orders the campuses of one domain. */
    enrollment: Generated<number>;
  };
  university_domains: { domain: string; universityId: string };
  /** Maps a row of a data file to its campus, across renames and merges. */
  university_sources: { sourceKey: string; universityId: string };
  bundled_campus_versions: { checksum: string };
  campus_reports: {
    userId: string;
    reason: CampusReportReason;
    universityId: string;
    note: string;
    createdAt: Timestamp;
  };
}
