import { addMember, createCompany } from './support/accounts';
import { moveAssets } from './support/assets';
import { getWindow } from './support/events';
import { expect, getField, getVisibleText, pressButton, test } from './support/fixtures';
import { approveQuote, createQuote } from './support/quotes';
import { createAssets, createClient, createEvent } from './support/records';

test('a new event stores its times in the company’s time zone', async ({ openDevice }) => {
  const admin = await createCompany({ time_zone: 'Pacific/Auckland' });
  await createClient(admin);
  const page = await openDevice(admin, 'events');

  await pressButton(page, 'Create your first event');
  await getField(page, 'Event name').fill('Winter Gala');
  await pressButton(page, 'Client: Choose');
  await pressButton(page, /Harbour Arts Trust/);
  await getField(page, 'Gear leaves').fill('2100-07-01');
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Winter Gala' })).toBeVisible();
  const [event] = (await admin.api.get('/events', {})).items;
  expect([event.start_at, event.end_at]).toEqual(['2100-06-30T20:00:00Z', '2100-07-01T11:00:00Z']);
});

test('extending an event into another lists the assets that clash', async ({
  admin,
  openDevice,
}) => {
  const assets = await createAssets(admin, 2);
  const event = await createEvent(admin, assets, {
    start_at: '2100-06-01T08:00:00Z',
    end_at: '2100-06-02T20:00:00Z',
  });
  await createEvent(admin, assets, {
    name: 'Medical Congress',
    start_at: '2100-06-04T08:00:00Z',
    end_at: '2100-06-05T20:00:00Z',
  });
  const page = await openDevice(admin, `events/edit?id=${event.id}`);

  await getField(page, 'Gear is back').fill('2100-06-04');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /Medical Congress/ })).toContainText(
    'MH-0001, MH-0002'
  );
});

test('adding by model takes the free units and reports the shortage', async ({
  admin,
  openDevice,
}) => {
  const assets = await createAssets(admin, 5);
  await createEvent(admin, assets.slice(0, 2), { name: 'Medical Congress' });
  const event = await createEvent(admin);
  const page = await openDevice(admin, `events/${event.id}/pick-list`);

  await pressButton(page, 'Add your first items');
  await pressButton(page, /By model and quantity/);
  await pressButton(page, /Spot 700 Profile.*3 free/);
  await getField(page, 'Units to add').fill('4');
  await pressButton(page, 'Add to pick list');

  await expect(getVisibleText(page, 'Added 3. 1 unit isn’t free on these dates.')).toBeVisible();
  await expect(getVisibleText(page, '3 to leave')).toBeVisible();
});

test('adding by search keeps the list open for the next item', async ({ admin, openDevice }) => {
  await createAssets(admin, 3);
  const event = await createEvent(admin);
  const page = await openDevice(admin, `events/${event.id}/pick-list`);

  await pressButton(page, 'Add your first items');
  await pressButton(page, /By search/);
  await pressButton(page, /MH-0001/);
  await pressButton(page, /MH-0003/);
  await pressButton(page, 'Close');

  await expect(getVisibleText(page, '2 to leave')).toBeVisible();
});

test('adding by scanning explains an item that another event has reserved', async ({
  admin,
  openDevice,
}) => {
  const assets = await createAssets(admin, 2);
  await createEvent(admin, [assets[0]], { name: 'Medical Congress' });
  const event = await createEvent(admin);
  const page = await openDevice(admin, `events/${event.id}/pick-list/scan`);
  await page.waitForFunction(() => window.gearcallDev.camera.isActive());

  for (const { code } of assets) {
    await page.evaluate(value => window.gearcallDev.camera.showCode(value), code);
  }
  await pressButton(page, 'Add 2 items');

  await expect(getVisibleText(page, 'Reserved for Medical Congress on these dates')).toBeVisible();
  await expect(getVisibleText(page, '1 item added')).toBeVisible();
});

test('removing all units of a model can be undone', async ({ admin, openDevice }) => {
  const event = await createEvent(admin, await createAssets(admin, 3));
  const page = await openDevice(admin, `events/${event.id}/pick-list`);
  await pressButton(page, /Spot 700 Profile/);
  await pressButton(page, 'Remove all');
  await expect(getVisibleText(page, 'What goes on the truck?')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(getVisibleText(page, '3 to leave')).toBeVisible();
});

test('the warehouse sees a changed quote live and adds what is missing', async ({
  admin,
  openDevice,
}) => {
  await createAssets(admin, 10);
  const { id } = await createQuote(admin);
  const event = await approveQuote(admin, { id });
  const page = await openDevice(
    await addMember(admin, 'warehouse'),
    `events/${event.id}/pick-list`
  );
  await expect(getVisibleText(page, '7 of 7')).toBeVisible();

  const quote = await admin.api.get('/quotes/{id}', { path: { id } });
  await admin.api.put('/quotes/{id}', {
    path: { id },
    query: { expected_revision: quote.revision },
    body: { ...quote, lines: [{ ...quote.lines[0], qty: 9 }] },
  });
  await expect(getVisibleText(page, '2 short')).toBeVisible();
  await pressButton(page, 'Add missing');

  await expect(getVisibleText(page, '9 of 9')).toBeVisible();
});

test('assigning a booked person and a small van warns on the event', async ({
  admin,
  openDevice,
}) => {
  const { api } = admin;
  await api.post('/models', { body: { name: 'Spot 700 Profile', weight_kg: '40' } });
  const event = await createEvent(admin, await createAssets(admin, 3));
  const otherEvent = await createEvent(admin, [], { name: 'Medical Congress' });
  const rigger = await api.post('/staff', { body: { name: 'Head rigger' } });
  await api.put('/events/{id}/staff/{staff_id}', {
    path: { id: otherEvent.id, staff_id: rigger.id },
  });
  const page = await openDevice(admin, `events/${event.id}`);

  await pressButton(page, 'No crew assigned');
  await pressButton(page, 'Assign crew');
  await page.getByRole('checkbox', { name: 'Head rigger' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Assign vehicles');
  await pressButton(page, 'New vehicle');
  await getField(page, 'Plate').fill('42-KT-18');
  await getField(page, 'Capacity').fill('100');
  await pressButton(page, 'Save');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');

  await expect(getVisibleText(page, '1 is also on Medical Congress')).toBeVisible();
  await expect(getVisibleText(page, '20 kg over capacity')).toBeVisible();
});

test('an overdue event leads the agenda and starts its return check', async ({
  admin,
  openDevice,
}) => {
  const assets = await createAssets(admin, 2);
  await createEvent(admin);
  const event = await createEvent(admin, assets, { name: 'Winter Gala', ...getWindow(-5, -3) });
  await moveAssets(admin, assets, 'event', event.id);
  const page = await openDevice(await addMember(admin, 'field'), 'events');

  await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText('Overdue returns');
  await pressButton(page, /Winter Gala.*2 items not back · 3 days/);
  await pressButton(page, 'Start return check');

  await expect(page).toHaveURL(/\/checks\//);
  await expect
    .poll(async () => (await admin.api.get('/checks', {})).items)
    .toMatchObject([{ kind: 'return', expected_count: 2 }]);
});

test('cancelling an event says how many items become free', async ({ admin, openDevice }) => {
  const event = await createEvent(admin, await createAssets(admin, 3));
  const page = await openDevice(admin, `events/${event.id}`);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Cancel event');
  await expect(getVisibleText(page, '3 reserved items become free.')).toBeVisible();
  await pressButton(page, 'Cancel event');

  await expect(getVisibleText(page, 'This event was cancelled')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start dispatch check' })).toBeHidden();
});

test('the delivery note lists the codes and no price', async ({ admin, openDevice }) => {
  await createAssets(admin, 7);
  const event = await approveQuote(admin, await createQuote(admin, { name: '<b>Gala</b>' }));
  const page = await openDevice(admin, `events/${event.id}`);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delivery note');

  const pdf = await page.waitForFunction(() => window.gearcallDev.documents.sharedPdfs.at(-1));
  await page.setContent((await pdf.jsonValue()).html);
  await expect(page.locator('tbody')).toContainText('MH-0007');
  await expect(page.getByText('<b>Gala</b>')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/19\.99|444\.46|\$/);
});

test('a listed event opens offline and starts its dispatch check', async ({
  admin,
  openDevice,
}) => {
  await createEvent(admin, await createAssets(admin, 3));
  const page = await openDevice(admin, 'events');
  await expect(getVisibleText(page, 'Harbour Jazz Festival')).toBeVisible();
  await page.context().setOffline(true);
  // The banner moves the list down, so a press must not start before it appears.
  await expect(getVisibleText(page, 'Offline — 0 pending')).toBeVisible();

  await pressButton(page, /Harbour Jazz Festival/);
  await pressButton(page, 'Start dispatch check');

  await expect(page).toHaveURL(/\/checks\//);
});

test('a pick list that was never opened shows its models and units offline', async ({
  admin,
  openDevice,
}) => {
  const assets = await createAssets(admin, 3);
  const page = await openDevice(admin, 'events');
  const download = page.waitForResponse(
    async response =>
      /sync.*pick-list/.test(response.url()) && (await response.text()).includes(assets[0].id)
  );
  await createEvent(admin, assets);
  await download;
  await expect(getVisibleText(page, 'Harbour Jazz Festival')).toBeVisible();
  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'Offline — 0 pending')).toBeVisible();

  await pressButton(page, /Harbour Jazz Festival/);
  await pressButton(page, 'Pick list');
  await pressButton(page, /Spot 700 Profile 3 to leave/);

  await expect(getVisibleText(page, /^MH-/)).toHaveText(['MH-0001', 'MH-0002', 'MH-0003']);
});
