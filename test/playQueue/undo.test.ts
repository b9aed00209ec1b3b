import type { Play } from '@/utils/scoring/types';

import { advanceTime, buildDraft, TestDevice } from './support/TestDevice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const getActiveTypes = (device: TestDevice) => device.game.activePlays.map((play) => play.type);
const getFirstPlay = (device: TestDevice) => device.game.getLogRows()[0]?.subject as Play;

async function pressUndo(device: TestDevice, pressCount = 1) {
  for (let count = 0; count < pressCount; count += 1) device.actions.undo();
  await advanceTime();
}

test('there is nothing to undo in an empty log', async () => {
  const device = await TestDevice.openConsole();

  await pressUndo(device);

  expect(device.game.undo).toBeNull();
  expect(device.game.getLogRows()).toEqual([]);
});

test.each([
  [0, 'Undo', 1],
  [1, 'Redo', 0],
  [2, 'Undo', 1],
  [5, 'Redo', 0],
])('after %i presses the button offers %s and %i foul counts', async (pressCount, verb, fouls) => {
  const device = await TestDevice.openConsole();
  await device.record(buildDraft('foul'));

  await pressUndo(device, pressCount);

  expect(device.game.undo).toEqual({ verb, label: 'Foul #12' });
  expect(device.game.teams.home.totals.fouls).toBe(fouls);
  expect(device.server.plays).toHaveLength(1 + pressCount);
});

test('replacing all five players takes one Undo', async () => {
  const device = await TestDevice.openConsole();
  const starterIds = ['home-12', 'home-3', 'home-7', 'home-21', 'home-00'];
  const benchIds = ['1', '2', '4', '5', '6'].map((jersey) =>
    device.actions.addPlayer({ teamId: 'home', jersey }),
  );
  device.actions.setStarterIds(starterIds);
  device.actions.startGame();
  device.actions.recordAction([
    ...starterIds.map((id) => buildDraft('sub_out', id)),
    ...benchIds.map((playerId) => ({ ...buildDraft('sub_in'), playerId })),
  ]);

  await pressUndo(device);

  expect(device.game.teams.home.onCourtPlayerIds).toEqual(starterIds);
});

test('Undo skips another scorer’s later play', async () => {
  const device = await TestDevice.openConsole();
  await device.record(buildDraft('foul'));
  device.server.addPlays([buildDraft('stl', 'away-5')]);
  await device.reconnect();

  await pressUndo(device);

  expect(getActiveTypes(device)).toEqual(['stl']);
});

test('after an Undo, earlier actions can be undone one by one', async () => {
  const device = await TestDevice.openConsole();
  await device.record(buildDraft('stl'), buildDraft('fg2_made'), buildDraft('ast', 'home-3'));
  await pressUndo(device);
  expect(device.game.previousUndoLabel).toBe('Two #12');

  device.actions.undoPrevious();
  await advanceTime();

  expect(getActiveTypes(device)).toEqual(['stl']);
  expect(device.game.previousUndoLabel).toBe('Steal #12');
});

test('voiding an old play from the log offers no step further back', async () => {
  const device = await TestDevice.openConsole();
  await device.record(buildDraft('stl'), buildDraft('fg2_made'));

  device.actions.voidPlays([getFirstPlay(device)]);
  await advanceTime();

  expect(device.game.previousUndoLabel).toBeNull();
});

test('Undo of a correction brings the original back', async () => {
  const device = await TestDevice.openConsole();
  await device.record(buildDraft('fg2_made'));
  device.actions.correctPlay(getFirstPlay(device), { type: 'fg3_made' });

  await pressUndo(device);

  expect(getActiveTypes(device)).toEqual(['fg2_made']);
});

test('a play that two scorers voided is restored by one action', async () => {
  const device = await TestDevice.openConsole();
  await device.record(buildDraft('foul'));
  device.server.addPlays([{ type: 'void', targetPlayId: getFirstPlay(device).id }]);
  await pressUndo(device);

  device.actions.restorePlays([getFirstPlay(device)]);
  await advanceTime();

  expect(getActiveTypes(device)).toEqual(['foul']);
});

test('an inserted play follows its anchor and takes its clock', async () => {
  const device = await TestDevice.openConsole();
  await device.record({ ...buildDraft('fg2_miss'), clockSec: 400 }, buildDraft('foul'));

  device.actions.insertPlay(getFirstPlay(device), buildDraft('oreb'));
  await advanceTime();

  expect(device.game.activePlays[1]).toMatchObject({ type: 'oreb', clockSec: 400 });
});

test('Redo of an earlier period’s end leaves the clock alone', async () => {
  const device = await TestDevice.openConsole();
  device.actions.endPeriod({ startsNextPeriod: true });
  device.actions.setClock({ period: 3, clockSec: 180 });
  await advanceTime();
  device.actions.voidPlays([getFirstPlay(device)]);

  await pressUndo(device);

  expect(device.game.clock).toMatchObject({ period: 3, clockSec: 180 });
});

test('an offensive foul moved to another player takes its turnover along', async () => {
  const device = await TestDevice.openConsole();
  device.actions.recordAction([buildDraft('foul'), buildDraft('to')]);
  await advanceTime();

  device.actions.correctPlay(getFirstPlay(device), { playerId: 'home-3' });
  await advanceTime();

  expect(device.game.teams.home.playerLines['home-3']).toMatchObject({ fouls: 1, turnovers: 1 });
});

describe('a period that was ended by mistake', () => {
  async function endPeriodEarly() {
    const device = await TestDevice.openConsole();
    device.actions.setClock({ clockSec: 332 });
    device.actions.endPeriod({ startsNextPeriod: true });
    await advanceTime();
    await device.restart();
    return device;
  }

  test('gets its clock back with Undo', async () => {
    const device = await endPeriodEarly();

    await pressUndo(device);

    expect(device.game.clock).toMatchObject({ period: 1, clockSec: 332, isRunning: false });
  });

  test('stays ended after Undo if another scorer ended it too', async () => {
    const device = await endPeriodEarly();
    device.server.addPlays([{ type: 'period_end', period: 1, clockSec: 0 }]);
    await device.openGame();

    await pressUndo(device);

    expect(device.game.clock).toMatchObject({ period: 2, clockSec: 480 });
  });

  test('ends again with Redo', async () => {
    const device = await endPeriodEarly();

    await pressUndo(device, 2);

    expect(device.game.clock).toMatchObject({ period: 2, clockSec: 480 });
  });
});
