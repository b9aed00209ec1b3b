import { existsSync, readFileSync } from 'node:fs';

import { getTestStack } from './testStack';

type Push = { tokens: string[]; title: string; body: string; data: { gameId: string } };

/** Returns what the worker's push fake was asked to send about a game, oldest first. */
export function readPushes(gameId: string): Push[] {
  const { pushLogPath } = getTestStack();
  if (!existsSync(pushLogPath)) return [];
  const completeLines = readFileSync(pushLogPath, 'utf8').split('\n').slice(0, -1);
  return completeLines
    .map((line): Push => JSON.parse(line))
    .filter((push) => push.data.gameId === gameId);
}
