import { AccessTokenSource } from './AccessTokenSource';
import { ApiClient } from './ApiClient';

const CLIENT_INPUT = { body: { kind: 'company', name: 'Beacon Hall' } };

function respond(status, data, contentType = 'application/json') {
  return { status, data, headers: { 'content-type': contentType } };
}

function createClient(adapter, tokens = undefined) {
  return new ApiClient({ serverUrl: 'https://gearcall.example.com', adapter, tokens });
}

test('concurrent requests with an expired token share one refresh', async () => {
  const refresh = jest.fn(async () => 'new');
  const api = createClient(
    async ({ headers }) =>
      headers.Authorization === 'Bearer new'
        ? respond(200, { items: [] })
        : respond(401, { code: 'unauthorized', message: '' }),
    new AccessTokenSource('expired', refresh)
  );

  await Promise.all([api.get('/clients', {}), api.get('/companies', {})]);

  expect(refresh).toHaveBeenCalledTimes(1);
});

test('create repeats the idempotency key after a lost response, and not after a success', async () => {
  const adapter = jest.fn(async () => respond(200, {})).mockRejectedValueOnce(new Error('timeout'));
  const api = createClient(adapter);

  await api.create('/clients', CLIENT_INPUT).catch(() => undefined);
  await api.create('/clients', CLIENT_INPUT);
  await api.create('/clients', CLIENT_INPUT);

  const [lost, retried, next] = adapter.mock.calls.map(([c]) => c.headers['Idempotency-Key']);
  expect(retried).toBe(lost);
  expect(next).not.toBe(lost);
});

test('an HTML page with status 200 is not a refusal', async () => {
  const api = createClient(async () => respond(200, '<html>', 'text/html'));

  await expect(api.get('/clients', {})).rejects.toMatchObject({ isRefusal: false });
});

test('a failed download carries the message of the server', async () => {
  const problem = { code: 'forbidden', message: 'Sua função não permite isso.' };
  const bytes = Uint8Array.from(Buffer.from(JSON.stringify(problem)));
  const api = createClient(async () => respond(403, bytes.buffer));

  await expect(api.download('/clients', {})).rejects.toMatchObject({ problem });
});

test('upload sends a React Native blob unchanged', async () => {
  const adapter = jest.fn(async () => respond(200, {}));
  // Like React Native's `Blob`, this class has no `Symbol.toStringTag`.
  class NativeBlob {}
  const body = new NativeBlob();

  await createClient(adapter).upload('/imports/assets/preview', { body });

  expect(adapter.mock.calls[0][0].data).toBe(body);
});
