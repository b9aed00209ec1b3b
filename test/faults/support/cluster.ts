import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';

import { test as base } from '@playwright/test';

import { ManagedProcess } from '@/dev/stack/ManagedProcess';
import { findFreePort, LOOPBACK_HOST } from '@/dev/stack/network';
import { OUTPUT_DIRECTORY } from '@/dev/stack/paths';
import { TestStack } from '@/dev/stack/TestStack';

import { PrivatePostgres } from './PrivatePostgres';

export const DATABASE_NAME = 'tallyhoop';

export type Cluster = Awaited<ReturnType<typeof createCluster>>;

/** Its own PostgreSQL and Redis, two production API processes, a worker and an SMTP catcher. */
export async function createCluster(name: string) {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const log = createWriteStream(path.join(OUTPUT_DIRECTORY, `faults-${name}.log`));
  const onLine = (processName: string, line: string) => log.write(`[${processName}] ${line}\n`);

  const postgres = new PrivatePostgres(await findFreePort());
  const redisPort = await findFreePort();
  const redis = new ManagedProcess({
    name: 'redis',
    command: 'redis-server',
    args: ['--bind', LOOPBACK_HOST, '--port', String(redisPort), '--save', ''],
    spawnOptions: {},
    port: redisPort,
    onLine,
  });
  const stack = await TestStack.create({
    apiFactory: 'tallyhoop.main:create_production_app',
    databaseName: DATABASE_NAME,
    environment: {
      DATABASE_URL: postgres.getUrl(DATABASE_NAME),
      REDIS_URL: `redis://${LOOPBACK_HOST}:${redisPort}`,
      MAIL_RETRY_DELAY_SECONDS: '3',
      // A stored PDF is rebuilt when its links change, so a restored cluster needs the same origin.
      PUBLIC_URL: 'https://tallyhoop.example.com',
    },
    onLine,
  });
  const secondApiPort = await findFreePort();
  const secondApi = stack.addApiProcess('second api', secondApiPort);

  return {
    postgres,
    redis,
    stack,
    apiProcesses: [stack.api, secondApi] as const,
    apiUrls: [stack.apiUrl, `http://${LOOPBACK_HOST}:${secondApiPort}`],
    async startStorage() {
      await Promise.all([postgres.start(), redis.start()]);
    },
    async remove() {
      // After a failed test a server may be down. Its data is removed with it below.
      await stack.stop().catch((error) => onLine('clean-up', String(error)));
      await Promise.all([postgres.remove(), redis.kill()]);
      log.end();
    },
  };
}

/** The tests share one cluster. The runner replaces it after a failure. */
export const test = base.extend<object, { cluster: Cluster }>({
  cluster: [
    async ({}, provide, { workerIndex }) => {
      const cluster = await createCluster(String(workerIndex));
      try {
        await cluster.startStorage();
        await cluster.stack.start();
        await provide(cluster);
      } finally {
        await cluster.remove();
      }
    },
    { scope: 'worker' },
  ],
});
