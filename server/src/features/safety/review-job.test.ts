import { createStudent, type TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import {
  insertListing,
  publishListing,
  updateListing,
} from '@quadlet/dev/testing/fixtures/listings';
import { createTestPhoto } from '@quadlet/dev/testing/fixtures/photos';
import { getCasePath, signInOperator } from '@quadlet/dev/testing/fixtures/safety';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import fc from 'fast-check';
import sharp from 'sharp';
import { findEarliestSimilarPhoto } from './similar-photos';

const server = setUpTestServer();

/** Returns the flags in the listing's open case. */
async function listOpenFlags(listingId: string) {
  await server.waitForJobs();
  return server.db
    .selectFrom('reports')
    .innerJoin('moderation_cases', 'moderation_cases.id', 'reports.caseId')
    .select(['reason', 'note'])
    .where('targetId', '=', listingId)
    .where('closedAt', 'is', null)
    .execute();
}

describe('wording', () => {
  it.each([
    ['scam_wording', 'Wire the deposit today.', '“Wire the deposit today”'],
    ['discriminatory_wording', 'Lovely house, adults only.', '“adults only”'],
  ])('flags %s with its phrase', async (reason, description, note) => {
    const { id } = await publishListing(server, await createStudent(server), { description });

    expect(await listOpenFlags(id)).toEqual([{ reason, note }]);
  });

  it('does not flag an ordinary listing', async () => {
    const { id } = await publishListing(server, await createStudent(server));

    expect(await listOpenFlags(id)).toEqual([]);
  });

  it('flags wording that an edit adds', async () => {
    const owner = await createStudent(server);
    const { id, version } = await publishListing(server, owner);
    await server.waitForJobs();

    await updateListing(owner, id, { description: 'Christians only.', version });

    expect(await listOpenFlags(id)).toMatchObject([{ reason: 'discriminatory_wording' }]);
  });

  it('does not repeat a dismissed flag after an unrelated edit', async () => {
    const operator = await signInOperator(server);
    const owner = await createStudent(server);
    const { id, version } = await publishListing(server, owner, { description: 'Adults only.' });
    await server.waitForJobs();
    await operator.submitForm(`${await getCasePath(server, id)}/dismiss_case`);

    await updateListing(owner, id, { priceMonthly: 950, version });

    expect(await listOpenFlags(id)).toEqual([]);
  });
});

describe('photos', () => {
  async function publishCopies(firstPoster: TestStudent, secondPoster: TestStudent) {
    const photo = await createTestPhoto();
    const recompressedPhoto = await sharp(photo).resize(200).jpeg({ quality: 50 }).toBuffer();
    return {
      original: await publishListing(server, firstPoster, {}, [photo]),
      copy: await publishListing(server, secondPoster, {}, [recompressedPhoto]),
    };
  }

  it("flags a resized, recompressed copy of another campus's photo", async () => {
    const { copy } = await publishCopies(await createStudent(server), await createStudent(server));

    expect(await listOpenFlags(copy.id)).toMatchObject([{ reason: 'reused_photo' }]);
  });

  it('does not flag the original when it is edited later', async () => {
    const owner = await createStudent(server);
    const { original } = await publishCopies(owner, await createStudent(server));

    await updateListing(owner, original.id, { priceMonthly: 950, version: original.version });

    expect(await listOpenFlags(original.id)).toEqual([]);
  });

  it('does not flag a poster who reuses their own photo', async () => {
    const owner = await createStudent(server);

    const { copy } = await publishCopies(owner, owner);

    expect(await listOpenFlags(copy.id)).toEqual([]);
  });

  it('finds a hash exactly when at most five bits differ', async () => {
    const listing = await insertListing(server, await createStudent(server));
    const { perceptualHash } = await server.db
      .selectFrom('photos')
      .select('perceptualHash')
      .where('listingId', '=', listing.id)
      .executeTakeFirstOrThrow();
    const bitIndexes = fc.uniqueArray(fc.nat(63), { minLength: 3, maxLength: 7 });

    const property = fc.asyncProperty(bitIndexes, async (flippedIndexes) => {
      const bits = [...perceptualHash].map((bit, index) =>
        flippedIndexes.includes(index) ? 1 - Number(bit) : bit,
      );
      const match = await findEarliestSimilarPhoto(server.db, bits.join(''));
      expect(match?.listingId).toBe(flippedIndexes.length <= 5 ? listing.id : undefined);
    });

    await fc.assert(property, { seed: 1 });
  });
});

describe('price', () => {
  async function publishAmongComparables(comparableCount: number, priceMonthly: number) {
    const owner = await createStudent(server);
    for (let index = 0; index < comparableCount; index += 1) {
      await insertListing(server, owner, { priceMonthly: 1000 });
    }
    return publishListing(server, owner, { priceMonthly });
  }

  it('flags less than half of the median', async () => {
    const { id } = await publishAmongComparables(5, 499);

    expect(await listOpenFlags(id)).toEqual([
      {
        reason: 'low_price',
        note: '$499/mo, against a median of $1,000/mo for 5 comparable listings.',
      },
    ]);
  });

  it('does not flag exactly half of the median', async () => {
    const { id } = await publishAmongComparables(5, 500);

    expect(await listOpenFlags(id)).toEqual([]);
  });

  it('does not flag with too few comparable listings', async () => {
    const { id } = await publishAmongComparables(4, 100);

    expect(await listOpenFlags(id)).toEqual([]);
  });
});
