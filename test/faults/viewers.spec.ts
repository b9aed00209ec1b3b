import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { signInLogin } from '@/dev/api/client';
import { sendPlays } from '@/dev/api/plays';
import { buildPlayerPlay, createGameScenario } from '@/dev/api/scenario';
import { simulatePlays } from '@/dev/demo/simulatePlays';

import { test, type Cluster } from './support/cluster';
import { expectNothingLost } from './support/expectNothingLost';
import { Tournament } from './support/Tournament';
import { Viewer } from './support/Viewer';
import { closeViewers, createViewers, waitForLatestVersion } from './support/viewerGroups';

/** A game in its last period, whose document has a realistic size. */
async function startLiveGame({ stack }: Cluster) {
  const operator = await signInLogin(stack.apiUrl, randomUUID());
  const scenario = await createGameScenario(operator);
  const gameId = scenario.game.id;
  await sendPlays(operator, gameId, simulatePlays(scenario, { progress: 0.9 }));
  const rebound = buildPlayerPlay(scenario.home, '12', 'dreb', { period: 4, clockSec: 30 });
  return { gameId, recordPlay: () => sendPlays(operator, gameId, [rebound]) };
}

function readMemoryMb(pid: number): number {
  return Number(execFileSync('ps', ['-o', 'rss=', '-p', String(pid)], { encoding: 'utf8' })) / 1024;
}

test('a viewer that stops reading delays nobody and skips to the latest version', async ({
  cluster,
}) => {
  // Enough documents to fill the kernel's socket buffers several times.
  const playCount = 800;
  const { apiUrl } = cluster.stack;
  const { gameId, recordPlay } = await startLiveGame(cluster);
  const [stalledViewer, otherViewer] = [new Viewer([apiUrl], gameId), new Viewer([apiUrl], gameId)];
  await waitForLatestVersion(apiUrl, [stalledViewer, otherViewer]);

  stalledViewer.pauseReading();
  for (let index = 0; index < playCount; index += 1) await recordPlay();
  await waitForLatestVersion(apiUrl, [otherViewer]);
  stalledViewer.resumeReading();
  await waitForLatestVersion(apiUrl, [stalledViewer]);
  closeViewers([stalledViewer, otherViewer]);

  expect(stalledViewer.documentCount).toBeLessThan(otherViewer.documentCount * 0.75);
});

test('memory stays bounded while viewers keep joining and leaving', async ({ cluster }) => {
  const { apiUrl, api } = cluster.stack;
  const { gameId, recordPlay } = await startLiveGame(cluster);
  async function cycleViewers(roundCount: number): Promise<number> {
    for (let round = 0; round < roundCount; round += 1) {
      const viewers = createViewers(500, [apiUrl], gameId);
      await recordPlay();
      await waitForLatestVersion(apiUrl, viewers);
      closeViewers(viewers);
    }
    return readMemoryMb(api.pid);
  }

  const warmMemoryMb = await cycleViewers(10);
  const finalMemoryMb = await cycleViewers(30);

  console.log(
    `Memory: ${warmMemoryMb.toFixed()} MB, and ${finalMemoryMb.toFixed()} MB 15,000 viewers later`,
  );
  // An open stream takes about 60 KB, so keeping one in twenty would add more than this.
  expect(finalMemoryMb - warmMemoryMb).toBeLessThan(40);
});

test('2,000 viewers reconnect at once while scoring goes on', async ({ cluster }) => {
  const { apiUrls, apiProcesses, stack } = cluster;
  const { gameId, recordPlay } = await startLiveGame(cluster);
  // All start on the second process, and fail over to the first.
  const viewers = createViewers(2000, [...apiUrls].reverse(), gameId);
  await waitForLatestVersion(stack.apiUrl, viewers);
  const tournament = await Tournament.start(cluster);

  await apiProcesses[1].kill();
  const killedAt = Date.now();
  await recordPlay();
  await waitForLatestVersion(stack.apiUrl, viewers);
  console.log(`All viewers had the latest version ${Date.now() - killedAt} ms after the kill`);
  await apiProcesses[1].start();
  closeViewers(viewers);

  await expectNothingLost(tournament);
});

test('an API process with 500 open streams stops within 5 seconds', async ({ cluster }) => {
  const { apiUrl, api } = cluster.stack;
  const { gameId } = await startLiveGame(cluster);
  const viewers = createViewers(500, [apiUrl], gameId);
  await waitForLatestVersion(apiUrl, viewers);

  const signalledAt = Date.now();
  await api.stop();
  const shutdownMs = Date.now() - signalledAt;
  closeViewers(viewers);
  await api.start();

  console.log(`Shutdown took ${shutdownMs} ms`);
  expect(shutdownMs).toBeLessThan(5000);
});
