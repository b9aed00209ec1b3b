import { POLL_INTERVAL_MS } from '@/services/playQueue/GameSync';
import { getRemainingSeconds } from '@/utils/gameClock';

import { NETWORK_ERROR } from './support/SimulatedDevice';
import { advanceTime, buildDraft, TestDevice } from './support/TestDevice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const HOUR_MS = 3_600_000;
const readClock = (device: TestDevice) =>
  getRemainingSeconds(device.game.clock, device.actions.getServerTime());

async function openSkewedConsole(clockSkewMs: number, server?: TestDevice['server']) {
  const device = new TestDevice(server);
  device.clockSkewMs = clockSkewMs;
  await device.launch();
  await device.openGame();
  return device;
}

describe('the clock', () => {
  test('is right after three minutes in the background', async () => {
    const device = await TestDevice.openConsole();
    device.actions.setClock({ isRunning: true });
    await advanceTime();

    jest.setSystemTime(Date.now() + 180_000);

    expect(readClock(device)).toBe(300);
  });

  test('stops at the nearest second', async () => {
    const device = await TestDevice.openConsole();
    device.actions.setClock({ isRunning: true });
    await advanceTime(10_800);

    device.actions.setClock({ isRunning: false });
    await advanceTime();

    expect(readClock(device)).toBe(469);
  });

  test('shows the same time on a second device whose own clock is an hour off', async () => {
    const first = await TestDevice.openConsole();
    const second = await openSkewedConsole(HOUR_MS, first.server);

    first.actions.setClock({ isRunning: true });
    await advanceTime(20_000);

    expect([readClock(first), readClock(second)]).toEqual([460, 460]);
  });

  test('keeps a newer write when an older one arrives late', async () => {
    const first = await TestDevice.openConsole();
    const second = await TestDevice.openConsole(first.server);
    first.requestError = NETWORK_ERROR;
    first.actions.setClock({ clockSec: 400 });
    await advanceTime(1_000);
    second.actions.setClock({ clockSec: 300 });

    await first.reconnect();
    await advanceTime(POLL_INTERVAL_MS);

    expect([readClock(first), readClock(second)]).toEqual([300, 300]);
  });

  test('set back from 2:00 to 5:00 gives no negative minutes', async () => {
    const device = await TestDevice.openConsole();
    device.actions.setClock({ clockSec: 120 });
    await device.record(buildDraft('sub_in'));
    device.actions.setClock({ clockSec: 300 });

    await device.record(buildDraft('sub_out'));

    expect(device.game.teams.home.playerLines['home-12']?.secondsPlayed).toBe(0);
  });
});

describe('a play’s timestamp', () => {
  test('is the server’s time, also offline after a restart', async () => {
    const device = await openSkewedConsole(-HOUR_MS);
    device.requestError = NETWORK_ERROR;
    await device.restart();

    await device.record(buildDraft('foul'));

    expect(device.game.activePlays[0]?.deviceTs).toBe(Date.now());
  });

  test('follows the newest known play even if that one is in the future', async () => {
    const device = await TestDevice.openConsole();
    const futureMs = Date.now() + HOUR_MS;
    device.server.addPlays([{ ...buildDraft('to'), deviceTs: new Date(futureMs).toISOString() }]);
    await advanceTime(POLL_INTERVAL_MS);

    await device.record(buildDraft('stl', 'away-5'));

    expect(device.game.activePlays[1]).toMatchObject({ type: 'stl', deviceTs: futureMs + 1 });
  });
});

test('two scorers’ plays merge by time, whichever arrives first', async () => {
  const first = await TestDevice.openConsole();
  const second = await openSkewedConsole(-HOUR_MS, first.server);
  first.requestError = NETWORK_ERROR;
  await first.record(buildDraft('to'));
  await advanceTime(1_000);
  await second.record(buildDraft('stl', 'away-5'));

  await first.reconnect();
  await advanceTime(POLL_INTERVAL_MS);

  expect(second.game.activePlays.map((play) => play.type)).toEqual(['to', 'stl']);
});

test('a device that was taken over sends only the plays that its scorer resends', async () => {
  const device = await TestDevice.openConsole();
  device.server.retireDevice(device.game.deviceId);
  await device.record(buildDraft('foul'), buildDraft('stl'));

  await device.gameQueue.resendActions(device.game.reviewActions.slice(1));

  expect(device.server.plays.map((play) => play.type)).toEqual(['stl']);
});

test('a jersey changed offline shows at once and keeps the name', async () => {
  const device = await TestDevice.openConsole();
  device.requestError = NETWORK_ERROR;

  device.actions.changeJersey({ playerId: 'home-12', teamId: 'home', jersey: '42' });
  await advanceTime();

  expect(device.game.rosters.home[0]).toMatchObject({ jersey: '42', displayName: 'Maya R.' });
});

test('starting without substitutions records no play', async () => {
  const device = await TestDevice.openConsole();
  device.actions.setStarterIds(['home-12']);
  device.actions.setTracking({ tracksClock: true, tracksSubstitutions: false });

  device.actions.startGame();
  await advanceTime();

  expect(device.game.hasStarted).toBe(true);
  expect(device.game.getLogRows()).toEqual([]);
});

test('a new play leaves the references of unrelated state unchanged', async () => {
  const device = await TestDevice.openConsole();
  await device.record(buildDraft('foul'));
  const before = device.game;

  await device.record(buildDraft('stl', 'home-3'));

  const after = device.game;
  expect(after.teams.home.playerLines['home-12']).toBe(before.teams.home.playerLines['home-12']);
  expect(after.teams.away).toBe(before.teams.away);
  expect(after.rosters).toBe(before.rosters);
  expect(after.getLogRows()[0]).toBe(before.getLogRows()[0]);
});
