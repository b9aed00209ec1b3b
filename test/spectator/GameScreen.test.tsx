import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { POLL_INTERVAL_MS } from '@/hooks/Browse/polling';
import type { FakeRoutes } from '@/test/support/fakeApi';
import { renderApp } from '@/test/support/render';
import type { Schema } from '@/types/api';

import { FakeEventStream } from './support/FakeEventStream';
import {
  buildFeedRow,
  buildFeedRows,
  buildGame,
  buildStatLine,
  buildTeamBox,
} from './support/games';

type GameFields = Partial<Schema<'GameDocument'>>;

const BOX_ROUTE = 'GET /games/slug-1/box';
const FEED_ROUTE = 'GET /games/game-1/feed';

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function openGame(fields: GameFields = {}, otherRoutes: FakeRoutes = {}) {
  const stream = new FakeEventStream();
  const view = await renderApp('/g/slug-1', {
    routes: { [BOX_ROUTE]: { body: buildGame(fields) }, ...otherRoutes },
    services: { openStream: stream.openStream },
  });
  await advanceTime(1);
  return {
    ...view,
    stream,
    countRequests: (route: string) => view.requests.filter((item) => item.route === route).length,
    streamGame: async (nextFields: GameFields) => {
      stream.latestConnection.sendEvent('game', buildGame(nextFields));
      await advanceTime(1);
    },
  };
}

function getScoreHeader(homeScore: number) {
  return screen.getByLabelText(new RegExp(`^River City Storm 0, Northside Hawks ${homeScore},`));
}

afterEach(() => focusManager.setFocused(undefined));

describe('live updates', () => {
  test('an older version does not replace a newer one', async () => {
    const { streamGame } = await openGame();

    await streamGame({ gameVersion: 3, homeScore: 5 });
    await streamGame({ gameVersion: 2, homeScore: 2 });

    expect(getScoreHeader(5)).toBeOnTheScreen();
  });

  test('the game is polled while the stream delivers nothing', async () => {
    const { routes } = await openGame();
    routes[BOX_ROUTE] = { body: buildGame({ gameVersion: 2, homeScore: 3 }) };

    await advanceTime(POLL_INTERVAL_MS + 1);

    expect(getScoreHeader(3)).toBeOnTheScreen();
  });

  test('the game is not polled while the stream is up', async () => {
    const { streamGame, countRequests } = await openGame();

    await streamGame({});
    await advanceTime(POLL_INTERVAL_MS + 1);

    expect(countRequests(BOX_ROUTE)).toBe(1);
  });

  test('the stream closes in the background', async () => {
    const { stream } = await openGame();

    act(() => focusManager.setFocused(false));

    expect(stream.latestConnection.signal.aborted).toBe(true);
  });

  test('the screen catches up on return from the background', async () => {
    const { streamGame } = await openGame();
    act(() => focusManager.setFocused(false));

    await act(async () => focusManager.setFocused(true));
    await streamGame({ gameVersion: 9, homeScore: 21 });

    expect(getScoreHeader(21)).toBeOnTheScreen();
  });

  test('a running clock ticks between updates', async () => {
    const { streamGame } = await openGame();
    const clock = { period: 1, clockSec: 300, isRunning: true, deviceTs: new Date().toISOString() };
    await streamGame({ gameVersion: 2, clock });

    await advanceTime(3500);

    expect(screen.getByText('4:57')).toBeOnTheScreen();
  });

  test('the clock follows the server’s time when the device’s is wrong', async () => {
    const { stream, streamGame } = await openGame();
    const serverTime = new Date(Date.now() - 120_000).toISOString();
    const clock = { period: 1, clockSec: 300, isRunning: true, deviceTs: serverTime };

    stream.latestConnection.sendEvent('heartbeat', { serverTime });
    await streamGame({ gameVersion: 2, clock });

    expect(screen.getByText('5:00')).toBeOnTheScreen();
  });
});

describe('the Plays tab', () => {
  const LONG_GAME = { feedLength: 6, latestPlays: buildFeedRows(3, 6) };
  const NEXT_VERSION = { gameVersion: 2, feedLength: 7, latestPlays: buildFeedRows(4, 7) };

  async function openPlays() {
    const feed = { gameVersion: 1, feedVersion: 1, plays: buildFeedRows(1, 6) };
    const view = await openGame(LONG_GAME, { [FEED_ROUTE]: { body: feed } });
    await view.user.press(screen.getByRole('tab', { name: 'Plays' }));
    await screen.findByText('Play 1');
    return view;
  }

  test('appends streamed plays without fetching the feed again', async () => {
    const { streamGame, countRequests } = await openPlays();

    await streamGame(NEXT_VERSION);
    await streamGame({ gameVersion: 3, feedLength: 9, latestPlays: buildFeedRows(6, 9) });

    expect(screen.getAllByText(/^Play \d$/)).toHaveLength(9);
    expect(countRequests(FEED_ROUTE)).toBe(1);
  });

  test('drops a voided play when the feed version changes', async () => {
    const { routes, streamGame } = await openPlays();
    routes[FEED_ROUTE] = { body: { gameVersion: 2, feedVersion: 2, plays: buildFeedRows(2, 6) } };

    await streamGame({ ...LONG_GAME, gameVersion: 2, feedVersion: 2, feedLength: 5 });
    await advanceTime(1);

    expect(screen.queryByText('Play 1')).toBeNull();
    expect(screen.getByText('Play 2')).toBeOnTheScreen();
  });

  test('hides outdated plays when their refetch fails', async () => {
    const { routes, streamGame } = await openPlays();
    routes[FEED_ROUTE] = 'networkError';

    await streamGame({ ...NEXT_VERSION, feedVersion: 2 });
    await advanceTime(2000);

    expect(screen.queryByText('Play 1')).toBeNull();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

test('a screen reader reads a box score row as a sentence', async () => {
  const stats = buildStatLine({ points: 3, fg3Made: 1, fg3Attempted: 2, rebounds: 1 });
  const player = { id: 'maya', displayName: 'Maya R.', jersey: '12', isOnCourt: true, stats };

  await openGame({ home: buildTeamBox({ players: [player] }) });

  const sentence =
    'Maya R., number 12, on court: 3 points, 1 of 2 field goals, 1 of 2 threes, ' +
    '0 of 0 free throws, 1 rebound, 0 assists, 0 steals, 0 blocks, 0 turnovers, 0 fouls, ' +
    '0 charges, 0 deflections.';
  expect(screen.getByRole('link', { name: sentence })).toBeOnTheScreen();
});

test('the Box tab leads with the latest play', async () => {
  await openGame({ latestPlays: [buildFeedRow('Maya R. makes a two')] });

  expect(screen.getByText('Maya R. makes a two')).toBeOnTheScreen();
});

test.each<[string, GameFields]>([
  ['Waiting for tip-off', { status: 'scheduled' }],
  ['Final score only', { status: 'final', resultType: 'score_only' }],
  ['Decided by forfeit', { status: 'final', resultType: 'forfeit' }],
])('a game without plays says "%s" instead of showing tabs', async (title, fields) => {
  await openGame(fields);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Box' })).toBeNull();
});

test('cached scores stay, with a warning, while the API is unreachable', async () => {
  const { routes } = await openGame({ homeScore: 7 });
  routes[BOX_ROUTE] = 'networkError';

  await advanceTime(POLL_INTERVAL_MS + 2000);

  expect(getScoreHeader(7)).toBeOnTheScreen();
  expect(screen.getByText(/Scores may be out of date/)).toBeOnTheScreen();
});
