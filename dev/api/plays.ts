import { randomUUID } from 'node:crypto';

import { getData, type ApiUser, type Schemas } from './client';

const MAX_BATCH_SIZE = 500;
const DEVICE_ID = 'api-client';

export type NewPlay = Schemas['NewPlay'];
export type PlayInput = Pick<NewPlay, 'type'> & Partial<NewPlay>;

let lastSeq = 0;

/** Stamps a play as the next action of this process's device. It defaults to 5:00 in period 1. */
export function buildPlay(input: PlayInput): NewPlay {
  lastSeq += 1;
  return {
    id: randomUUID(),
    actionId: randomUUID(),
    deviceId: DEVICE_ID,
    seq: lastSeq,
    deviceTs: new Date().toISOString(),
    period: 1,
    clockSec: 300,
    ...input,
  };
}

/** Uploads plays, sets the clock to the last one's, and throws if any is rejected. */
export async function sendPlays(
  scorer: ApiUser,
  gameId: string,
  inputs: PlayInput[],
  { isClockRunning = false } = {},
): Promise<NewPlay[]> {
  const plays = inputs.map(buildPlay);
  for (let start = 0; start < plays.length; start += MAX_BATCH_SIZE) {
    const batch = plays.slice(start, start + MAX_BATCH_SIZE);
    const { period, clockSec } = batch.at(-1) as NewPlay;
    const deviceTs = new Date().toISOString();
    const { results } = await getData(
      scorer.api.POST('/games/{game_id}/plays', {
        params: { path: { game_id: gameId } },
        body: { plays: batch, clock: { period, clockSec, deviceTs, isRunning: isClockRunning } },
      }),
    );
    const rejection = results.find(({ status }) => status === 'rejected');
    if (rejection) throw new Error(`The server rejected a play: ${JSON.stringify(rejection)}`);
  }
  return plays;
}

export function fetchGameLog(scorer: ApiUser, gameId: string): Promise<Schemas['GameLog']> {
  return getData(scorer.api.GET('/games/{game_id}/log', { params: { path: { game_id: gameId } } }));
}

export async function finalizeGame(scorer: ApiUser, gameId: string): Promise<void> {
  const { playCount } = await fetchGameLog(scorer, gameId);
  await getData(
    scorer.api.POST('/games/{game_id}/finalize', {
      params: { path: { game_id: gameId } },
      body: { playCount },
    }),
  );
}
