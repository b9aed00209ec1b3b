import { randomUUID } from 'node:crypto';

import { parseRecord, splitIntoPages } from '@/services/playQueue/storageFormat';
import type { QueuedAction } from '@/services/playQueue/types';
import { buildPlays } from '@/test/scoring/buildPlays';
import { buildScorerGame } from '@/test/support/scorerGame';

import { NETWORK_ERROR } from './support/SimulatedDevice';
import { advanceTime, buildDraft, TestDevice } from './support/TestDevice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const getGameKeys = (device: TestDevice) =>
  [...device.storage.values.keys()].filter((key) => key.includes(device.server.game.id));
const getShownIds = (device: TestDevice) => device.game.getLogRows().map((row) => row.entry.id);

async function openOfflineConsole() {
  const device = await TestDevice.openConsole();
  device.requestError = NETWORK_ERROR;
  return device;
}

test('a play is not shown before it is written', async () => {
  const device = await openOfflineConsole();

  device.actions.recordAction([buildDraft('foul')]);

  expect(device.game.getLogRows()).toEqual([]);
});

test('a failed write is reported', async () => {
  const device = await openOfflineConsole();
  device.storage.getWriteFault = () => 'failBefore';

  await device.record(buildDraft('foul'));

  expect(device.game.sync).toMatchObject({ state: 'saveFailed', unsavedCount: 1 });
  expect(device.game.getLogRows()).toEqual([]);
});

test('failed writes are retried, and keep the order of the taps', async () => {
  const device = await openOfflineConsole();
  device.storage.getWriteFault = () => 'failBefore';
  await device.record(buildDraft('stl'), buildDraft('fg2_made'));

  device.storage.getWriteFault = () => null;
  await advanceTime(MINUTE_MS);
  await device.restart();

  expect(device.game.activePlays.map((play) => play.type)).toEqual(['stl', 'fg2_made']);
});

test('scoring goes on through the server while storage is full', async () => {
  const device = await TestDevice.openConsole();
  device.storage.getWriteFault = () => 'failBefore';

  await device.record(buildDraft('fg3_made'));

  expect(device.server.plays).toHaveLength(1);
  expect(device.game.teams.home.totals.points).toBe(3);
});

describe.each(['failBefore', 'failAfter'] as const)('a crash at a write that would %s', (fault) => {
  /** Scores enough plays to span several pages, and stops all storage at `crashNumber`. */
  async function scoreUntilCrash(crashNumber: number) {
    const device = await openOfflineConsole();
    device.storage.writeCount = 0;
    device.storage.getWriteFault = (writeNumber) => {
      if (writeNumber < crashNumber) return null;
      device.requestError = NETWORK_ERROR;
      return writeNumber === crashNumber ? fault : 'failBefore';
    };
    const hasCrashed = () => device.storage.writeCount >= crashNumber;
    for (let index = 0; index < 26 && !hasCrashed(); index += 1) {
      device.actions.recordAction([buildDraft('to'), buildDraft('stl', 'away-5')]);
      await advanceTime();
      if (index === 22 && !hasCrashed()) await device.reconnect();
    }
    return { device, hasCrashed: hasCrashed() };
  }

  test('loses and doubles nothing that was shown, whichever write it is', async () => {
    let crashNumber = 1;
    for (; ; crashNumber += 1) {
      const { device, hasCrashed } = await scoreUntilCrash(crashNumber);
      const shownIds = getShownIds(device);

      await device.restart();
      await device.reconnect();
      await device.openGame();

      const storedIds = device.server.plays.map((play) => play.id);
      expect(storedIds.slice(0, shownIds.length)).toEqual(shownIds);
      expect(getShownIds(device)).toEqual(storedIds);
      device.queue.stop();
      if (!hasCrashed) break;
    }
    expect(crashNumber).toBeGreaterThan(30);
  });
});

test('an assigned game opens offline after a restart, without having been opened', async () => {
  const device = new TestDevice();
  await device.launch();
  await device.queue.refreshAssignedGames();
  await advanceTime();
  device.requestError = NETWORK_ERROR;

  await device.restart();

  expect(device.queue.getStoredGames()).toHaveLength(1);
  expect(device.game.rosters.home).toHaveLength(7);
});

test('the starters draft survives a restart and is never sent', async () => {
  const device = await TestDevice.openConsole();
  device.actions.setStarterIds(['home-12', 'away-5']);
  await advanceTime(MINUTE_MS);

  await device.restart();

  expect(device.game.starterIds).toEqual(['home-12', 'away-5']);
  expect(device.uploads).toEqual([]);
});

test('unsent plays wait for the user who recorded them', async () => {
  const device = await openOfflineConsole();
  await device.record(buildDraft('foul'));
  device.requestError = null;

  device.userId = 'user-2';
  await device.restart();
  expect(device.server.plays).toEqual([]);

  device.userId = 'user-1';
  await device.restart();
  expect(device.server.plays).toHaveLength(1);
});

test('an idle poll writes nothing', async () => {
  const device = await TestDevice.openConsole();
  await device.record(buildDraft('foul'));
  const { writeCount } = device.storage;

  await advanceTime(MINUTE_MS);

  expect(device.storage.writeCount).toBe(writeCount);
});

describe('pruning', () => {
  async function refreshAfterRestart(device: TestDevice) {
    await device.restart();
    await device.queue.refreshAssignedGames();
    await advanceTime();
  }

  test('removes a final game whose plays are all sent', async () => {
    const device = await TestDevice.openConsole();
    await device.record(buildDraft('foul'));
    device.server.game.status = 'final';

    await refreshAfterRestart(device);

    expect(getGameKeys(device)).toEqual([]);
  });

  test('removes a synced game’s rosters at sign-out', async () => {
    const device = await TestDevice.openConsole();
    await device.restart();

    await device.queue.prepareSignOut();

    expect(getGameKeys(device)).toEqual([]);
  });

  test('keeps a game with unsent plays at sign-out', async () => {
    const device = await openOfflineConsole();
    await device.record(buildDraft('foul'));
    await device.restart();

    await device.queue.prepareSignOut();
    await device.restart();

    expect(device.game.sync.pendingCount).toBe(1);
  });

  test('during a fetch leaves no gap in the log', async () => {
    const device = await TestDevice.openConsole();
    await device.record(buildDraft('foul'), buildDraft('stl'));
    await device.restart();
    const { intercept } = device;
    device.intercept = async (deliver) => {
      device.intercept = intercept;
      await device.gameQueue.pruneRecord();
      return deliver();
    };

    await device.gameQueue.sync.run();

    expect(device.game.getLogRows()).toHaveLength(2);
  });

  test('keeps a final game whose plays need review, however old', async () => {
    const device = await TestDevice.openConsole();
    device.server.game.status = 'final';
    await device.record(buildDraft('foul'));
    jest.setSystemTime(Date.now() + 100 * DAY_MS);

    await refreshAfterRestart(device);

    expect(device.game.reviewActions).toHaveLength(1);
  });
});

test('20 queued games stay far below Android’s storage limits', () => {
  const teamId = randomUUID();
  const buildAction = (index: number): QueuedAction => {
    const deviceTs = Date.now();
    if (index % 4 === 0) {
      const clock = { period: 1, clockSec: 480, isRunning: false, deviceTs };
      return { index, status: 'pending', plays: [], clock };
    }
    const ids = { id: randomUUID(), actionId: randomUUID(), playerId: randomUUID(), teamId };
    const fields = { ...ids, deviceId: '0123456789ab', seq: index, deviceTs, x: 0.1234, y: 0.5678 };
    const plays = buildPlays([{ type: 'fg2_made', ...fields }]);
    return {
      index,
      status: 'pending',
      plays: plays.map((play) => ({ ...play, scorerName: null })),
    };
  };
  // 600 located shots and 200 clock changes.
  const outbox = Array.from({ length: 800 }, (_, index) => buildAction(index));

  const pages = splitIntoPages({ game: buildScorerGame(), log: [], outbox, draft: null });

  const sizes = [...pages.values()].map((page) => Buffer.byteLength(page.serialize()));
  expect(Math.max(...sizes)).toBeLessThan(20_000);
  expect(20 * sizes.reduce((sum, size) => sum + size)).toBeLessThan(4_000_000);
});

test('an outbox page written in format version 1 still loads', () => {
  const row = '["p1","a1","d1",7,1000,2,95,"fg3_made","home","home-12",0.1,0.6]';
  const page = `[{"plays":[${row}],"index":3,"status":"pending"}]`;

  const { outbox } = parseRecord(new Map([['outbox/0', page]]));

  expect(outbox[0]?.plays).toEqual([
    {
      id: 'p1',
      actionId: 'a1',
      deviceId: 'd1',
      seq: 7,
      deviceTs: 1000,
      period: 2,
      clockSec: 95,
      type: 'fg3_made',
      teamId: 'home',
      playerId: 'home-12',
      x: 0.1,
      y: 0.6,
      pointDelta: null,
      targetPlayId: null,
      replacesPlayId: null,
      insertAfterPlayId: null,
      scorerName: null,
    },
  ]);
});
