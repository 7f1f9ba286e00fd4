import { resolve } from 'node:path';

import { recreateDatabase } from '../../dev/database';
import { startMailServer } from '../../dev/mailServer';
import { startServer } from '../../dev/server';
import { runCargo } from '../../scripts/command';
import { DATABASE_URL, SERVER_PORT } from './environment';
import { clearMail, storeMail } from './mail';
import { buildWebEntry } from './webBuild';

const PREVIEW_DIRECTORY = resolve('build/preview');

/** Serves the browser preview, which has fake scanning hardware, from the real server. */
export default async function startTestServer() {
  runCargo(['build', '--quiet']);
  buildWebEntry('dev/web', PREVIEW_DIRECTORY);
  await recreateDatabase(DATABASE_URL);
  await clearMail();
  const mailServer = await startMailServer(storeMail);
  const server = await startServer({
    databaseUrl: DATABASE_URL,
    port: SERVER_PORT,
    environment: { WEB_DIRECTORY: PREVIEW_DIRECTORY, SMTP_URL: mailServer.url },
  });
  return async () => {
    await server.stop();
    await mailServer.stop();
  };
}
