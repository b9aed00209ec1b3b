import { followTarget } from '@/dev/api/builders';
import { getData, type ApiUser } from '@/dev/api/client';
import { finalizeGame, sendPlays } from '@/dev/api/plays';
import { buildPlayerPlay, createGameScenario } from '@/dev/api/scenario';
import { waitUntil } from '@/dev/stack/waitUntil';

import { ALL_STATES, defineScreens } from './support/defineScreens';

const ALERTS_PER_CLOSE_GAME = 3;

async function countAlerts(user: ApiUser): Promise<number> {
  return (await getData(user.api.GET('/me/alerts'))).items.length;
}

/** Gives a user without alerts those of two close games, one of them won at the buzzer. */
async function createAlerts(user: ApiUser): Promise<void> {
  if ((await countAlerts(user)) > 0) return;
  for (const lastClockSec of [40, 0]) {
    const { game, home, away } = await createGameScenario(user);
    await followTarget(user, 'game', game.id);
    await sendPlays(user, game.id, [
      buildPlayerPlay(away, '5', 'fg2_made', { period: 4, clockSec: 102 }),
    ]);
    await sendPlays(user, game.id, [
      buildPlayerPlay(home, '12', 'fg3_made', { period: 4, clockSec: lastClockSec }),
    ]);
    await finalizeGame(user, game.id);
  }
  await waitUntil(
    'alerts arrive',
    async () => (await countAlerts(user)) >= 2 * ALERTS_PER_CLOSE_GAME,
  );
}

defineScreens([
  { name: 'following', path: '/following', login: 'follower', states: ALL_STATES },
  { name: 'following-empty', path: '/following', login: 'newcomer' },
  {
    name: 'alerts',
    login: 'fan',
    states: ALL_STATES,
    path: async ({ user }) => {
      await createAlerts(user);
      return '/alerts';
    },
  },
  { name: 'alerts-empty', path: '/alerts', login: 'newcomer' },
  { name: 'alert-settings', path: '/alert-settings', login: 'follower', states: ALL_STATES },
  { name: 'alert-settings-empty', path: '/alert-settings', login: 'newcomer' },
  {
    name: 'alert-settings-follow',
    path: '/alert-settings',
    login: 'follower',
    interact: ({ page }) =>
      page
        .getByRole('button', { name: /All alerts/ })
        .first()
        .click(),
  },
]);
