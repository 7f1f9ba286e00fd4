import type * as Keychain from 'react-native-keychain';

import type { KeystorePort } from '../ports/keystore.port';

const SERVICE = 'com.gearcall.app.session';
const ACCOUNT = 'refresh_token';

export function createNativeKeystore(keychain: typeof Keychain): KeystorePort {
  return {
    async getRefreshToken() {
      const credentials = await keychain.getGenericPassword({ service: SERVICE });
      return credentials === false ? null : credentials.password;
    },
    async setRefreshToken(token) {
      const result = await keychain.setGenericPassword(ACCOUNT, token, {
        service: SERVICE,
        // A refresh may finish after the screen locks. A backup must not carry the token.
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (result === false) {
        throw new Error(`The keystore rejected the refresh token for service ${SERVICE}`);
      }
    },
    async clearRefreshToken() {
      await keychain.resetGenericPassword({ service: SERVICE });
    },
  };
}
