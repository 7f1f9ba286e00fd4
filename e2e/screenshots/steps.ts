// What a scene does to its screen. Controls are named by translation key, so that a step works in
// every language.

import { expect, type Page } from '@playwright/test';

import { i18n } from '../../src/i18n/i18n';
import { chooseFile } from '../support/spreadsheets';
import { isApiRequest } from './variants';

export type Step = (page: Page) => Promise<unknown>;

async function translate(page: Page, key: string, values = {}) {
  return i18n.t(key, { ...values, lng: await page.evaluate(() => navigator.language) });
}

/** Presses the frontmost control whose name contains `text`, such as a record's name. */
export function pressText(text: string): Step {
  return page =>
    page
      .getByRole('button', { name: text })
      .or(page.getByRole('tab', { name: text }))
      .or(page.getByRole('checkbox', { name: text }))
      .or(page.getByRole('switch', { name: text }))
      .last()
      .click();
}

export function press(key: string, values = {}): Step {
  return async page => pressText(await translate(page, key, values))(page);
}

/** For a tab whose name contains a count. */
export function pressTab(index: number): Step {
  return page => page.getByRole('tablist').last().getByRole('tab').nth(index).click();
}

export function fill(labelKey: string, text: string): Step {
  return async page =>
    page
      .getByLabel(await translate(page, labelKey), { exact: true })
      .last()
      .fill(text);
}

export function search(text: string): Step {
  return page => page.getByRole('searchbox').last().fill(text);
}

/** A phone starts selecting from its menu. A desk's table has a checkbox. */
export const selectAll: Step = async page => {
  if (await page.getByRole('navigation').isHidden()) {
    await press('common:actions.more')(page);
    await press('common:selection.start')(page);
  }
  await press('common:selection.all')(page);
};

export function uploadCsv(content: string): Step {
  return async page =>
    chooseFile(page, content, await translate(page, 'transfer:import.file.pick'));
}

export function waitForText(key: string): Step {
  return async page => expect(page.getByText(await translate(page, key)).last()).toBeVisible();
}

/** Answers the requests for `url` with `json`, so that the demo company stays unchanged. */
export function stubResponse(url: string | RegExp, json: unknown): Step {
  return page => page.route(url, route => route.fulfill({ json }));
}

/** Mounts the last rows of a virtualised list that fills the lower half of the screen. */
export const scrollToEnd: Step = async page => {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height * 0.75);
  await page.mouse.wheel(0, 10_000);
};

export const reload: Step = page => page.reload();

/** Leaves every later write unanswered. */
export const holdWrites: Step = page =>
  page.route(isApiRequest, route => (route.request().method() === 'GET' ? route.fallback() : null));

export const disconnect: Step = page => page.route(isApiRequest, route => route.abort());
