import { readFileSync, writeFileSync } from 'node:fs';

/** With `--check`, a generator compares its output with the committed files and writes nothing. */
export const IS_CHECK = process.argv.includes('--check');

export function writeGeneratedFile(path: string, content: string): void {
  if (!IS_CHECK) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    throw new Error(`${path} is stale. Run npm run generate.`);
  }
}
