import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { TestUser } from './accounts';
import { pressButton } from './fixtures';

export async function chooseFile(page: Page, content: string | Buffer, button = 'Choose a file') {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, button);
  const buffer = Buffer.from(content);
  await (await chooser).setFiles({ name: 'stock.csv', mimeType: 'text/csv', buffer });
}

export async function downloadFile(page: Page, button: string) {
  const download = page.waitForEvent('download');
  await pressButton(page, button);
  return readFile(await (await download).path());
}

export function importAssets({ api }: TestUser, csv: string) {
  return api.upload('/imports/assets', { body: new Blob([csv]) });
}
