import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { findFreePort, LOOPBACK_HOST } from './network';
import { OUTPUT_DIRECTORY } from './paths';
import { Stack, type StackOptions } from './Stack';

const ROUTINE_LINE_PATTERN = /\[info|^Mail to|Warm shutdown|^\s*$/;

function printUnusualLine(name: string, line: string): void {
  if (!ROUTINE_LINE_PATTERN.test(line)) console.error(`[${name}] ${line}`);
}

/** A stack on loopback with its own ports, database and Redis keys, which `stop` removes. */
export class TestStack extends Stack {
  static async create(overrides: Partial<StackOptions> = {}): Promise<TestStack> {
    const runId = randomBytes(6).toString('hex');
    return new TestStack({
      ports: {
        api: await findFreePort(),
        smtp: await findFreePort(),
        identityProvider: await findFreePort(),
      },
      bindHost: LOOPBACK_HOST,
      publicHost: LOOPBACK_HOST,
      runDirectory: path.join(OUTPUT_DIRECTORY, `stack-${runId}`),
      redisKeyPrefix: `tallyhoop-test-${runId}`,
      databaseName: `tallyhoop_test_${runId}`,
      onLine: printUnusualLine,
      ...overrides,
    });
  }

  override async stop(): Promise<void> {
    await super.stop();
    await rm(this.options.runDirectory, { recursive: true, force: true });
    await this.removeStorage();
  }
}
