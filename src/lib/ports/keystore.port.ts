/** The device keystore, which holds the refresh token of the signed-in user. */
export interface KeystorePort {
  getRefreshToken(): Promise<string | null>;
  setRefreshToken(token: string): Promise<void>;
  clearRefreshToken(): Promise<void>;
}
