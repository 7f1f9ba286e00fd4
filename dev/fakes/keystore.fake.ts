import type { KeystorePort } from '@/lib/ports/keystore.port';

export function createFakeKeystore(): KeystorePort {
  let refreshToken: string | null = null;
  return {
    getRefreshToken: async () => refreshToken,
    async setRefreshToken(token) {
      refreshToken = token;
    },
    async clearRefreshToken() {
      refreshToken = null;
    },
  };
}
