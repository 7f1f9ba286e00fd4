import { EventEmitter, once } from 'node:events';
import type { Socket } from 'node:net';

import { parse, serialize } from 'pg-protocol';

import { type ProxiedConnection, TcpProxy } from './TcpProxy';

/** A read begins with an isolation level and ends with a rollback, so these mark only writes. */
export const WRITE_STATEMENTS = ['BEGIN', 'COMMIT'] as const;
export type WriteStatement = (typeof WRITE_STATEMENTS)[number];

const WRITE_MESSAGES = WRITE_STATEMENTS.map(statement => ({
  statement,
  bytes: serialize.query(statement),
}));

/** The SQLSTATE fields of "already a transaction in progress" and of the idle transaction timeout. */
const LEAKED_TRANSACTION_FIELDS = ['C25001\0', 'C25P03\0'];

const SETTINGS_QUERY = `SELECT concat(current_setting('app.company_id', true),
  current_setting('app.user_id', true), current_setting('app.revision', true))`;

export interface SessionState {
  isInTransaction: boolean;
  /** The values of the settings that identify a company, a user and a write, concatenated. */
  settings: string;
}

/** Stands between a server and PostgreSQL, and reads their unencrypted traffic. */
export class DatabaseProxy extends TcpProxy {
  /** How often PostgreSQL reported that an earlier request had left its transaction open. */
  leakedTransactionCount = 0;
  private readonly statements = new EventEmitter();

  constructor(private readonly databaseUrl: URL) {
    super(() => ({ host: databaseUrl.hostname, port: Number(databaseUrl.port || 5432) }));
  }

  /** Resolves to the address of the database through the proxy. */
  async start(): Promise<string> {
    const url = new URL(this.databaseUrl);
    url.host = `127.0.0.1:${await this.listen()}`;
    url.searchParams.set('sslmode', 'disable');
    return url.href;
  }

  /** Resolves when `statement` has been forwarded, before its answer can arrive. */
  async waitForStatement(statement: WriteStatement, signal: AbortSignal): Promise<void> {
    await once(this.statements, statement, { signal });
  }

  /** Queries each pooled session on the server's own connection, which the server then loses. */
  inspectSessions(): Promise<SessionState[]> {
    return Promise.all([...this.connections].map(inspectSession));
  }

  protected override forward(client: Socket): ProxiedConnection {
    const connection = super.forward(client);
    client.on('data', (chunk: Buffer) => {
      for (const { statement, bytes } of WRITE_MESSAGES) {
        if (chunk.includes(bytes)) {
          this.statements.emit(statement);
        }
      }
    });
    connection.upstream.on('data', (chunk: Buffer) => {
      if (LEAKED_TRANSACTION_FIELDS.some(field => chunk.includes(field))) {
        this.leakedTransactionCount += 1;
      }
    });
    return connection;
  }
}

function inspectSession({ client, upstream }: ProxiedConnection): Promise<SessionState> {
  client.unpipe(upstream);
  upstream.unpipe(client);
  return new Promise((resolve, reject) => {
    let settings = '';
    parse(upstream, message => {
      if (message instanceof Error) {
        reject(message);
      } else if (message.name === 'dataRow' && 'fields' in message) {
        settings = String(message.fields);
      } else if (message.name === 'readyForQuery' && 'status' in message) {
        resolve({ isInTransaction: message.status !== 'I', settings });
      }
    }).catch(reject);
    upstream.resume().write(serialize.query(SETTINGS_QUERY));
  });
}
