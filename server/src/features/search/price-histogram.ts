import type { PriceHistogram } from '@quadlet/core/search/results';

/** Each bar's width is a multiple of this many dollars. */
export const PRICE_STEP = 50;
const MAX_SCALED_BAR_COUNT = 30;
/** The prices above this share go in the last bar, so that an outlier cannot flatten the rest. */
const SCALED_SHARE = 0.95;

interface PriceBucket {
  /** A multiple of `PRICE_STEP`. */
  price: number;
  listingCount: number;
}

function findHighestScaledPrice(buckets: PriceBucket[]): number {
  const totalCount = buckets.reduce((sum, bucket) => sum + bucket.listingCount, 0);
  let runningCount = 0;
  for (const bucket of buckets.toSorted((first, second) => first.price - second.price)) {
    runningCount += bucket.listingCount;
    if (runningCount >= totalCount * SCALED_SHARE) return bucket.price;
  }
  return 0;
}

export function buildPriceHistogram(buckets: PriceBucket[]): PriceHistogram {
  const stepCount = findHighestScaledPrice(buckets) / PRICE_STEP + 1;
  const barWidth = Math.ceil(stepCount / MAX_SCALED_BAR_COUNT) * PRICE_STEP;
  const overflowIndex = Math.ceil((stepCount * PRICE_STEP) / barWidth);
  const counts = new Array<number>(overflowIndex + 1).fill(0);
  for (const { price, listingCount } of buckets) {
    const index = Math.min(Math.floor(price / barWidth), overflowIndex);
    counts[index] = (counts[index] ?? 0) + listingCount;
  }
  return { barWidth, counts };
}
