/** Holds one login's access token in memory. Concurrent callers share one refresh. */
export class AccessTokenSource {
  private accessToken: string | null;
  private pendingRefresh: Promise<string> | null = null;
  private readonly requestAccessToken: () => Promise<string>;

  constructor(accessToken: string | null, requestAccessToken: () => Promise<string>) {
    this.accessToken = accessToken;
    this.requestAccessToken = requestAccessToken;
  }

  async getToken(): Promise<string> {
    if (this.accessToken === null) {
      this.pendingRefresh ??= this.requestAccessToken().finally(() => {
        this.pendingRefresh = null;
      });
      this.accessToken = await this.pendingRefresh;
    }
    return this.accessToken;
  }

  /** Makes the next `getToken` refresh, unless `rejectedToken` has already been replaced. */
  discardToken(rejectedToken: string): void {
    if (this.accessToken === rejectedToken) {
      this.accessToken = null;
    }
  }
}
