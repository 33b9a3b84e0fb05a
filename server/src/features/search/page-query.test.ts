import { getDateInTimeZone } from '@quadlet/core/dates';
import { savedEndpoints } from '@quadlet/core/saved/endpoints';
import type { ListingFilter } from '@quadlet/core/search/filter';
import { createStudent, type TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { createPosterAndSeeker } from '@quadlet/dev/testing/fixtures/listings';
import { blockUser } from '@quadlet/dev/testing/fixtures/safety';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { byNewest } from './ordering';
import { listPageRows } from './page-query';

const server = setUpTestServer();

function listRows({ id, campus }: TestStudent, filter: ListingFilter = {}) {
  const today = getDateInTimeZone(server.clock.now(), campus.timeZone);
  const viewer = { userId: id, universityId: campus.id, today };
  return listPageRows(server.db, viewer, filter, byNewest, undefined);
}

describe('searches that share one statement', () => {
  it('each see only their own campus', async () => {
    const { seeker, listing } = await createPosterAndSeeker(server);
    const outsider = await createStudent(server);

    const pages = await Promise.all([listRows(seeker), listRows(outsider)]);

    expect(pages).toMatchObject([[{ id: listing.id }], []]);
  });

  it('each apply their own blocks', async () => {
    const { poster, seeker, listing } = await createPosterAndSeeker(server);
    await blockUser(poster, seeker);

    const pages = await Promise.all([listRows(poster), listRows(seeker), listRows(poster)]);

    expect(pages).toMatchObject([[{ id: listing.id }], [], [{ id: listing.id }]]);
  });

  it('each mark their own favorites', async () => {
    const { poster, seeker, listing } = await createPosterAndSeeker(server);
    await seeker.api.request(savedEndpoints.addFavorite, { body: { listingId: listing.id } });

    const pages = await Promise.all([listRows(seeker), listRows(poster)]);

    expect(pages).toMatchObject([[{ isSaved: true }], [{ isSaved: false }]]);
  });

  it('each apply their own filter', async () => {
    const { seeker, listing } = await createPosterAndSeeker(server);

    const pages = await Promise.all([listRows(seeker, { maxPrice: 1 }), listRows(seeker)]);

    expect(pages).toMatchObject([[], [{ id: listing.id }]]);
  });
});
