import { createNativeKeystore } from './keystore.adapter';

function createKeychain() {
  const entries = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    setGenericPassword: async (_account, password, { service }) =>
      entries.set(service, { password }),
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
}

test('getRefreshToken returns the stored token', async () => {
  const keystore = createNativeKeystore(createKeychain());

  await keystore.setRefreshToken('token');

  expect(await keystore.getRefreshToken()).toBe('token');
});

test('getRefreshToken returns null after clearRefreshToken', async () => {
  const keystore = createNativeKeystore(createKeychain());
  await keystore.setRefreshToken('token');

  await keystore.clearRefreshToken();

  expect(await keystore.getRefreshToken()).toBeNull();
});

test('setRefreshToken rejects when the keychain reports a failure', async () => {
  const keystore = createNativeKeystore({
    ...createKeychain(),
    setGenericPassword: async () => false,
  });

  await expect(keystore.setRefreshToken('token')).rejects.toThrow('rejected the refresh token');
});
