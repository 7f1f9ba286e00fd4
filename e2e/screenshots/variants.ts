// The conditions under which every screen is captured.

import type { BrowserContext, BrowserContextOptions } from '@playwright/test';

import { LIMITS } from '../../src/lib/api/generated/limits';
import { DESK_VIEWPORT } from '../support/environment';

export interface Variant {
  device?: BrowserContextOptions;
  /** Changes the responses that the device receives. */
  intercept?: (context: BrowserContext) => Promise<unknown>;
}

const NAME_KEY_PATTERN = /^(name|model|venue|description|subject|\w+_name)$/;
const NAME_PADDING = ' with a very long name that continues across several lines';

export const SERVER_ERROR = {
  status: 500,
  json: { code: 'internal_error', message: 'Something went wrong on the server. Try again.' },
};

export const VARIANTS: Record<string, Variant> = {
  phone: {},
  narrow: { device: { viewport: { width: 320, height: 640 } } },
  dark: { device: { colorScheme: 'dark' } },
  portuguese: { device: { locale: 'pt-BR' } },
  spanish: { device: { locale: 'es-ES' } },
  desk: { device: { viewport: DESK_VIEWPORT } },
  'large-text': { intercept: doubleFontSizes },
  'long-names': { intercept: lengthenNames },
};

export function isApiRequest(url: URL) {
  return !url.pathname.startsWith('/app');
}

/**
 * A browser has no font scale, so this doubles the style sheet's sizes and the constant `fontScale`
 * of react-native-web. Unlike a phone, it also doubles text with a lower `maxFontSizeMultiplier`.
 */
function doubleFontSizes(context: BrowserContext) {
  return context.route('**/*.{css,js}', async route => {
    const response = await route.fetch();
    const body = (await response.text())
      .replace(/(font-size|line-height):([\d.]+)px/g, (_, name, size) => `${name}:${2 * size}px`)
      .replaceAll('fontScale:1,', 'fontScale:2,');
    await route.fulfill({ response, body });
  });
}

function lengthenNames(context: BrowserContext) {
  const padName = (key: string, value: unknown) =>
    NAME_KEY_PATTERN.test(key) && typeof value === 'string' && value !== ''
      ? value.padEnd(LIMITS.Name.max, NAME_PADDING)
      : value;
  return context.route(isApiRequest, async route => {
    const response = await route.fetch();
    const isJson = response.headers()['content-type'] === 'application/json';
    const json = isJson ? JSON.parse(await response.text(), padName) : undefined;
    await route.fulfill({ response, json });
  });
}
