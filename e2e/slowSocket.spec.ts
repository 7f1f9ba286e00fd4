import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import WebSocket from 'ws';

import { queryDatabase, type TestUser } from './support/accounts';
import { SERVER_URL } from './support/environment';
import { expect, test } from './support/fixtures';

/** At 4 kB a change, this is more than the kernel buffers for one connection. */
const CHANGE_COUNT = 4000;
/** Below the 128 changes by which a socket may lag. */
const BATCH_SIZE = 100;

async function openSocket({ api, company }: TestUser) {
  const socket = new WebSocket(`${SERVER_URL.replace('http', 'ws')}/ws?company=${company.id}`);
  const changes: unknown[] = [];
  socket.on('message', data => {
    const message = JSON.parse(String(data));
    if (message.type !== 'heartbeat') {
      changes.push(message.revision);
    }
  });
  await once(socket, 'open');
  socket.send(JSON.stringify({ access_token: await api.options.tokens.getToken() }));
  await once(socket, 'message');
  return { socket, changes };
}

/** Announces changes as another instance does, which is much faster than making the writes. */
async function publishChanges({ company }: TestUser, revisions: number[]) {
  const ids = Array.from({ length: 100 }, () => randomUUID());
  const payloads = revisions.map(revision =>
    JSON.stringify({
      instance_id: randomUUID(),
      company_id: company.id,
      change: { type: 'asset.updated', revision, ids },
    })
  );
  await queryDatabase(
    "SELECT pg_notify('gearcall_changes', payload) FROM unnest($1::text[]) AS payload",
    [payloads]
  );
}

test('a socket that stops reading is dropped while another receives every change', async ({
  admin,
}) => {
  const stalled = await openSocket(admin);
  const reading = await openSocket(admin);
  const revisions = Array.from({ length: CHANGE_COUNT }, (_, index) => index + 1);
  stalled.socket.pause();

  for (let start = 0; start < CHANGE_COUNT; start += BATCH_SIZE) {
    await publishChanges(admin, revisions.slice(start, start + BATCH_SIZE));
    await expect.poll(() => reading.changes.length, { intervals: [10] }).toBe(start + BATCH_SIZE);
  }
  stalled.socket.resume();

  await expect.poll(() => stalled.socket.readyState).toBe(WebSocket.CLOSED);
  expect(stalled.changes.length).toBeLessThan(CHANGE_COUNT);
  expect(reading.changes).toEqual(revisions);
  reading.socket.close();
});
