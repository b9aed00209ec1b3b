import * as fc from 'fast-check';

import { FakeScoringServer } from '@/test/support/FakeScoringServer';
import { deriveGame } from '@/utils/scoring/deriveGame';
import type { Play } from '@/utils/scoring/types';

import { runSteps, SCENARIO_SEED, stepsArbitrary } from './support/faultScenario';
import { advanceTime, TestDevice } from './support/TestDevice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const RUN_COUNT = 40;
const SETTLE_MS = 30_000;

function deriveServerGame({ game, plays }: FakeScoringServer) {
  return deriveGame({
    plays: plays.map((play) => ({ ...play, deviceTs: Date.parse(play.deviceTs) }) as Play),
    homeTeamId: game.homeTeam.id,
    awayTeamId: game.awayTeam.id,
    rules: game.rules,
    tracksClock: true,
    period: game.clock?.period ?? 1,
  });
}

test('two faulty devices lose and double no play, and end with the server’s box score', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    jest.clearAllTimers();
    const server = new FakeScoringServer();
    const devices = [
      await TestDevice.openConsole(server),
      await TestDevice.openConsole(server),
    ] as const;

    const { enteredIds, shownIds } = await runSteps(devices, steps);
    await advanceTime(SETTLE_MS);

    const storedIds = server.plays.map((play) => play.id).sort();
    expect(shownIds.filter((id) => !storedIds.includes(id))).toEqual([]);
    expect(storedIds.filter((id) => !enteredIds.includes(id))).toEqual([]);
    for (const { game } of devices) {
      expect(game.sync.state).toBe('sent');
      expect(
        game
          .getLogRows()
          .map((row) => row.entry.id)
          .sort(),
      ).toEqual(storedIds);
      expect(game.teams).toEqual(deriveServerGame(server).teams);
    }
  });

  await fc.assert(property, { seed: SCENARIO_SEED, numRuns: RUN_COUNT });
});
