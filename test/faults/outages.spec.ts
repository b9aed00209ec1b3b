import { expect } from '@playwright/test';

import { waitUntil } from '@/dev/stack/waitUntil';

import { test } from './support/cluster';
import { expectNothingLost } from './support/expectNothingLost';
import { Tournament } from './support/Tournament';
import { waitForLatestVersion } from './support/viewerGroups';

test('nothing is lost when PostgreSQL is killed', async ({ cluster }) => {
  const tournament = await Tournament.start(cluster);

  await cluster.postgres.process.kill();
  await waitUntil('40 requests have failed', () => tournament.failureStatuses.length >= 40);
  await cluster.postgres.start();
  await tournament.waitForWholeGame();

  await expectNothingLost(tournament);
});

test('nothing is lost when each API process is killed in turn', async ({ cluster }) => {
  const tournament = await Tournament.start(cluster);

  for (const apiProcess of cluster.apiProcesses) {
    await apiProcess.kill();
    await apiProcess.start();
    await tournament.waitForWholeGame();
  }

  await expectNothingLost(tournament);
});

test('nothing is lost when the worker is killed', async ({ cluster }) => {
  const tournament = await Tournament.start(cluster);

  await cluster.stack.worker.kill();
  await tournament.waitForWholeGame();
  await cluster.stack.worker.start();

  await expectNothingLost(tournament);
});

test('scoring and streams go on while Redis is down', async ({ cluster }) => {
  const tournament = await Tournament.start(cluster);

  await cluster.redis.kill();
  await tournament.waitForWholeGame();
  await waitForLatestVersion(cluster.stack.apiUrl, [...tournament.viewers]);
  await cluster.redis.start();

  await expectNothingLost(tournament);
  expect(tournament.failureStatuses).toEqual([]);
});

test('scoring and streams go on while Redis is frozen', async ({ cluster }) => {
  const tournament = await Tournament.start(cluster);

  process.kill(cluster.redis.pid, 'SIGSTOP');
  try {
    await tournament.waitForWholeGame();
    await waitForLatestVersion(cluster.stack.apiUrl, [...tournament.viewers]);
  } finally {
    process.kill(cluster.redis.pid, 'SIGCONT');
  }

  await expectNothingLost(tournament);
  expect(tournament.failureStatuses).toEqual([]);
});

test('sheets are mailed after an SMTP outage', async ({ cluster }) => {
  const tournament = await Tournament.start(cluster);

  await cluster.stack.smtp.kill();
  await tournament.waitForWholeGame();
  await tournament.waitForWholeGame();
  await cluster.stack.smtp.start();

  await expectNothingLost(tournament);
});
