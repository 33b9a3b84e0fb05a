import { getDateInTimeZone } from '@quadlet/core/dates';
import { formatMonthlyPrice } from '@quadlet/core/listings/format';
import type { TextFlag } from '@quadlet/core/safety/finding';
import { screenText } from '@quadlet/core/safety/screen-text';
import type { Database } from '../../db/database';
import type { FlagReason } from '../../db/tables/safety';
import type { ListingRow } from '../listings/own-listing';
import { getComparablePrices } from '../search/comparable-prices';
import type { ContentSnapshot } from './evidence';
import { formatTimestamp } from './format-timestamp';
import { findEarliestSimilarPhoto } from './similar-photos';

/** A price below this share of the comparable median is flagged. */
const LOW_PRICE_RATIO = 0.5;

const wordingChecks: { textFlag: TextFlag; reason: FlagReason }[] = [
  { textFlag: 'scam', reason: 'scam_wording' },
  { textFlag: 'discrimination', reason: 'discriminatory_wording' },
];

export interface ListingFlag {
  reason: FlagReason;
  /** The phrases, photo id or price. A listing is flagged once for each cause. */
  cause: string;
  note: string;
  /** Shown beside the listing's own photos. */
  comparisonPhoto?: ContentSnapshot['photos'][number];
}

/** Leaves out a phrase that is part of another, since several rules can match the same words. */
function quotePhrases(phrases: string[]): string {
  return [...new Set(phrases)]
    .filter((phrase) => !phrases.some((other) => other !== phrase && other.includes(phrase)))
    .map((phrase) => `“${phrase}”`)
    .join(', ');
}

function findWordingFlags({ title, description }: ListingRow): ListingFlag[] {
  const findings = screenText(`${title}\n${description}`, 'listing');
  return wordingChecks.flatMap(({ textFlag, reason }) => {
    const phrases = findings.filter(({ flag }) => flag === textFlag).map(({ phrase }) => phrase);
    const note = quotePhrases(phrases);
    return note ? [{ reason, cause: note.toLowerCase(), note }] : [];
  });
}

async function findPhotoFlags(db: Database, listing: ListingRow): Promise<ListingFlag[]> {
  const photos = await db
    .selectFrom('photos')
    .select(['id', 'perceptualHash'])
    .where('listingId', '=', listing.id)
    .where('order', 'is not', null)
    .orderBy('order')
    .execute();

  const flags: ListingFlag[] = [];
  for (const [index, photo] of photos.entries()) {
    const original = await findEarliestSimilarPhoto(db, photo.perceptualHash);
    if (!original || original.ownerId === listing.ownerId) continue;
    flags.push({
      reason: 'reused_photo',
      cause: photo.id,
      note: `Photo ${index + 1} matches one that another poster at ${original.campusName} uploaded on ${formatTimestamp(original.createdAt)}.`,
      comparisonPhoto: {
        ...original,
        caption: `The other poster's photo, like photo ${index + 1}`,
      },
    });
  }
  return flags;
}

async function findPriceFlags(
  db: Database,
  listing: ListingRow,
  now: Date,
): Promise<ListingFlag[]> {
  const { id, universityId, space, bedrooms, priceMonthly } = listing;
  if (listing.needsRoom || priceMonthly === null) return [];
  const { timeZone } = await db
    .selectFrom('universities')
    .select('timeZone')
    .where('id', '=', universityId)
    .executeTakeFirstOrThrow();
  const today = getDateInTimeZone(now, timeZone);
  const subject = { universityId, today, space, bedrooms, excludedListingId: id };
  const prices = await getComparablePrices(db, subject);
  if (!prices || priceMonthly >= prices.median * LOW_PRICE_RATIO) return [];

  const note = `${formatMonthlyPrice(priceMonthly)}, against a median of ${formatMonthlyPrice(prices.median)} for ${prices.listingCount} comparable listings.`;
  return [{ reason: 'low_price', cause: String(priceMonthly), note }];
}

export async function findListingFlags(
  db: Database,
  listing: ListingRow,
  now: Date,
): Promise<ListingFlag[]> {
  return [
    ...findWordingFlags(listing),
    ...(await findPhotoFlags(db, listing)),
    ...(await findPriceFlags(db, listing, now)),
  ];
}
