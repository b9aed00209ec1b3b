import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { POLL_INTERVAL_MS } from '@/services/playQueue/GameSync';
import { advanceTime, createServer, findButton, MAYA, NORA } from '@/test/gameLog/support';
import type { FakeScoringServer } from '@/test/support/FakeScoringServer';
import { renderApp } from '@/test/support/render';

const FINALIZE_PATH = '/score/game-1/finalize';
const FINALIZE_ROUTE = 'POST /games/game-1/finalize';
const WINNING_SHOT = { type: 'fg2_made', period: 4, ...MAYA } as const;

async function renderFinalize(server: FakeScoringServer, initialPath = FINALIZE_PATH) {
  const recipients = [
    { teamId: 'home', teamName: 'Northside Hawks', emails: ['coach@example.com'] },
  ];
  const routes = {
    ...server.routes,
    'GET /games/game-1/finalize': { body: { recipients } },
    'GET /games/game-1/reopenings': { body: { items: [] } },
    [FINALIZE_ROUTE]: () => {
      server.game.status = 'final';
      return { body: server.game };
    },
  };
  const view = await renderApp(initialPath, { isSignedIn: true, routes });
  const press = async (name: string | RegExp) => view.user.press(await findButton(name));
  async function confirmFinalize() {
    await press('Finalize game');
    await press('Yes, finalize');
    await findButton('Share the final score');
  }
  const getFinalizeBody = () => view.requests.find(({ route }) => route === FINALIZE_ROUTE)?.body;
  return { ...view, press, confirmFinalize, getFinalizeBody };
}

test('lists each team’s recipients', async () => {
  await renderFinalize(createServer([WINNING_SHOT]));

  expect(await screen.findByText('coach@example.com')).toBeOnTheScreen();
  expect(screen.getByText('No coach e-mail on file')).toBeOnTheScreen();
});

test('a game that has not started cannot be finalized', async () => {
  await renderFinalize(createServer([]));

  expect(await findButton('Finalize game')).toBeDisabled();
  expect(screen.getByRole('alert')).toHaveTextContent(/hasn’t started/);
});

test('unsent plays are named as the reason', async () => {
  const server = createServer([WINNING_SHOT]);
  const { press } = await renderFinalize(server, '/score/game-1');
  await press(/Maya R. makes a two/);
  server.failure = 'networkError';
  await press('Void this play');

  act(() => router.push(FINALIZE_PATH));

  expect(await findButton('Finalize game')).toBeDisabled();
  expect(screen.getByText('1 play must be sent before you finalize.')).toBeOnTheScreen();
});

test('a tie is a warning, not a refusal', async () => {
  await renderFinalize(createServer([WINNING_SHOT, { ...WINNING_SHOT, ...NORA }]));

  expect(await screen.findByText(/The score is tied at 2/)).toBeOnTheScreen();
  expect(await findButton('Finalize game')).toBeEnabled();
});

test('shows how long ago another scorer synced', async () => {
  await renderFinalize(createServer([WINNING_SHOT]));
  await screen.findByText('Last synced just now');

  jest.setSystemTime(Date.now() + 12 * 60_000);
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText('Last synced 12 minutes ago')).toBeOnTheScreen();
});

test('the last period is ended before the game is locked', async () => {
  const server = createServer([WINNING_SHOT]);
  const { confirmFinalize, getFinalizeBody } = await renderFinalize(server);

  await confirmFinalize();

  expect(server.plays[1]).toMatchObject({ type: 'period_end', period: 4, clockSec: 0 });
  expect(getFinalizeBody()).toEqual({ playCount: 2 });
});

test('a period that has ended is not ended again', async () => {
  const server = createServer([WINNING_SHOT, { type: 'period_end', period: 4 }]);
  const { confirmFinalize } = await renderFinalize(server);

  await confirmFinalize();

  expect(server.plays).toHaveLength(2);
});

test('going back from a finalized game skips its console', async () => {
  const { confirmFinalize, getPathname } = await renderFinalize(
    createServer([WINNING_SHOT]),
    '/account',
  );
  act(() => router.push('/score/game-1'));
  await findButton(/^Sync/);
  act(() => router.push(FINALIZE_PATH));
  await confirmFinalize();

  act(() => router.back());

  expect(getPathname()).toBe('/account');
});

test.each([
  ['an operator', true],
  ['a scorer', false],
])('a final game offers Reopen to %s: %s', async (_role, isOperator) => {
  const server = createServer([WINNING_SHOT]);
  Object.assign(server.game, { status: 'final', isOperator });

  await renderFinalize(server, '/score/game-1');

  await screen.findByText(/final and read-only/);
  expect(screen.queryByRole('button', { name: 'Reopen game' }) !== null).toBe(isOperator);
});
