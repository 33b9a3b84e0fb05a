import { formatMonthlyPrice } from '@quadlet/core/listings/format';
import type { TextFlag } from '@quadlet/core/safety/finding';
import { screenText } from '@quadlet/core/safety/screen-text';
import type { Database } from '../../db/database';
import type { FlagReason } from '../../db/tables/safety';
import type { ListingRow } from '../listings/own-listing';
import { listPhotos } from '../photos/photo-set';
import { getComparablePrices } from '../search/comparable-prices';
import { findListingCampus } from '../search/listing-campus';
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
  const photos = await listPhotos(db, { listingId: listing.id });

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
  const { id, space, bedrooms, priceMonthly } = listing;
  if (listing.needsRoom || priceMonthly === null) return [];
  const campus = await findListingCampus(db, id, now);
  if (!campus) return [];

  const subject = { ...campus, space, bedrooms, excludedListingId: id };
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
