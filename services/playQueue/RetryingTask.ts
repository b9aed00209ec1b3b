const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 15_000;

/** Doubles with each failure up to a cap, less up to half of it as jitter. */
export function getBackoffMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (1 - Math.random() / 2);
}

/** Runs one attempt at a time, and repeats a failed one with backoff and no attempt limit. */
export class RetryingTask {
  private failureCount = 0;
  private isRequested = false;
  private activeRun: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  /**
   * @param attempt Resolves to whether it succeeded, and never rejects.
   * @param getIntervalMs The delay before the next run after a success, or null for no next run.
   */
  constructor(
    private readonly attempt: () => Promise<boolean>,
    private readonly getIntervalMs: () => number | null = () => null,
  ) {}

  /** Resolves once an attempt that started after this call has ended, in success or failure. */
  run(): Promise<void> {
    this.cancelTimer();
    this.isRequested = true;
    this.activeRun ??= this.runRequestedAttempts();
    return this.activeRun;
  }

  cancelTimer(): void {
    clearTimeout(this.timer);
  }

  private async runRequestedAttempts(): Promise<void> {
    // Yields so that `activeRun` is set before an attempt can call run() again.
    await Promise.resolve();
    while (this.isRequested) {
      this.isRequested = false;
      this.failureCount = (await this.attempt()) ? 0 : this.failureCount + 1;
    }
    this.activeRun = null;
    const delayMs = this.failureCount > 0 ? getBackoffMs(this.failureCount) : this.getIntervalMs();
    if (delayMs !== null) this.timer = setTimeout(() => void this.run(), delayMs);
  }
}
