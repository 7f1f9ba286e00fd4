// Checks the server's SQL against a newly migrated database and writes server/.sqlx.

import { dropDatabase, getScratchDatabaseUrl, recreateDatabase } from '../dev/database';
import { runCargo, runScript } from './command';
import { IS_CHECK } from './generatedFile';

runScript(async () => {
  const environment = { DATABASE_URL: getScratchDatabaseUrl('sqlx') };
  await recreateDatabase(environment.DATABASE_URL);
  try {
    runCargo(['sqlx', 'migrate', 'run'], environment);
    runCargo(['sqlx', 'prepare', ...(IS_CHECK ? ['--check'] : [])], environment);
  } finally {
    await dropDatabase(environment.DATABASE_URL);
  }
});
