import { execFileSync } from 'node:child_process';

export function buildWebEntry(entryDirectory: string, outputDirectory: string) {
  const options = [
    '--config',
    'vite.config.mts',
    '--outDir',
    outputDirectory,
    '--logLevel',
    'error',
  ];
  execFileSync('npx', ['vite', 'build', entryDirectory, ...options], { stdio: 'inherit' });
}
