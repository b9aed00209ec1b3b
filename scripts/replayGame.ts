import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { createOrganization } from '@/dev/api/builders';
import { getData, type ApiUser } from '@/dev/api/client';
import { finalizeGame, sendPlays, type PlayInput } from '@/dev/api/plays';
import { createRecordedGame } from '@/dev/recordedGames/createRecordedGame';
import { readRecordedGame } from '@/dev/recordedGames/format';

import { resolveArgumentPath, runScript } from './runScript';
import { signInToDevelopment } from './signInToDevelopment';

const USAGE = 'Usage: npm run --silent replay:game -- FILE [--speed N], where N is above 0';
const ORGANIZATION_NAME = 'Replayed Games';

function parseArguments(): { filePath: string; speed?: number } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { speed: { type: 'string' } },
  });
  const speed = values.speed === undefined ? undefined : Number(values.speed);
  if (!positionals[0] || (speed !== undefined && !(speed > 0))) throw new Error(USAGE);
  return { filePath: resolveArgumentPath(positionals[0]), speed };
}

async function findOrCreateOrganization(operator: ApiUser) {
  const { items } = await getData(operator.api.GET('/manage/organizations'));
  const organization = items.find(({ name }) => name === ORGANIZATION_NAME);
  return organization ?? createOrganization(operator, { name: ORGANIZATION_NAME });
}

/** Sends each play when the game clock, running at `speed` times real time, reaches it. */
async function sendPlaysAtSpeed(
  scorer: ApiUser,
  gameId: string,
  plays: PlayInput[],
  speed: number,
) {
  let dueAt = Date.now();
  let previousClockSec = 0;
  for (const play of plays) {
    const clockSec = play.clockSec ?? 0;
    dueAt += (Math.max(0, previousClockSec - clockSec) * 1000) / speed;
    previousClockSec = clockSec;
    await sleep(Math.max(0, dueAt - Date.now()));
    await sendPlays(scorer, gameId, [play], { isClockRunning: speed === 1 });
  }
}

runScript(async () => {
  const { filePath, speed } = parseArguments();
  const recording = await readRecordedGame(filePath);
  const operator = await signInToDevelopment('operator');
  const organization = await findOrCreateOrganization(operator);
  const { game, plays } = await createRecordedGame(operator, organization.id, recording);

  console.log(`Replaying ${plays.length} plays at /g/${game.shareSlug}`);
  if (speed) await sendPlaysAtSpeed(operator, game.id, plays, speed);
  else await sendPlays(operator, game.id, plays);
  await finalizeGame(operator, game.id);
  console.log(game.shareSlug);
});
