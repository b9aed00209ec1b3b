import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Polls `isMet`, and throws an error that names `condition` after `timeoutMs`. */
export async function waitUntil(
  condition: string,
  isMet: () => boolean | Promise<boolean>,
  timeoutMs = 120_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isMet())) {
    if (Date.now() > deadline) {
      throw new Error(`Timeout after ${timeoutMs} ms waiting until ${condition}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
