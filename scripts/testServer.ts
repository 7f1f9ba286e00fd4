// Runs the server's tests, passing its arguments to `cargo test`.

import { ensureDatabase, getScratchDatabaseUrl } from '../dev/database';
import { runCargo, runScript } from './command';

runScript(async () => {
  const databaseUrl = getScratchDatabaseUrl('test');
  await ensureDatabase(databaseUrl);
  runCargo(['test', ...process.argv.slice(2)], { DATABASE_URL: databaseUrl });
});
