import { getBackoffDelayMs } from './backoff';

/**
 * Runs an asynchronous task on request, never twice at a time, and retries it with backoff until
 * it succeeds. Requests that arrive during a run result in one more run, which starts at least
 * `minIntervalMs` after that one did.
 */
export class RetryingTask {
  private isRequested = false;
  private isPaused = true;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | null = null;
  private intervalTimer: ReturnType<typeof setTimeout> | null = null;
  private activeRun: Promise<void> | null = null;

  constructor(
    private readonly run: () => Promise<void>,
    private readonly onError: (error: unknown) => void,
    private readonly minIntervalMs: number = 0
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
    this.endInterval();
  }

  /** Resolves when the requested runs have succeeded, or one has failed. It skips their intervals. */
  async waitUntilIdle(): Promise<void> {
    do {
      await this.activeRun;
      this.endInterval();
    } while (this.activeRun !== null);
  }

  private startRun(): void {
    const isWaiting = this.retryTimer !== null || this.intervalTimer !== null;
    if (!this.isRequested || this.isPaused || this.activeRun !== null || isWaiting) {
      return;
    }
    if (this.minIntervalMs > 0) {
      this.intervalTimer = setTimeout(() => this.endInterval(), this.minIntervalMs);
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

  private endInterval(): void {
    if (this.intervalTimer !== null) {
      clearTimeout(this.intervalTimer);
      this.intervalTimer = null;
      this.startRun();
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
