import { randomUUID } from 'node:crypto';

import type { TestUser } from './support/accounts';
import { expect, getVisibleText, pressButton, test } from './support/fixtures';
import { createAssets, createEvent } from './support/records';

const LAST_YEAR = new Date().getUTCFullYear() - 1;

function addEntry({ api }: TestUser, kind: 'receivable' | 'payable', amount: string) {
  const body = { kind, amount, description: 'Hire', due_date: `${LAST_YEAR}-01-15` };
  return api.post('/finance/entries', { body });
}

/** Covers the whole of last year. */
function createYearLongEvent(admin: TestUser, assets: { id: string }[]) {
  return createEvent(admin, assets, {
    start_at: `${LAST_YEAR}-01-01T00:00:00Z`,
    end_at: `${LAST_YEAR + 1}-01-01T00:00:00Z`,
  });
}

async function chooseLastYear(page) {
  await page.getByText('Last 12 months').click();
  await pressButton(page, 'Last year');
}

test('revenue and margin follow the chosen period', async ({ admin, openDevice }) => {
  await addEntry(admin, 'receivable', '1000');
  await addEntry(admin, 'payable', '250');
  const page = await openDevice(admin, 'reports');
  await expect(getVisibleText(page, 'No revenue or costs in this period')).toBeVisible();

  await chooseLastYear(page);

  await expect(page.getByRole('img', { name: /Chart of revenue/ })).toBeVisible();
  await expect(getVisibleText(page, 'Margin 75%').first()).toBeVisible();
});

test('utilisation shows the booked share of a model', async ({ admin, openDevice }) => {
  await createYearLongEvent(admin, (await createAssets(admin, 4)).slice(0, 1));
  const page = await openDevice(admin, 'reports');
  await chooseLastYear(page);

  await page.getByText('Utilisation', { exact: true }).click();

  await expect(
    page.getByRole('button', { name: 'Spot 700 Profile 25% 4 units · 1 event' })
  ).toBeVisible();
});

test('losses list the event at which an asset was lost', async ({ admin, openDevice }) => {
  const [asset] = await createAssets(admin, 1);
  const event = await createYearLongEvent(admin, [asset]);
  const move = { asset_id: asset.id, at: new Date().toISOString() };
  await admin.api.post('/assets/moves', {
    body: {
      moves: [
        { ...move, id: randomUUID(), status: 'event', event_id: event.id },
        { ...move, id: randomUUID(), status: 'lost' },
      ],
    },
  });
  const page = await openDevice(admin, 'reports');
  await chooseLastYear(page);

  await page.getByText('Losses', { exact: true }).click();

  await expect(page.getByRole('button', { name: /^Harbour Jazz Festival 1 lost/ })).toBeVisible();
});
