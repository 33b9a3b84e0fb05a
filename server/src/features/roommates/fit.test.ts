import { computeFit, UNKNOWN_FIT_SCORE } from '@quadlet/core/roommates/fit';
import { createStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { insertListing, updateListing } from '@quadlet/dev/testing/fixtures/listings';
import {
  createRoommateProfile,
  roommateProfileArbitrary,
} from '@quadlet/dev/testing/fixtures/roommates';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import fc from 'fast-check';
import { buildFitScore, getFitsByUserId } from './fit';
import { deleteRoommateProfile, saveRoommateProfile } from './roommate-profiles';

const server = setUpTestServer();

async function createListingAndViewer() {
  const owner = await createStudent(server);
  const viewer = await createStudent(server, { campus: owner.campus });
  return { owner, viewer, listing: await insertListing(server, owner, { type: 'roommate' }) };
}

async function queryFitScore(viewerId: string, listingId: string) {
  const fitScore = await buildFitScore(server.db, viewerId);
  if (!fitScore) return null;
  const { score } = await server.db
    .selectFrom('listings')
    .select(fitScore.as('score'))
    .where('id', '=', listingId)
    .executeTakeFirstOrThrow();
  return score;
}

describe('buildFitScore', () => {
  it('agrees with computeFit for any two profiles', async () => {
    const { owner, viewer, listing } = await createListingAndViewer();
    const profilePairs = fc.tuple(roommateProfileArbitrary, roommateProfileArbitrary);

    await fc.assert(
      fc.asyncProperty(profilePairs, async ([viewerProfile, ownerProfile]) => {
        await saveRoommateProfile(server.db, viewer.id, viewerProfile);
        await saveRoommateProfile(server.db, owner.id, ownerProfile);

        const expectedScore = computeFit(viewerProfile, ownerProfile).score;
        expect(await queryFitScore(viewer.id, listing.id)).toBe(expectedScore);
      }),
      { seed: 1 },
    );
  });

  it('is neutral for an owner without a profile', async () => {
    const { viewer, listing } = await createListingAndViewer();
    await createRoommateProfile(viewer);

    expect(await queryFitScore(viewer.id, listing.id)).toBe(UNKNOWN_FIT_SCORE);
  });

  it('is neutral once the owner has deleted their profile', async () => {
    const { owner, viewer, listing } = await createListingAndViewer();
    await createRoommateProfile(viewer);
    await createRoommateProfile(owner);

    await deleteRoommateProfile(server.db, owner.id);

    expect(await queryFitScore(viewer.id, listing.id)).toBe(UNKNOWN_FIT_SCORE);
  });

  it.each([
    { oldType: 'sublet', newType: 'roommate', isNeutral: false },
    { oldType: 'roommate', newType: 'sublet', isNeutral: true },
  ] as const)(
    'follows a change of type from $oldType to $newType',
    async ({ oldType, newType, isNeutral }) => {
      const { owner, viewer } = await createListingAndViewer();
      await createRoommateProfile(viewer);
      const profile = await createRoommateProfile(owner);
      const listing = await insertListing(server, owner, { type: oldType });

      await updateListing(owner, listing.id, { type: newType });

      const expectedScore = isNeutral ? UNKNOWN_FIT_SCORE : computeFit(profile, profile).score;
      expect(await queryFitScore(viewer.id, listing.id)).toBe(expectedScore);
    },
  );

  it("is neutral for the viewer's own listing", async () => {
    const { owner, listing } = await createListingAndViewer();
    await createRoommateProfile(owner);

    expect(await queryFitScore(owner.id, listing.id)).toBe(UNKNOWN_FIT_SCORE);
  });

  it('is null for a viewer without a profile', async () => {
    const { viewer, listing } = await createListingAndViewer();

    expect(await queryFitScore(viewer.id, listing.id)).toBeNull();
  });
});

describe('getFitsByUserId', () => {
  it('omits the viewer and students without a profile', async () => {
    const { owner, viewer } = await createListingAndViewer();
    const studentWithoutProfile = await createStudent(server, { campus: owner.campus });
    await createRoommateProfile(owner);
    await createRoommateProfile(viewer);

    const userIds = [owner.id, viewer.id, studentWithoutProfile.id];
    const fits = await getFitsByUserId(server.db, viewer.id, userIds);

    expect([...fits.keys()]).toEqual([owner.id]);
  });
});
