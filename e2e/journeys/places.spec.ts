import type { Page } from '@playwright/test';
import { createStudent } from '@quadlet/dev/testing/fixtures/accounts';
import type { TestServer } from '@quadlet/dev/testing/test-server';
import { importStreets } from '@quadlet/server/features/places/import/import-streets';
import { writeFile } from 'node:fs/promises';
import { getButton, getField, getText } from '../support/device';
import { test as base, expect } from '../support/test';

const test = base.extend<{ editor: Page }>({
  async editor({ server, openDevice }, provide) {
    const page = await openDevice(await createStudent(server));
    await getButton(page, 'Post a listing').first().click();
    await provide(page);
  },
});

const getAddressInput = (page: Page) => getField(page, 'Address');
const getPin = (page: Page) => page.getByRole('img', { name: 'Pin', exact: true });

async function selectImportedAddress({ db }: TestServer, page: Page) {
  const filePath = test.info().outputPath('madison.csv');
  await writeFile(filePath, 'LON,LAT,NUMBER,STREET,CITY\n-89.41,43.06,12,Sample Street,Madison');
  await importStreets(db, filePath);
  await getAddressInput(page).fill('12 sampel st #3');
  await getButton(page, /^12 Sample Street/).click();
}

test('a house-number match sets the pin without a confirmation', async ({ server, editor }) => {
  await selectImportedAddress(server, editor);

  await expect(getAddressInput(editor)).toHaveValue('12 Sample Street #3, Madison, WI');
  await expect(getPin(editor)).toBeVisible();
  await expect(getButton(editor, 'Confirm pin')).toBeHidden();
});

test('typing over a matched address asks to confirm its pin', async ({ server, editor }) => {
  await selectImportedAddress(server, editor);

  await getAddressInput(editor).fill('99 Unlisted Road');

  await expect(getButton(editor, 'Confirm pin')).toBeVisible();
});

test('a street match asks to confirm the pin', async ({ editor }) => {
  await getAddressInput(editor).fill('240 langd');
  await getButton(editor, /^Langdon Street/).click();
  await expect(getText(editor, 'This pin is approximate')).toBeVisible();

  await getButton(editor, 'Confirm pin').click();

  await expect(getText(editor, 'This pin is approximate')).toBeHidden();
});

test('a dragged pin moves to a new address only on request', async ({ editor }) => {
  await getButton(editor, 'Place the pin by hand').click();
  await getPin(editor).dragTo(editor.getByRole('group', { name: 'Pin location' }), {
    targetPosition: { x: 80, y: 80 },
    steps: 5,
  });

  await getAddressInput(editor).fill('240 Langdon St');
  await getButton(editor, /^Langdon Street/).click();
  await expect(getText(editor, 'The pin is still where you put it.')).toBeVisible();

  await getButton(editor, 'Move to address').click();
  await expect(getButton(editor, 'Confirm pin')).toBeVisible();
});

test('offline, the arrow buttons set the pin', async ({ editor }) => {
  await editor.context().setOffline(true);
  await getAddressInput(editor).fill('240 Langdon St');
  await expect(getText(editor, 'Search needs a connection')).toBeVisible();

  await getButton(editor, 'Place the pin by hand').click();
  await getButton(editor, 'Move pin north').click();

  await expect(getButton(editor, 'Confirm pin')).toBeHidden();
});

test('a failed search can be retried', async ({ editor }) => {
  await editor.route('**/geocode?*', (route) => route.abort(), { times: 1 });
  await getAddressInput(editor).fill('240 Langdon St');

  await getButton(editor, 'Retry').click();

  await expect(getButton(editor, /^Langdon Street/)).toBeVisible();
});

test('text that changes within a second of a request is not sent', async ({ editor }) => {
  const sentQueries: (string | null)[] = [];
  await editor.route('**/geocode?*', (route) => {
    sentQueries.push(new URL(route.request().url()).searchParams.get('q'));
    return route.continue();
  });
  await getAddressInput(editor).waitFor();
  await editor.clock.install();
  await editor.clock.pauseAt(Date.now() + 60_000);

  for (const text of ['lan', 'lang', 'langd']) {
    await getAddressInput(editor).fill(text);
    await editor.clock.runFor(500);
  }
  await editor.clock.resume();

  await expect.poll(() => sentQueries).toEqual(['lan', 'langd']);
});
