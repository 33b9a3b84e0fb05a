import type { Generated } from 'kysely';

export type Position = [lon: number, lat: number];

export interface PlacesTables {
  /** One imported file or bundled data set. Loading it again replaces its places. */
  place_sources: { id: Generated<number>; name: string; version: string | null };
  places: {
    id: Generated<number>;
    sourceId: number;
    lat: number;
    lon: number;
    /** A town's number of ZIP codes, which is the only measure of its size in the data. */
    zipCount: Generated<number>;
    /** An `area` is a neighbourhood or a landmark. */
    kind: 'street' | 'area' | 'town' | 'zip';
    name: string;
    city: string | null;
    state: string | null;
    searchKey: string;
  };
  /** House numbers along `path`. A single address has equal numbers and one position. */
  address_ranges: {
    streetId: number;
    fromNumber: number;
    toNumber: number;
    side: 'left' | 'right' | null;
    zip: string | null;
    path: Position[];
  };
}
