import { once } from 'node:events';
import { createServer } from 'node:net';

import { type RunningServer, type ServerOptions, startServer } from '../server';
import { DatabaseProxy, type WriteStatement } from './DatabaseProxy';
import { listenOnFreePort, TcpProxy } from './TcpProxy';

type Profile = ServerOptions['profile'];

/** One server process, and the proxy that carries its database connections. */
class Instance {
  readonly databaseProxy: DatabaseProxy;
  port = 0;
  private proxiedDatabaseUrl = '';
  private server: RunningServer | null = null;

  constructor(
    databaseUrl: string,
    private readonly profile: Profile
  ) {
    this.databaseProxy = new DatabaseProxy(new URL(databaseUrl));
  }

  async start(): Promise<void> {
    this.proxiedDatabaseUrl = await this.databaseProxy.start();
    await this.startProcess();
  }

  /** Resolves to whether the process was running until the signal. */
  async killAndRestart(): Promise<boolean> {
    await this.server?.stop('SIGKILL');
    const wasRunning = this.server?.process.signalCode === 'SIGKILL';
    await this.startProcess();
    return wasRunning;
  }

  async stop(): Promise<void> {
    await this.server?.stop('SIGKILL');
    this.databaseProxy.stop();
  }

  private async startProcess(): Promise<void> {
    const port = await findFreePort();
    this.port = port;
    this.server = await startServer({
      databaseUrl: this.proxiedDatabaseUrl,
      port,
      profile: this.profile,
      // Every injected fault is logged as a warning.
      environment: { RUST_LOG: 'gearcall_server=error' },
    });
  }
}

/** Two instances on one database, behind a load balancer that has no health check. */
export class Cluster {
  readonly instances: [Instance, Instance];
  private readonly balancer = new TcpProxy(() => this.selectTarget());
  private connectionCount = 0;

  constructor(databaseUrl: string, profile: Profile) {
    this.instances = [new Instance(databaseUrl, profile), new Instance(databaseUrl, profile)];
  }

  /** Resolves to the address of the load balancer. */
  async start(): Promise<string> {
    await Promise.all(this.instances.map(instance => instance.start()));
    return `http://127.0.0.1:${await this.balancer.listen()}`;
  }

  /** Resolves to the next instance that sends `statement`. */
  async waitForStatement(statement: WriteStatement): Promise<Instance> {
    const abort = new AbortController();
    const senders = this.instances.map(async instance => {
      await instance.databaseProxy.waitForStatement(statement, abort.signal);
      return instance;
    });
    return Promise.race(senders).finally(() => abort.abort());
  }

  async stop(): Promise<void> {
    this.balancer.stop();
    await Promise.all(this.instances.map(instance => instance.stop()));
  }

  private selectTarget(): { host: string; port: number } {
    this.connectionCount += 1;
    const [first, second] = this.instances;
    return { host: '127.0.0.1', port: (this.connectionCount % 2 ? first : second).port };
  }
}

async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}
