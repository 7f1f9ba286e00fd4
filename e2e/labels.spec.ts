import type { Page } from '@playwright/test';

import type { TestUser } from './support/accounts';
import { expect, getVisibleText, pressButton, test } from './support/fixtures';
import { joinIds } from './support/hardware';
import {
  decodePageCodes,
  decodePrintedCodes,
  extractPageTexts,
  shareLabelPdf,
} from './support/labels';
import { createAssets } from './support/records';

const LONG_NAME = 'Weatherproof moving head with framing shutters '.repeat(3).slice(0, 120);
const LONGEST_CODE = 'WM-0123456789'.repeat(5).slice(0, 64);

function createAsset({ api }: TestUser, code: string, name: string, is_case = false) {
  return api.post('/assets', { body: { code, name, model: 'Spot 700 Profile', is_case } });
}

function getLinks({ company }: TestUser, assets: { id: string }[]) {
  return assets.map(asset => company.asset_link_prefix + asset.id);
}

async function createPackedCase(user: TestUser, code: string, codePrefix: string) {
  const contents = await createAssets(user, 2, { codePrefix });
  const flightCase = await createAsset(user, code, 'Spot case', true);
  const body = { asset_ids: contents.map(asset => asset.id) };
  await user.api.post('/assets/{id}/pack', { path: { id: flightCase.id }, body });
  return [flightCase, ...contents];
}

async function pairPrinter(page: Page) {
  await pressButton(page, /^Print$/);
  await pressButton(page, 'Simulated printer');
}

test('acceptance 10: layout B gives a shared PDF of 3 labels with QR codes', async ({
  admin,
  openDevice,
}) => {
  const assets = await createAssets(admin, 3);
  const page = await openDevice(admin, `labels/${joinIds(assets)}`);
  await page.getByRole('tab', { name: 'B · Standard' }).click();

  const pdf = await shareLabelPdf(page);

  expect(decodePageCodes(pdf)).toEqual(getLinks(admin, assets));
});

for (const layout of ['A', 'B', 'C']) {
  test(`layout ${layout} keeps the code whole and the QR readable beside a 120-character name`, async ({
    admin,
    openDevice,
  }) => {
    const assets = [
      await createAsset(admin, 'MH-0001', LONG_NAME),
      await createAsset(admin, LONGEST_CODE, LONG_NAME),
    ];
    const page = await openDevice(admin, `labels/${joinIds(assets)}`);
    await page.getByRole('tab', { name: `${layout} · ` }).click();

    const pdf = await shareLabelPdf(page);
    await pairPrinter(page);
    await pressButton(page, 'Print 2 labels');
    await expect(page.getByRole('button', { name: 'Reprint' })).toBeEnabled();

    expect(extractPageTexts(pdf)).toEqual(assets.map(({ code }) => expect.stringContaining(code)));
    expect(decodePageCodes(pdf)).toEqual(getLinks(admin, assets));
    expect(await decodePrintedCodes(page)).toEqual(getLinks(admin, assets));
  });
}

test('names in any script, or with markup and printer commands, appear as text', async ({
  admin,
  openDevice,
}) => {
  const names = [`<b>"R&D's"^XZ`, 'Iluminação', 'Прожектор', '摇头灯'];
  const assets = await Promise.all(
    names.map((name, index) => createAsset(admin, `LT-${index}`, name))
  );
  const page = await openDevice(admin, `labels/${joinIds(assets)}`);

  const pdf = await shareLabelPdf(page);

  expect(extractPageTexts(pdf)).toEqual(names.map(name => expect.stringContaining(name)));
  await expect(page.getByRole('img', { name: 'Label of LT-0' })).toContainText(names[0]);
});

test('an A4 sheet holds 21 standard labels', async ({ admin, openDevice }) => {
  const page = await openDevice(admin, `labels/${joinIds(await createAssets(admin, 22))}`);
  await page.getByRole('tab', { name: 'A4' }).click();

  const pageTexts = extractPageTexts(await shareLabelPdf(page));

  expect(pageTexts.map(text => text.match(/MH-\d{4}/g)?.length)).toEqual([21, 1]);
});

test('printing stops after each case, and a case can be reprinted', async ({
  admin,
  openDevice,
}) => {
  const first = await createPackedCase(admin, 'CASE-1', 'MH-');
  const second = await createPackedCase(admin, 'CASE-2', 'WS-');
  const page = await openDevice(admin, `labels/${joinIds([first[0], second[0]])}`);
  await page.getByRole('switch', { name: 'Also label the contents' }).click();
  await pairPrinter(page);

  await pressButton(page, 'Print CASE-1');
  await pressButton(page, 'Reprint: CASE-1');

  await expect
    .poll(async () => (await decodePrintedCodes(page)).sort())
    .toEqual(getLinks(admin, [...first, ...first]).sort());
  await expect(page.getByRole('button', { name: 'Print CASE-2' })).toBeVisible();
});

test('printing continues at the failed label after the roll ran out', async ({
  admin,
  openDevice,
}) => {
  const assets = await createAssets(admin, 3);
  const page = await openDevice(admin, `labels/${joinIds(assets)}`);
  await pairPrinter(page);
  await page.evaluate(() => window.gearcallDev.printer.failAfter(1, 'paper_out'));
  await pressButton(page, 'Print 3 labels');
  await expect(getVisibleText(page, 'The printer is out of labels.')).toBeVisible();

  await pressButton(page, 'Continue');

  await expect.poll(() => decodePrintedCodes(page)).toEqual(getLinks(admin, assets));
});
