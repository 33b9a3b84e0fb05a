import type { Generated } from 'kysely';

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
  };
  university_domains: { domain: string; universityId: string };
}
