import { sql } from 'kysely';
import type { Database } from '../../db/database';

/** Each band has an index on `photos`. `start` is 1-based, as in SQL. */
const HASH_BANDS = [
  { start: 1, length: 21 },
  { start: 22, length: 21 },
  { start: 43, length: 22 },
];

/** Five differing bits in three bands leave some band with at most one. */
const MAX_HAMMING_DISTANCE = 5;

/** Returns `bits` and each string that differs from it in one bit. */
function listNeighbors(bits: string): string[] {
  const flipBit = (bit: string, index: number) =>
    bits.slice(0, index) + (bit === '0' ? '1' : '0') + bits.slice(index + 1);
  return [bits, ...Array.from(bits, flipBit)];
}

/**
 * Returns the first upload, on any campus, of the published photos that resemble `perceptualHash`.
 * This is multi-index hashing: 67 index probes find every match, among about 27 candidates for
 * each million photos.
 */
export function findEarliestSimilarPhoto(db: Database, perceptualHash: string) {
  const bandMatches = HASH_BANDS.map(({ start, length }) => {
    const neighbors = listNeighbors(perceptualHash.slice(start - 1, start - 1 + length));
    return sql<boolean>`substring("perceptualHash" from ${sql.lit(start)} for ${sql.lit(length)})
      = any(${neighbors}::bit(${sql.lit(length)})[])`;
  });
  const hammingDistance = sql<number>`bit_count("perceptualHash" # ${perceptualHash}::bit(64))`;
  return db
    .with(
      (cte) => cte('matches').materialized(),
      (query) =>
        query
          .selectFrom('photos')
          .select(['listingId', 'id as photoId', 'createdAt'])
          .where((eb) => eb.or(bandMatches))
          .where(hammingDistance, '<=', MAX_HAMMING_DISTANCE)
          .where('order', 'is not', null),
    )
    .selectFrom('matches')
    .innerJoin('listings', 'listings.id', 'matches.listingId')
    .innerJoin('universities', 'universities.id', 'listings.universityId')
    .selectAll('matches')
    .select(['listings.ownerId', 'universities.name as campusName'])
    .where('listings.publishedAt', 'is not', null)
    .orderBy('matches.createdAt')
    .limit(1)
    .executeTakeFirst();
}
