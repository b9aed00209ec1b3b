import * as fc from 'fast-check';

import { FakeScoringServer } from '@/test/support/FakeScoringServer';
import { deriveGame } from '@/utils/scoring/deriveGame';
import type { Play } from '@/utils/scoring/types';

import { advanceTime, buildDraft, NETWORK_ERROR, TestDevice } from './support/TestDevice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const SEED = 20_260_901;
const RUN_COUNT = 60;
const SETTLE_MS = 60_000;

const draftArbitrary = fc
  .tuple(
    fc.constantFrom('fg2_made', 'fg3_made', 'ft_miss', 'dreb', 'foul', 'sub_in', 'sub_out'),
    fc.constantFrom('home-12', 'home-3', 'away-5', 'away-11'),
  )
  .map(([type, playerId]) => buildDraft(type, playerId));

const networkArbitrary = fc.constantFrom('up', 'down', 'slow', 'losesReplies', 'duplicates');
type Network = typeof networkArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const eventArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({ drafts: fc.array(draftArbitrary, { minLength: 1, maxLength: 4 }) }),
  },
  fc.record({ command: fc.constantFrom('undo', 'undoPrevious', 'restart', 'endPeriod') }),
  fc.record({ edit: fc.constantFrom('void', 'restore', 'correct', 'insert'), rowIndex: fc.nat() }),
  fc.record({ network: networkArbitrary }),
  fc.record({ writeFault: fc.constantFrom(null, null, 'failBefore', 'failAfter') }),
  fc.record({ clockSkewMs: fc.integer({ min: -600_000, max: 600_000 }) }),
  fc.record({ isClockRunning: fc.boolean() }),
);
type DeviceEvent = typeof eventArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const stepArbitrary = fc.record({
  isFirstDevice: fc.boolean(),
  event: eventArbitrary,
  // Null lets the next step begin before this one's write has finished.
  delayMs: fc.constantFrom(null, 0, 300, 4_000),
});

function setNetwork(device: TestDevice, network: Network) {
  device.requestError = network === 'down' ? NETWORK_ERROR : null;
  device.intercept = async (deliver) => {
    const response = deliver();
    if (network === 'losesReplies') throw NETWORK_ERROR;
    if (network === 'slow') await new Promise((resolve) => setTimeout(resolve, 2_500));
    return network === 'duplicates' ? deliver() : response;
  };
}

function editPlay({ game, actions }: TestDevice, edit: string, rowIndex: number) {
  const rows = game.logRows.filter((row) => row.kind === 'play' && row.entry.playerId);
  const play = rows[rowIndex % rows.length]?.subject;
  if (!play) return;
  if (edit === 'void') actions.voidPlays([play]);
  if (edit === 'restore') actions.restorePlays([play]);
  if (edit === 'correct') actions.correctPlay(play, buildDraft('fg3_made', 'away-23'));
  if (edit === 'insert') actions.insertPlay(play, buildDraft('ast'));
}

async function applyEvent(device: TestDevice, event: DeviceEvent) {
  const { actions } = device;
  if ('drafts' in event) actions.recordAction(event.drafts);
  else if ('edit' in event) editPlay(device, event.edit, event.rowIndex);
  else if ('network' in event) setNetwork(device, event.network);
  else if ('writeFault' in event) device.storage.getWriteFault = () => event.writeFault;
  else if ('clockSkewMs' in event) device.clockSkewMs = event.clockSkewMs;
  else if ('isClockRunning' in event) actions.setClock({ isRunning: event.isClockRunning });
  else if (event.command === 'endPeriod') actions.endPeriod({ startsNextPeriod: true });
  else if (event.command === 'restart') await device.restart().then(() => device.openGame());
  else actions[event.command]();
}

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
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 30, maxLength: 120, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    jest.clearAllTimers();
    const server = new FakeScoringServer();
    const devices = [
      await TestDevice.openConsole(server),
      await TestDevice.openConsole(server),
    ] as const;
    const shownIds = new Set<string>();
    const recordedIds = new Set<string>();

    for (const { isFirstDevice, event, delayMs } of steps) {
      const device = devices[isFirstDevice ? 0 : 1];
      await applyEvent(device, event);
      for (const play of device.gameQueue.store.getRecord().outbox.flatMap(({ plays }) => plays)) {
        recordedIds.add(play.id);
      }
      if (delayMs !== null) await advanceTime(delayMs);
      device.game.logRows.forEach((row) => shownIds.add(row.entry.id));
    }
    for (const device of devices) {
      setNetwork(device, 'up');
      device.storage.getWriteFault = () => null;
    }
    await advanceTime(SETTLE_MS);

    const storedIds = server.plays.map((play) => play.id);
    expect([...shownIds].filter((id) => !storedIds.includes(id))).toEqual([]);
    expect(storedIds.filter((id) => !recordedIds.has(id))).toEqual([]);
    for (const { game } of devices) {
      expect(game.sync.state).toBe('sent');
      expect(game.logRows.map((row) => row.entry.id).sort()).toEqual([...storedIds].sort());
      expect(game.teams).toEqual(deriveServerGame(server).teams);
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
