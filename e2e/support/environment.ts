import which from 'which';

import { getScratchDatabaseUrl } from '../../dev/database';

/** The tests use other ports and another database than `npm run dev`, so both can run at once. */
export const SERVER_PORT = Number(process.env.PORT ?? 8080) + 1000;
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
export const DATABASE_URL = getScratchDatabaseUrl('e2e');

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const DESK_VIEWPORT = { width: 1280, height: 800 };

export const CHROMIUM_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--disable-gpu', '--disable-quic'],
};
