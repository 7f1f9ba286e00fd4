import { expect, type Page } from '@playwright/test';
import WebSocket from 'ws';

import { SimulatedDevice, type SimulatedDeviceOptions } from '../../dev/simulation/SimulatedDevice';
import type { TestUser } from './accounts';
import { pressButton } from './fixtures';
import { createAssets, createEvent } from './records';

/** Creates an event whose pick list has the assets `MH-0001` to `quantity`, and starts its dispatch. */
export async function startDispatch(user: TestUser, quantity: number) {
  const assets = await createAssets(user, quantity);
  const event = await createEvent(user, assets);
  const check = await user.api.post('/checks', { body: { kind: 'dispatch', event_id: event.id } });
  return { assets, event, check };
}

export function startSimulatedDevice(
  { user, company, api }: TestUser,
  options: Partial<SimulatedDeviceOptions> = {}
) {
  const openSocket = url => new WebSocket(url);
  return SimulatedDevice.start({
    userId: user.id,
    companyId: company.id,
    api,
    openSocket,
    ...options,
  });
}

/** Shows each of `items` to the camera of a check session, which is opened first when it is closed. */
export async function scanLabels(page: Page, items: { code: string }[]) {
  const isCameraActive = () => page.evaluate(() => window.gearcallDev.camera.isActive());
  if (!(await isCameraActive())) {
    await pressButton(page, 'Scan labels');
    await expect.poll(isCameraActive).toBe(true);
  }
  for (const { code } of items) {
    await page.evaluate(value => window.gearcallDev.camera.showCode(value), code);
  }
}

export async function expectProgress(page: Page, checkedCount: number, expectedCount: number) {
  const progress = page.getByRole('progressbar', { name: 'Items checked' });
  await expect(progress).toHaveAttribute('aria-valuemax', String(expectedCount));
  await expect(progress).toHaveAttribute('aria-valuenow', String(checkedCount));
}
