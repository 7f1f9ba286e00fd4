import { expect, type Page } from '@playwright/test';

import type { Schema } from '../../src/lib/api/types';
import type { TestUser } from './accounts';
import { pressButton } from './fixtures';
import { createClient } from './records';

/** The fields of the quote that totals 444.46. */
const EXAMPLE_PRICING = {
  discount_percent: '12.5',
  tax_percent: '21',
  lines: [{ model: 'Spot 700 Profile', qty: 7, days: 3, unit_price: '19.99' }],
};

/** Creates a quote for 1 to 3 June 2100. */
export async function createQuote(user: TestUser, fields: Partial<Schema<'QuoteInput'>> = {}) {
  const body = {
    client_id: fields.client_id ?? (await createClient(user)).id,
    start_date: '2100-06-01',
    end_date: '2100-06-03',
    venue: 'Pier 4 Main Stage',
    ...EXAMPLE_PRICING,
    ...fields,
  };
  return user.api.post('/quotes', { body });
}

export function approveQuote({ api }: TestUser, { id }: { id: string }) {
  return api.post('/quotes/{id}/approve', { path: { id } });
}

/** Presses the editor's share button, in any language, and returns the document. */
export async function shareQuotePdf(page: Page) {
  const getPdf = () => page.evaluate(() => window.gearcallDev.documents.sharedPdfs.at(-1));
  await pressButton(page, /PDF/);
  await expect.poll(getPdf).toBeDefined();
  return getPdf();
}
