import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { listingEndpoints } from '@quadlet/core/listings/endpoints';
import { runDuringTransaction } from '@quadlet/dev/testing/concurrent-transaction';
import { createStudent, deleteAccount } from '@quadlet/dev/testing/fixtures/accounts';
import { publishListing } from '@quadlet/dev/testing/fixtures/listings';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { randomUUID } from 'node:crypto';

const server = setUpTestServer();

async function publishAndDeleteAccount() {
  const owner = await createStudent(server);
  const listing = await publishListing(server, owner);
  await deleteAccount(owner);
  await server.waitForJobs();
  return listing;
}

test('the export has each listing with its address and photos', async () => {
  const owner = await createStudent(server);
  const { title, addressText, photos } = await publishListing(server, owner);
  const { url } = await owner.api.request(accountEndpoints.createDataExportLink);
  expect(await (await fetch(url)).json()).toMatchObject({
    listings: [{ title, addressText, photos }],
  });
});

test('the export has what remains of a removed listing', async () => {
  const owner = await createStudent(server);
  const { id, title, approxLat, approxLon } = await publishListing(server, owner);
  await owner.api.request(listingEndpoints.deleteListing, { params: { id } });
  const { url } = await owner.api.request(accountEndpoints.createDataExportLink);
  expect(await (await fetch(url)).json()).toMatchObject({
    listings: [{ title, status: 'removed' }],
    publicPoints: [{ lat: approxLat, lon: approxLon }],
  });
});

test('a listing that is saved during the deletion of its account is refused', async () => {
  const { id, api } = await createStudent(server);
  const deletedAt = server.clock.now();
  const request = runDuringTransaction(
    server.db,
    (transaction) =>
      transaction.updateTable('users').set({ deletedAt }).where('id', '=', id).execute(),
    () => api.request(listingEndpoints.createListing, { params: { id: randomUUID() }, body: {} }),
  );
  await expect(request).rejects.toHaveProperty('problem.status', 401);
});

test("deleting an account deletes its listings' photo files", async () => {
  const { photos } = await publishAndDeleteAccount();
  expect((await fetch(photos[0].url, { method: 'HEAD' })).status).toBe(404);
});

test("deleting an account leaves none of its listings' text or points", async () => {
  const { ownerId, title, description, addressText, lat, approxLat } =
    await publishAndDeleteAccount();
  const storedJson = JSON.stringify([
    await server.db.selectFrom('listings').selectAll().where('ownerId', '=', ownerId).execute(),
    await server.db
      .selectFrom('public_points')
      .selectAll()
      .where('ownerId', '=', ownerId)
      .execute(),
  ]);
  expect(storedJson).toContain('Deleted listing');
  for (const value of [title, description, addressText, lat, approxLat]) {
    expect(storedJson).not.toContain(String(value));
  }
});
