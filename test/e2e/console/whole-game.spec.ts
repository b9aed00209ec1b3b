import { expect } from '@playwright/test';

import type { Schemas } from '@/dev/api/client';
import { createGameScenario } from '@/dev/api/scenario';

import { ConsolePage } from '../support/ConsolePage';
import { TABLET } from '../support/devices';
import { test } from '../support/fixtures';
import { signIn } from '../support/users';
import { disconnectApi, expectSyncState, fetchBoxScore, reconnectApi } from '../sync/support';

const home = (jersey: string) => ({ jersey, teamName: 'Northside Hawks' });
const away = (jersey: string) => ({ jersey, teamName: 'River City Storm' });
const STARTERS = [
  ...['12', '7', '3', '21', '34'].map(home),
  ...['5', '10', '14', '23', '30'].map(away),
];
const GAME_TIMEOUT_MS = 300_000;

/** One quarter: Hawks 6, Storm 4. Hawks #0 replaces #34, or the reverse, with 2:00 left. */
async function scoreQuarter(consolePage: ConsolePage) {
  await consolePage.recordShot(home('12'), { value: 3, isMade: true });
  await consolePage.tapPlayer(home('7'));

  await consolePage.recordShot(away('5'), { value: 2, isMade: false });
  await consolePage.recordStat('Block', home('21'));
  await consolePage.tapPlayer(away('10'));
  await consolePage.recordShot(away('10'), { value: 2, isMade: true });

  await consolePage.recordStat('Steal', away('14'));
  await consolePage.tapPlayer(home('3'));
  await consolePage.recordShot(away('14'), { value: 3, isMade: false });
  await consolePage.tapPlayer(home('21'));

  await consolePage.recordShot(home('3'), { value: 2, isMade: true });
  await consolePage.recordStat('Foul', away('23'));
  await consolePage.tapPlayer(home('12'));
  await consolePage.tap('Free throw');
  await consolePage.tapResult(home('3'), true);

  await consolePage.recordStat('Turnover', away('30'));
  await consolePage.tap('Undo: Turnover #30');

  await consolePage.tap('Set clock', '2', '0', '0', 'Set clock', 'Subs, Northside Hawks');
  await consolePage.togglePlayers([home('34'), home('0')]);
  await consolePage.tap('Confirm substitution');

  await consolePage.recordStat('Foul', home('7'));
  await consolePage.tap('Free throw');
  await consolePage.tapResult(away('5'), true);
  await consolePage.tapResult(away('5'), true);
}

function getStatsByJersey({ players }: Schemas['TeamBoxScore']) {
  return Object.fromEntries(players.map(({ jersey, stats }) => [jersey, stats]));
}

test.use(TABLET);

test('a whole game scored by tapping, half of it offline with a restart, matches the public box', async ({
  page,
  operator,
}) => {
  test.setTimeout(GAME_TIMEOUT_MS);
  const { game } = await createGameScenario(operator);
  const consolePage = new ConsolePage(page);
  await signIn(page, operator);
  await page.goto(`/score/${game.id}`);
  await consolePage.togglePlayers(STARTERS);
  await consolePage.tap('Start game');

  await scoreQuarter(consolePage);
  await consolePage.tap('End 1st', 'Yes, go to 2nd quarter');
  await disconnectApi(page);
  await scoreQuarter(consolePage);
  await consolePage.tap('End 2nd', 'Yes, go to 3rd quarter');
  await consolePage.getButton('End 3rd').waitFor();
  await page.reload();
  await scoreQuarter(consolePage);
  await consolePage.tap(
    'End 3rd',
    'Increase score, River City Storm',
    'Adjust and go to 4th quarter',
  );
  await expect(consolePage.getButton(/^Sync: Offline/)).toBeVisible();
  await reconnectApi(page);
  await scoreQuarter(consolePage);
  await expectSyncState(page, 'All plays sent');
  await consolePage.tap('End 4th', 'Yes, finish game', 'Finalize game', 'Yes, finalize');
  await page.getByRole('heading', { name: 'Final score' }).last().waitFor();

  const box = await fetchBoxScore(operator, game.id);
  expect(box).toMatchObject({
    status: 'final',
    home: { periodScores: [6, 6, 6, 6], totals: { points: 24, turnovers: 4, fouls: 4 } },
    away: { periodScores: [4, 4, 5, 4], totals: { points: 17, turnovers: 0, fouls: 4 } },
  });
  expect(getStatsByJersey(box.home)).toMatchObject({
    12: { points: 12, fg3Made: 4, fg3Attempted: 4, assists: 4, secondsPlayed: 1920, plusMinus: 8 },
    7: { points: 0, assists: 4, fouls: 4 },
    3: { points: 12, fg2Made: 4, ftMade: 4, turnovers: 4 },
    21: { blocks: 4, defensiveRebounds: 4 },
    34: { secondsPlayed: 960 },
    0: { secondsPlayed: 960 },
  });
  expect(getStatsByJersey(box.away)).toMatchObject({
    5: { points: 8, fg2Made: 0, fg2Attempted: 4, ftMade: 8, ftAttempted: 8 },
    10: { points: 8, offensiveRebounds: 4 },
    14: { steals: 4, fg3Made: 0, fg3Attempted: 4 },
    23: { fouls: 4 },
  });
});
