import { getBackoffDelayMs } from './backoff';

/**
 * Runs an asynchronous task on request, never twice at a time, and retries it with backoff until
 * it succeeds. Requests that arrive during a run result in one more run.
 */
export class RetryingTask {
  private isRequested = false;
  private isPaused = true;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | null = null;
  private activeRun: Promise<void> | null = null;

  constructor(
    private readonly run: () => Promise<void>,
    private readonly onError: (error: unknown) => void
  ) {}

  request(): void {
    this.isRequested = true;
    this.startRun();
  }

  resume(): void {
    this.isPaused = false;
    this.retryNow();
  }

  retryNow(): void {
    this.failureCount = 0;
    this.cancelRetry();
    this.startRun();
  }

  pause(): void {
    this.isPaused = true;
    this.cancelRetry();
  }

  /** Resolves when the requested runs have succeeded, or one has failed. */
  async waitUntilIdle(): Promise<void> {
    while (this.activeRun !== null) {
      await this.activeRun;
    }
  }

  private startRun(): void {
    if (!this.isRequested || this.isPaused || this.activeRun || this.retryTimer) {
      return;
    }
    // Deferred, so that the requests of one burst share a run.
    this.activeRun = Promise.resolve()
      .then(() => this.attemptRun())
      .finally(() => {
        this.activeRun = null;
        this.startRun();
      });
  }

  private async attemptRun(): Promise<void> {
    this.isRequested = false;
    try {
      await this.run();
      this.failureCount = 0;
    } catch (error) {
      this.isRequested = true;
      this.scheduleRetry();
      this.onError(error);
    }
  }

  private scheduleRetry(): void {
    if (!this.isPaused) {
      this.failureCount += 1;
      this.retryTimer = setTimeout(() => {
        this.retryTimer = null;
        this.startRun();
      }, getBackoffDelayMs(this.failureCount));
    }
  }

  private cancelRetry(): void {
    if (this.retryTimer !== null) {
      clearTimeout(this.retryTimer);
      this.retryTimer = null;
    }
  }
}
