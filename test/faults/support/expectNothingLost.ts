import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { getData } from '@/dev/api/client';
import { fetchGameLog } from '@/dev/api/plays';
import { readMail } from '@/dev/stack/mailbox';

import type { Tournament } from './Tournament';
import { closeViewers, waitForLatestVersion } from './viewerGroups';

const DELIVERY_TIMEOUT = { timeout: 120_000 };

type Push = { tokens: string[]; data: { gameId: string; kind: string } };

async function expectEachPlayStoredOnce({ operator, finalGames }: Tournament): Promise<void> {
  for (const { game, acknowledgedPlayIds } of finalGames) {
    const { plays } = await fetchGameLog(operator, game.id);
    expect(plays.map(({ id }) => id)).toEqual(acknowledgedPlayIds);
  }
}

/** An alert is stored once. Its push is repeated if the worker dies between sending and commit. */
async function expectEachAlertDelivered({ operator, finalGames, cluster }: Tournament) {
  const expectedAlerts = finalGames.flatMap(({ game }) => [
    `${game.id} tipoff`,
    `${game.id} final`,
  ]);

  async function listStoredAlerts(offset = 0): Promise<string[]> {
    const page = await getData(operator.api.GET('/me/alerts', { params: { query: { offset } } }));
    const laterAlerts = page.nextOffset === null ? [] : await listStoredAlerts(page.nextOffset);
    return [...page.items.map(({ gameId, kind }) => `${gameId} ${kind}`), ...laterAlerts].sort();
  }

  async function listPushedAlerts(): Promise<Set<string>> {
    const lines = (await readFile(cluster.stack.pushLogPath, 'utf8')).split('\n').slice(0, -1);
    const pushes = lines.map((line): Push => JSON.parse(line));
    const ownPushes = pushes.filter(({ tokens }) => tokens.includes(operator.login));
    return new Set(ownPushes.map(({ data }) => `${data.gameId} ${data.kind}`));
  }

  await expect.poll(() => listStoredAlerts(), DELIVERY_TIMEOUT).toEqual(expectedAlerts.sort());
  await expect.poll(listPushedAlerts, DELIVERY_TIMEOUT).toEqual(new Set(expectedAlerts));
}

async function expectEachSheetMailed({ operator, finalGames, cluster }: Tournament) {
  async function listUnmailedGames(): Promise<string[]> {
    const messages = await readMail(cluster.stack.mailDirectory, operator.email);
    const sheetMessages = messages.filter(({ attachments }) => attachments.length > 0);
    return finalGames
      .map(({ game }) => game.shareSlug)
      .filter((slug) => !sheetMessages.some(({ text }) => text?.includes(slug)));
  }
  await expect.poll(listUnmailedGames, DELIVERY_TIMEOUT).toEqual([]);
}

/** Ends the tournament, and checks the guarantees that hold after any fault. */
export async function expectNothingLost(tournament: Tournament): Promise<void> {
  await tournament.finish();
  await expectEachPlayStoredOnce(tournament);
  await waitForLatestVersion(tournament.cluster.stack.apiUrl, tournament.viewers);
  closeViewers(tournament.viewers);
  await expectEachAlertDelivered(tournament);
  await expectEachSheetMailed(tournament);
  expect(tournament.failureStatuses, 'an outage is a 503, never a 500').not.toContain(500);
}
