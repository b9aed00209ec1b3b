import { setTimeout as wait } from 'node:timers/promises';

import { expect } from '@playwright/test';
import * as fc from 'fast-check';

import { getData, type ApiUser, type Schemas } from '@/dev/api/client';
import { fetchGameLog } from '@/dev/api/plays';
import { createGameScenario } from '@/dev/api/scenario';
import type { Transport } from '@/services/playQueue/types';
import { runSteps, SCENARIO_SEED, stepsArbitrary } from '@/test/playQueue/support/faultScenario';
import { SimulatedDevice } from '@/test/playQueue/support/SimulatedDevice';
import type { TeamState } from '@/utils/scoring/types';

import { test } from '../support/fixtures';
import { fetchBoxScore } from './support';

const RUN_COUNT = 5;
const TIME_SCALE = 1 / 100;

async function openDevice({ api }: ApiUser, gameId: string): Promise<SimulatedDevice> {
  const path = { game_id: gameId };
  const backend: Transport = {
    uploadBatch: (_gameId, body) =>
      getData(api.POST('/games/{game_id}/plays', { params: { path }, body })),
    fetchLog: (_gameId, query) =>
      getData(api.GET('/games/{game_id}/log', { params: { path, query } })),
    fetchAssignedGames: async () => [],
  };
  const device = new SimulatedDevice(backend, gameId, (durationMs = 0) =>
    wait(durationMs * TIME_SCALE),
  );
  await device.launch();
  await device.gameQueue.sync.run();
  await device.openGame();
  return device;
}

function describeServerTeam({ players, totals, teamFouls }: Schemas['TeamBoxScore']) {
  const playerLines = Object.fromEntries(players.map(({ id, stats }) => [id, stats]));
  return { playerLines, totals, teamFouls };
}

function describeLocalTeam({ playerLines, totals, teamFouls }: TeamState) {
  return { playerLines, totals, teamFouls };
}

for (const [index, steps] of fc
  .sample(stepsArbitrary, { seed: SCENARIO_SEED, numRuns: RUN_COUNT })
  .entries()) {
  test(`two faulty devices end with the real server’s box score, game ${index + 1}`, async ({
    operator,
  }) => {
    const { game } = await createGameScenario(operator);
    const devices = [
      await openDevice(operator, game.id),
      await openDevice(operator, game.id),
    ] as const;

    const { shownIds } = await runSteps(devices, steps);
    // The second round fetches what the other device uploaded in the first.
    for (const device of [...devices, ...devices]) await device.reconnect();
    devices.forEach((device) => device.queue.stop());

    const storedIds = (await fetchGameLog(operator, game.id)).plays.map((play) => play.id).sort();
    const box = await fetchBoxScore(operator, game.id);
    expect(storedIds).toEqual(expect.arrayContaining(shownIds));
    for (const { game: localGame } of devices) {
      expect(
        localGame
          .getLogRows()
          .map((row) => row.entry.id)
          .sort(),
      ).toEqual(storedIds);
      expect(describeLocalTeam(localGame.teams.home)).toEqual(describeServerTeam(box.home));
      expect(describeLocalTeam(localGame.teams.away)).toEqual(describeServerTeam(box.away));
    }
  });
}
