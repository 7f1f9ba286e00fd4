import type { AxiosAdapter } from 'axios';

import { AccessTokenSource } from '@/lib/api/AccessTokenSource';
import { ApiClient } from '@/lib/api/ApiClient';
import type { Schema } from '@/lib/api/types';
import type { Socket, SocketPort } from '@/lib/ports/socket.port';

import { MemoryCompany } from './MemoryCompany';
import { createMemoryRoutes, type MemoryRequest } from './memoryRoutes';

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

type SocketListener = (event: { data?: unknown; code?: number }) => void;

export interface MemoryServer {
  company: MemoryCompany;
  api: ApiClient;
  openSocket: SocketPort;
  /** Each request so far, such as `POST /checks/{id}/scans`. */
  requests: string[];
  /** Answers the next request to `route` with an error, and does not run it. */
  failNextRequest(route: string, status: number, problem: Schema<'Problem'>): void;
}

/** A stand-in for Jest that needs no port or database. `contractTests` keeps it like the real one. */
export function createMemoryServer(): MemoryServer {
  const company = new MemoryCompany();
  const routes = createMemoryRoutes(company);
  const requests: string[] = [];
  const failures = new Map<string, { status: number; data: unknown }>();

  function handleRequest(route: string, request: MemoryRequest): { status: number; data: unknown } {
    const failure = failures.get(route);
    failures.delete(route);
    if (failure) {
      return failure;
    }
    const data = routes[route]?.(request);
    return data === undefined
      ? { status: 404, data: { code: 'not_found', message: 'Not found.' } }
      : { status: 200, data };
  }

  const adapter: AxiosAdapter = async config => {
    const { method = '', url = '', params: query = {}, data: text = 'null' } = config;
    const route = `${method.toUpperCase()} ${url.replace(UUID, '{id}')}`;
    requests.push(route);
    const request = { id: UUID.exec(url)?.[0] ?? '', query, body: JSON.parse(text) as never };
    const { status, data } = handleRequest(route, request);
    const headers = { 'content-type': 'application/json' };
    return { config, status, statusText: '', headers, data: JSON.stringify(data) };
  };

  function openSocket(): Socket {
    const listeners = new Map<string, SocketListener>();
    const emit = (message: Schema<'SocketMessage'>): void =>
      listeners.get('message')?.({ data: JSON.stringify(message) });
    const subscription = company.changes$.subscribe(emit);
    void Promise.resolve().then(() => listeners.get('open')?.({}));
    return {
      addEventListener: (type: string, listener: SocketListener) => listeners.set(type, listener),
      send: () =>
        emit({
          type: 'heartbeat',
          revision: company.revision,
          sync_epoch: company.epoch,
          server_time: new Date().toISOString(),
        }),
      close() {
        subscription.unsubscribe();
        listeners.get('close')?.({ code: 1000 });
      },
    };
  }

  const tokens = new AccessTokenSource(null, async () => 'access-token');
  return {
    company,
    requests,
    openSocket,
    api: new ApiClient({ serverUrl: 'https://gearcall.example.com', tokens, adapter }),
    failNextRequest: (route, status, data) => failures.set(route, { status, data }),
  };
}
