import { createStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { publishListing, updateListing } from '@quadlet/dev/testing/fixtures/listings';
import { buildAvailability } from '@quadlet/dev/testing/fixtures/search';
import { setUpDeployment } from './deployment';

const deployment = setUpDeployment();

it.each(['America/Los_Angeles', 'Asia/Tokyo'])(
  'dates do not shift through an edit on a server in %s',
  async (timeZone) => {
    await deployment.startNode({ TZ: timeZone });
    const owner = await createStudent(deployment);
    const dates = buildAvailability('06-01', '08-15');
    const { id } = await publishListing(deployment, owner, dates);

    const editedListing = await updateListing(owner, id, { priceMonthly: 850 });

    expect(editedListing).toMatchObject(dates);
  },
);
