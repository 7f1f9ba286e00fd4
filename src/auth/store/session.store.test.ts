import axios from 'axios';

import { createFakeAdapters } from '../../../dev/fakes/fakeAdapters';
import { COMPANY, USER } from '../../../dev/testing/account';
import { createRouteAdapter } from '../../../dev/testing/createRouteAdapter';
import { createSessionStore } from './session.store';

const REFRESH_TOKEN = 'secret-refresh-token';
const LOGIN = { user: USER, access_token: 'secret-access-token', refresh_token: REFRESH_TOKEN };
const CACHE_KEY = `cache:${USER.id}:query`;
const COMPANY_ROUTES = { 'GET /companies': () => ({ data: { items: [COMPANY] } }) };

/** Signs in, and returns the store of the app's next launch, whose requests go to `routes`. */
async function relaunchSignedIn(routes = {}) {
  const { adapters } = createFakeAdapters();
  axios.defaults.adapter = createRouteAdapter(COMPANY_ROUTES);
  await createSessionStore(adapters).getState().startLogin(LOGIN);
  await adapters.storage.setItem(CACHE_KEY, '{}');

  axios.defaults.adapter = createRouteAdapter(routes);
  const store = createSessionStore(adapters);
  await store.getState().restore();
  return { store, ...adapters };
}

function failRefresh(status, code) {
  return { 'POST /auth/refresh': () => ({ status, data: { code, message: '' } }) };
}

test('startLogin puts the refresh token in the keystore and no token in storage', async () => {
  const { keystore, storage } = await relaunchSignedIn();

  expect(await keystore.getRefreshToken()).toBe(REFRESH_TOKEN);
  expect(JSON.stringify(await storage.getMany(await storage.getAllKeys()))).not.toMatch('secret');
});

test('restore opens the stored company without a connection', async () => {
  const { store } = await relaunchSignedIn();

  expect(store.getState()).toMatchObject({ account: { user: USER }, companyId: COMPANY.id });
});

test.each([
  ['a network failure', {}],
  ['a server error', failRefresh(500, 'internal')],
])('a token refresh that ends in %s keeps the login', async (_, routes) => {
  const { store, keystore } = await relaunchSignedIn(routes);

  await expect(store.getState().refreshCompanies()).rejects.toThrow();

  expect(store.getState().account).not.toBeNull();
  expect(await keystore.getRefreshToken()).toBe(REFRESH_TOKEN);
});

test('a token refresh that the server refuses ends the login', async () => {
  const { store, keystore } = await relaunchSignedIn(failRefresh(401, 'unauthorized'));

  await expect(store.getState().refreshCompanies()).rejects.toThrow();

  expect(store.getState().account).toBeNull();
  expect(await keystore.getRefreshToken()).toBeNull();
});

test('signOut without a connection deletes the token and the cached data', async () => {
  const { store, keystore, storage } = await relaunchSignedIn();

  await store.getState().signOut();

  expect(await keystore.getRefreshToken()).toBeNull();
  expect(await storage.getItem(CACHE_KEY)).toBeNull();
});
