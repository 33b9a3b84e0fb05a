import { roommateEndpoints } from '@quadlet/core/roommates/endpoints';
import {
  createStudent,
  deleteAccount,
  type TestStudent,
} from '@quadlet/dev/testing/fixtures/accounts';
import { createRoommateProfile } from '@quadlet/dev/testing/fixtures/roommates';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { banUser } from '../safety/sanctions';
import { findRoommateProfile } from './roommate-profiles';

const server = setUpTestServer();
const notFound = { problem: { status: 404, code: 'not_found' } };

const getProfile = (viewer: TestStudent, { id }: TestStudent) =>
  viewer.api.request(roommateEndpoints.getRoommateProfile, { params: { id } });

async function createOwnerAndViewer() {
  const owner = await createStudent(server);
  const viewer = await createStudent(server, { campus: owner.campus });
  return { owner, viewer, profile: await createRoommateProfile(owner) };
}

describe('own profile', () => {
  it('is replaced by each save', async () => {
    const { owner } = await createOwnerAndViewer();

    const profile = await createRoommateProfile(owner, { answers: { pets: 'has_pet' } });

    expect(await owner.api.request(roommateEndpoints.getOwnRoommateProfile)).toEqual({ profile });
  });

  it('can be deleted', async () => {
    const { owner } = await createOwnerAndViewer();

    await owner.api.request(roommateEndpoints.deleteRoommateProfile);

    expect(await findRoommateProfile(server.db, owner.id)).toBeNull();
  });

  it('is erased with the account', async () => {
    const { owner } = await createOwnerAndViewer();

    await deleteAccount(owner);

    expect(await findRoommateProfile(server.db, owner.id)).toBeNull();
  });

  it.each([
    ['bio', { bio: 'Text me at 608-555-0123' }],
    ['answers', { answers: {} }],
  ])('rejects invalid %s', async (fieldName, overrides) => {
    const request = createRoommateProfile(await createStudent(server), overrides);

    await expect(request).rejects.toHaveProperty(['problem', 'fields', fieldName]);
  });
});

describe("another student's profile", () => {
  it('is visible without a profile of my own', async () => {
    const { owner, viewer, profile } = await createOwnerAndViewer();

    expect(await getProfile(viewer, owner)).toEqual({ displayName: 'Ana', profile, fit: null });
  });

  it('includes our fit once I have a profile', async () => {
    const { owner, viewer } = await createOwnerAndViewer();
    await createRoommateProfile(viewer, { answers: { sleep: 'early' } });

    const { fit } = await getProfile(viewer, owner);

    expect(fit?.notes).toEqual([{ habit: 'sleep', outcome: 'shared', text: 'Both early risers' }]);
  });

  it('is not found from another campus', async () => {
    const { owner } = await createOwnerAndViewer();

    await expect(getProfile(await createStudent(server), owner)).rejects.toMatchObject(notFound);
  });

  it('is not found once its owner is banned', async () => {
    const { owner, viewer } = await createOwnerAndViewer();
    await banUser(server.db, owner.id, server.clock.now());

    await expect(getProfile(viewer, owner)).rejects.toMatchObject(notFound);
  });

  it('is not found by a student whom the owner blocked', async () => {
    const { owner, viewer } = await createOwnerAndViewer();
    await server.db
      .insertInto('blocks')
      .values({ blockerId: owner.id, blockedId: viewer.id, createdAt: server.clock.now() })
      .execute();

    await expect(getProfile(viewer, owner)).rejects.toMatchObject(notFound);
  });
});
