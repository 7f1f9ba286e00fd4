import { expect, type Page } from '@playwright/test';

import type { FakeTag } from '../../dev/fakes/tagPopulation';
import { getVisibleText, pressButton } from './fixtures';

/** Pairs the simulated handheld on the Reader settings screen. */
export async function pairReader(page: Page) {
  await pressButton(page, 'Pair a reader');
  await pressButton(page, 'Simulated handheld');
  await expect(getVisibleText(page, 'Reader connected')).toBeVisible();
}

/** A read waits for the writes before it, which a page load would otherwise abort. */
export function waitForStorageWrites(page: Page) {
  return page.evaluate(async () => {
    const waitForResult = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await waitForResult(indexedDB.open('gearcall'));
    const [storeName] = database.objectStoreNames;
    await waitForResult(database.transaction(storeName).objectStore(storeName).count());
  });
}

/** Restarts the app at `path`, and waits until it has reconnected to the paired reader. */
export async function restartWithReader(page: Page, path: string) {
  await waitForStorageWrites(page);
  await page.goto(path);
  await page.waitForFunction(() => window.gearcallDev?.reader.isConnected());
}

export function placeTags(page: Page, tags: FakeTag[]) {
  return page.evaluate(value => window.gearcallDev.reader.setTags(value), tags);
}

export function setTriggerPressed(page: Page, isPressed: boolean) {
  return page.evaluate(value => window.gearcallDev.reader.setTriggerPressed(value), isPressed);
}

/** Holds the tag `uid` to the phone, once the app waits for one. */
export async function presentNfcTag(page: Page, uid: string) {
  await page.waitForFunction(() => window.gearcallDev.nfc.isListening());
  await page.evaluate(value => window.gearcallDev.nfc.presentTag(value), uid);
}

export function joinIds(assets: { id: string }[]) {
  return assets.map(asset => asset.id).join(',');
}
