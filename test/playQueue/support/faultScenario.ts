/** Random games for two devices, which run against both the in-memory and the real server. */
import * as fc from 'fast-check';

import type { PlayDraft, PlayType } from '@/utils/scoring/types';

import { NETWORK_ERROR, type SimulatedDevice } from './SimulatedDevice';

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export const SCENARIO_SEED = 20_260_901;
const SLOW_REPLY_MS = 400;

const playArbitrary = fc.record({
  type: fc.constantFrom('fg2_made', 'fg3_made', 'ft_miss', 'dreb', 'foul', 'sub_in', 'sub_out'),
  playerIndex: fc.nat(),
});
const networkArbitrary = fc.constantFrom('up', 'up', 'down', 'slow', 'losesReplies', 'duplicates');
const editArbitrary = fc.constantFrom('void', 'restore', 'correct', 'insert');

const eventArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({ plays: fc.array(playArbitrary, { minLength: 1, maxLength: 4 }) }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      command: fc.constantFrom('undo', 'undoPrevious', 'restart', 'endPeriod'),
    }),
  },
  { weight: 2, arbitrary: fc.record({ edit: editArbitrary, rowIndex: fc.nat() }) },
  fc.record({ network: networkArbitrary }),
  fc.record({ writeFault: fc.constantFrom(null, null, 'failBefore', 'failAfter') }),
  fc.record({ clockSkewMs: fc.integer({ min: -600_000, max: 600_000 }) }),
  fc.record({ isClockRunning: fc.boolean() }),
);

export const stepsArbitrary = fc.array(
  fc.record({
    deviceIndex: fc.constantFrom(0, 1),
    event: eventArbitrary,
    // Null lets the next step begin before this one's write has finished.
    delayMs: fc.constantFrom(null, 0, 300, 4_000),
  }),
  { minLength: 30, maxLength: 120, size: 'max' },
);

function buildDraft({ game }: SimulatedDevice, type: PlayType, playerIndex: number): PlayDraft {
  const player = game.players[playerIndex % game.players.length];
  return { type, teamId: player?.teamId, playerId: player?.id };
}

function setNetwork(device: SimulatedDevice, network: ValueOf<typeof networkArbitrary>) {
  device.requestError = network === 'down' ? NETWORK_ERROR : null;
  device.intercept = async (deliver) => {
    const response = await deliver();
    if (network === 'losesReplies') throw NETWORK_ERROR;
    if (network === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_REPLY_MS));
    return network === 'duplicates' ? deliver() : response;
  };
}

function editPlay(device: SimulatedDevice, edit: ValueOf<typeof editArbitrary>, rowIndex: number) {
  const { game, actions } = device;
  const rows = game.getLogRows().filter((row) => row.kind === 'play' && row.entry.playerId);
  const play = rows[rowIndex % rows.length]?.subject;
  if (!play) return;
  if (edit === 'void') actions.voidPlays([play]);
  if (edit === 'restore') actions.restorePlays([play]);
  if (edit === 'correct') actions.correctPlay(play, buildDraft(device, 'fg3_made', rowIndex));
  if (edit === 'insert') actions.insertPlay(play, buildDraft(device, 'ast', rowIndex));
}

async function applyEvent(device: SimulatedDevice, event: ValueOf<typeof eventArbitrary>) {
  const { actions } = device;
  if ('plays' in event) {
    actions.recordAction(
      event.plays.map((play) => buildDraft(device, play.type, play.playerIndex)),
    );
  } else if ('edit' in event) editPlay(device, event.edit, event.rowIndex);
  else if ('network' in event) setNetwork(device, event.network);
  else if ('writeFault' in event) device.storage.getWriteFault = () => event.writeFault;
  else if ('clockSkewMs' in event) device.clockSkewMs = event.clockSkewMs;
  else if ('isClockRunning' in event) actions.setClock({ isRunning: event.isClockRunning });
  else if (event.command === 'endPeriod') actions.endPeriod({ startsNextPeriod: true });
  else if (event.command === 'restart') await device.restart().then(() => device.openGame());
  else actions[event.command]();
}

/**
 * Runs `steps` and then ends every fault. Returns the ids of the plays that the scorers entered,
 * and of those that a console showed as recorded: only these are promised to survive a kill.
 */
export async function runSteps(
  devices: readonly [SimulatedDevice, SimulatedDevice],
  steps: ValueOf<typeof stepsArbitrary>,
) {
  const enteredIds = new Set<string>();
  const shownIds = new Set<string>();
  for (const { deviceIndex, event, delayMs } of steps) {
    const device = devices[deviceIndex];
    await applyEvent(device, event);
    const { outbox } = device.gameQueue.store.getRecord();
    outbox.flatMap(({ plays }) => plays).forEach((play) => enteredIds.add(play.id));
    if (delayMs !== null) await device.advanceTime(delayMs);
    device.game.getLogRows().forEach((row) => shownIds.add(row.entry.id));
  }
  for (const device of devices) {
    setNetwork(device, 'up');
    device.storage.getWriteFault = () => null;
  }
  return { enteredIds: [...enteredIds], shownIds: [...shownIds] };
}
