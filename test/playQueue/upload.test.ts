import { ApiError } from '@/services/apiError';
import { getBackoffMs } from '@/services/playQueue/RetryingTask';

import { NETWORK_ERROR } from './support/SimulatedDevice';
import { advanceTime, buildDraft, TestDevice } from './support/TestDevice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const MINUTE_MS = 60_000;
const buildApiError = (status: number) =>
  new ApiError({ kind: 'api', status, message: 'Refused.' });
const getStoredTypes = (device: TestDevice) => device.server.plays.map((play) => play.type);

test('plays recorded offline count locally', async () => {
  const device = await TestDevice.openConsole();
  device.requestError = NETWORK_ERROR;

  await device.record(buildDraft('fg3_made'), buildDraft('ft_made'));

  expect(device.game.teams.home.totals.points).toBe(4);
  expect(device.game.sync).toMatchObject({ state: 'offline', pendingCount: 2 });
});

test('plays recorded offline are sent in order without any prompt', async () => {
  const device = await TestDevice.openConsole();
  device.requestError = NETWORK_ERROR;
  await device.record(buildDraft('stl'), buildDraft('fg2_made'), buildDraft('foul'));
  await advanceTime(30 * MINUTE_MS);

  device.requestError = null;
  await advanceTime(MINUTE_MS);

  expect(getStoredTypes(device)).toEqual(['stl', 'fg2_made', 'foul']);
  expect(device.game.sync.state).toBe('sent');
});

describe('when the server commits a batch and the reply is lost', () => {
  async function loseReply() {
    const device = await TestDevice.openConsole();
    const { intercept } = device;
    device.intercept = async (deliver) => {
      device.intercept = intercept;
      await deliver();
      throw NETWORK_ERROR;
    };
    await device.record(buildDraft('fg2_made'));
    return device;
  }

  test('the play is not shown as sent', async () => {
    const device = await loseReply();

    expect(device.game.getLogRows().map((row) => row.syncState)).toEqual(['pending']);
  });

  test('the play exists once after the retry', async () => {
    const device = await loseReply();

    await advanceTime(MINUTE_MS);

    expect(getStoredTypes(device)).toEqual(['fg2_made']);
    expect(device.game.getLogRows().map((row) => row.syncState)).toEqual(['synced']);
  });
});

test.each([
  ['401', buildApiError(401)],
  ['408', buildApiError(408)],
  ['429', buildApiError(429)],
  ['503', buildApiError(503)],
  ['a portal’s 403', new ApiError({ kind: 'foreign', status: 403, message: 'Portal.' })],
])('%s leaves plays pending', async (_name, error) => {
  const device = await TestDevice.openConsole();
  device.requestError = error;

  await device.record(buildDraft('foul'));

  expect(device.game.sync).toMatchObject({ pendingCount: 1, rejectedCount: 0 });
});

test('a 200 with JSON that is not the API’s leaves plays pending', async () => {
  const device = await TestDevice.openConsole();
  device.intercept = async () => JSON.parse('{"captive": true}');

  await device.record(buildDraft('foul'));

  expect(device.game.sync).toMatchObject({ state: 'offline', pendingCount: 1 });
});

test('a 401 asks for a sign-in', async () => {
  const device = await TestDevice.openConsole();
  device.requestError = buildApiError(401);

  await device.record(buildDraft('foul'));

  expect(device.game.sync.state).toBe('signInRequired');
});

test('a refused request marks its plays for review with the reason', async () => {
  const device = await TestDevice.openConsole();
  device.requestError = buildApiError(403);

  await device.record(buildDraft('foul'));

  expect(device.game.reviewActions).toMatchObject([{ status: 'rejected', reason: 'Refused.' }]);
});

test('a rejected action does not block the ones after it', async () => {
  const device = await TestDevice.openConsole();
  device.requestError = NETWORK_ERROR;
  await device.record(buildDraft('foul', 'home-99'), buildDraft('stl'));

  await device.reconnect();

  expect(getStoredTypes(device)).toEqual(['stl']);
  expect(device.game.sync).toMatchObject({ state: 'needsReview', rejectedCount: 1 });
});

test('a resent play that had been undone is resent with its Undo', async () => {
  const device = await TestDevice.openConsole();
  device.server.game.status = 'final';
  device.actions.recordAction([buildDraft('fg2_made')]);
  device.actions.undo();
  await advanceTime(1);
  device.server.game.status = 'live';

  await device.gameQueue.resendActions(device.game.reviewActions.slice(0, 1));

  expect(getStoredTypes(device)).toEqual(['fg2_made', 'void']);
});

describe('plays that arrive after the game is final', () => {
  async function rejectPlays() {
    const device = await TestDevice.openConsole();
    device.server.game.status = 'final';
    await device.record(buildDraft('fg2_made'), buildDraft('ast', 'home-3'));
    return device;
  }

  test('stay in the log and do not count', async () => {
    const { game } = await rejectPlays();

    expect(game.getLogRows().map((row) => row.syncState)).toEqual(['rejected', 'rejected']);
    expect(game.teams.home.totals.points).toBe(0);
  });

  test('are resent with the same ids and order', async () => {
    const device = await rejectPlays();
    const expectedIds = device.game.getLogRows().map((row) => row.entry.id);
    device.server.game.status = 'live';

    await device.gameQueue.resendActions(device.game.reviewActions);

    expect(device.server.plays.map((play) => play.id)).toEqual(expectedIds);
  });

  test('stay on the device when they are set aside', async () => {
    const device = await rejectPlays();

    await device.gameQueue.setActionsAside(device.game.reviewActions);
    await device.restart();

    expect(device.game.reviewActions).toHaveLength(2);
    expect(device.game.sync.rejectedCount).toBe(0);
  });
});

test('a backlog is sent in batches that never split an action', async () => {
  const device = await TestDevice.openConsole();
  device.requestError = NETWORK_ERROR;
  const action = Array.from({ length: 7 }, () => buildDraft('deflection'));
  for (let count = 0; count < 100; count += 1) device.actions.recordAction(action);
  await advanceTime();
  device.uploads.length = 0;

  await device.reconnect();

  expect(device.uploads.map((batch) => batch.plays?.length)).toEqual([203, 203, 203, 91]);
});

test('the queue drains after a restart while no console is open', async () => {
  const device = await TestDevice.openConsole();
  device.requestError = NETWORK_ERROR;
  await device.record(buildDraft('blk'));
  device.requestError = null;

  await device.restart();

  expect(getStoredTypes(device)).toEqual(['blk']);
});

test('a player added offline is stored before their plays', async () => {
  const device = await TestDevice.openConsole();
  device.requestError = NETWORK_ERROR;
  const playerId = device.actions.addPlayer({ teamId: 'away', jersey: '50' });
  await device.record({ type: 'fg2_made', teamId: 'away', playerId });

  await device.reconnect();

  expect(device.server.plays).toMatchObject([{ playerId }]);
});

test('a device sends its plays again to a server that lost them', async () => {
  const device = await TestDevice.openConsole();
  await device.record(buildDraft('stl'), buildDraft('fg2_made'), buildDraft('foul'));

  device.server.plays.length = 1;
  await advanceTime(MINUTE_MS);

  expect(getStoredTypes(device)).toEqual(['stl', 'fg2_made', 'foul']);
  expect(device.game.getLogRows()).toHaveLength(3);
});

test.each([
  [1, 1_000],
  [3, 4_000],
  [5_000, 15_000],
])(
  'the retry after failure %i waits between half of %i ms and all of it',
  (failureCount, maxMs) => {
    const delayMs = getBackoffMs(failureCount);

    expect(delayMs).toBeGreaterThanOrEqual(maxMs / 2);
    expect(delayMs).toBeLessThanOrEqual(maxMs);
  },
);
