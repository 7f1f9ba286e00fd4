import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Server, type Socket } from 'node:net';

export interface ProxiedConnection {
  client: Socket;
  upstream: Socket;
}

/** Resolves to the loopback port that the system gave `server`. */
export async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Forwards each connection to the address that `getTarget` returns. Closing one side closes both. */
export class TcpProxy {
  protected readonly connections = new Set<ProxiedConnection>();
  private readonly server = createServer({ noDelay: true }, client => this.forward(client));

  constructor(private readonly getTarget: () => { host: string; port: number }) {}

  listen(): Promise<number> {
    return listenOnFreePort(this.server);
  }

  /** Returns how many connections were open. */
  cutConnections(): number {
    const connectionCount = this.connections.size;
    this.connections.forEach(connection => this.cut(connection));
    return connectionCount;
  }

  stop(): void {
    this.server.close();
    this.cutConnections();
  }

  protected forward(client: Socket): ProxiedConnection {
    const upstream = connect({ ...this.getTarget(), noDelay: true });
    const connection = { client, upstream };
    this.connections.add(connection);
    for (const socket of [client, upstream]) {
      socket.on('error', () => this.cut(connection));
      socket.on('close', () => this.cut(connection));
    }
    client.pipe(upstream).pipe(client);
    return connection;
  }

  private cut(connection: ProxiedConnection): void {
    this.connections.delete(connection);
    connection.client.destroy();
    connection.upstream.destroy();
  }
}
