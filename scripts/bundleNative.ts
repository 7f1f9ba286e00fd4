/** Checks the phone build as far as is possible without Xcode or the Android SDK. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const OUTPUT_DIRECTORY = path.resolve('build/native');
const DEV_DIRECTORY = path.resolve('dev');
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface AutolinkingConfig {
  project: Record<Platform, object | null>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function runCommand(file: string, args: string[]): string {
  return execFileSync(file, args, { encoding: 'utf8', maxBuffer: Infinity });
}

function runReactNative(command: string, options: Record<string, string> = {}): string {
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', command, ...args]);
}

function getHermescPath(): string {
  const relativePath = HERMESC_PATHS[process.platform];
  if (relativePath === undefined) {
    throw new Error(`hermes-compiler has no binary for platform "${process.platform}"`);
  }
  return path.resolve('node_modules/hermes-compiler/hermesc', relativePath);
}

function checkAutolinking(config: AutolinkingConfig, platform: Platform): void {
  if (!config.project[platform]) {
    throw new Error(`Autolinking found no ${platform} project`);
  }
  const packageNames = Object.keys(config.dependencies);
  const unlinkedNames = packageNames.filter(
    name => !config.dependencies[name]?.platforms[platform]
  );
  if (unlinkedNames.length > 0) {
    throw new Error(`Packages are not autolinked for ${platform}: ${unlinkedNames.join(', ')}`);
  }
  console.log(`${platform}: ${packageNames.length} packages autolinked`);
}

function checkSourceMap(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devSources = sources.filter(source =>
    path.resolve(source).startsWith(DEV_DIRECTORY + path.sep)
  );
  if (devSources.length > 0) {
    throw new Error(`${sourceMapPath} lists modules from dev/: ${devSources.join(', ')}`);
  }
}

function buildBundle(platform: Platform): void {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(directory, 'index.hbc');
  mkdirSync(directory, { recursive: true });

  runReactNative('codegen', { platform, outputPath: path.join(directory, 'codegen') });
  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': path.join(directory, 'assets'),
  });
  checkSourceMap(sourceMapPath);
  runCommand(getHermescPath(), ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath]);

  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of bytecode in ${path.relative('.', bytecodePath)}`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
const autolinkingConfig: AutolinkingConfig = JSON.parse(runReactNative('config'));
for (const platform of PLATFORMS) {
  checkAutolinking(autolinkingConfig, platform);
  buildBundle(platform);
}
