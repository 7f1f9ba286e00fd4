// Writes server/openapi.json from the server's handlers.

import { execFileSync } from 'node:child_process';

import { runCargo, runScript } from './command';
import { writeGeneratedFile } from './generatedFile';

runScript(async () => {
  runCargo(['build']);
  const document = execFileSync('server/target/debug/gearcall-server', ['openapi'], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  writeGeneratedFile('server/openapi.json', document);
});
