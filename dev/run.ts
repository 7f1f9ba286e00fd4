// `npm run dev`: runs the server, a mail inbox, Metro and the browser preview until Ctrl-C.

import concurrently from 'concurrently';

import { runCargo, runScript } from '../scripts/command';
import { ensureDatabase, getDatabaseUrl } from './database';
import { loadDemoCompany } from './demo/loadDemoCompany';
import { DEMO_PASSWORD, DEMO_ROLES, getDemoEmail } from './demo/logins';
import { printMail, startMailServer } from './mailServer';
import { startServer } from './server';

const SERVER_PORT = Number(process.env.PORT ?? 8080);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);
const METRO_PORT = Number(process.env.RCT_METRO_PORT ?? 8081);
const PREVIEW_ORIGIN = `http://localhost:${PREVIEW_PORT}`;

runScript(async () => {
  const databaseUrl = getDatabaseUrl();
  await ensureDatabase(databaseUrl);
  runCargo(['build']);

  let isDemoLoaded = false;
  const mailServer = await startMailServer(mail => isDemoLoaded && printMail(mail));
  const server = await startServer({
    databaseUrl,
    port: SERVER_PORT,
    // A phone on the same network reaches the server at Metro's host.
    environment: { BIND_ADDRESS: '0.0.0.0', PUBLIC_URL: PREVIEW_ORIGIN, SMTP_URL: mailServer.url },
  });
  try {
    await loadDemoCompany(server.url);
    isDemoLoaded = true;
    printAddresses();
    await runBundlers();
  } finally {
    await server.stop();
    await mailServer.stop();
  }
});

/** Resolves on Ctrl-C. When one bundler fails, stops the other and rejects. */
async function runBundlers(): Promise<void> {
  const viteOptions = `--config vite.config.mts --port ${PREVIEW_PORT} --strictPort --logLevel warn`;
  const commands = [
    { name: 'preview', command: `vite dev/web ${viteOptions}` },
    { name: 'metro', command: `react-native start --port ${METRO_PORT} --no-interactive` },
  ];
  await concurrently(commands, { killOthersOn: ['failure', 'success'] }).result.catch(() => {
    throw new Error('Metro or the browser preview stopped.');
  });
}

function printAddresses(): void {
  console.log(`
  Browser preview  ${PREVIEW_ORIGIN}/app/
  API              http://localhost:${SERVER_PORT}
  Metro            http://localhost:${METRO_PORT}
  Mail             is printed here

  Test logins, all with the password ${DEMO_PASSWORD}:
${DEMO_ROLES.map(role => `    ${getDemoEmail(role)}`).join('\n')}
`);
}
