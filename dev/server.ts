import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

const START_TIMEOUT_MS = 60_000;

export interface ServerOptions {
  databaseUrl: string;
  port: number;
  profile?: 'debug' | 'release';
  /** Further settings, such as `WEB_DIRECTORY` or `SMTP_URL`. */
  environment?: NodeJS.ProcessEnv;
}

export interface RunningServer {
  url: string;
  process: ChildProcess;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Starts the built server on loopback, and resolves once it answers. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { databaseUrl, port, profile = 'debug', environment } = options;
  const url = `http://127.0.0.1:${port}`;
  if (await isHealthy(url)) {
    throw new Error(`Another server is running on port ${port}. Stop it, or set PORT.`);
  }
  const child = spawn(resolve(`server/target/${profile}/gearcall-server`), {
    env: {
      RUST_LOG: 'warn',
      BIND_ADDRESS: '127.0.0.1',
      PUBLIC_URL: url,
      ...environment,
      DATABASE_URL: databaseUrl,
      PORT: String(port),
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exited = once(child, 'exit');

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    child.kill(signal);
    await exited;
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`The server did not start on port ${port}.`);
    }
    await delay(100);
  }
  return { url, process: child, stop };
}

async function isHealthy(url: string): Promise<boolean> {
  const response = await fetch(`${url}/health`).catch(() => null);
  return response?.ok ?? false;
}
