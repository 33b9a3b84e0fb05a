import type { Point } from '@quadlet/core/geo';

/** A campus as a data file describes it. */
export interface CampusRecord extends Point {
  /** Identifies the row across versions of its file, such as `ipeds:104151`. */
  sourceKey: string;
  name: string;
  city: string | null;
  state: string | null;
  countyCode: string | null;
  enrollment: number;
  /** The first is the campus's own domain. Others may be shared with a whole university system. */
  domains: string[];
}
