import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { CaptureScreen } from '@/components/Capture/CaptureScreen';
import { FakeScoringServer } from '@/test/support/FakeScoringServer';
import { renderWithProviders } from '@/test/support/render';
import type { Schema } from '@/types/api';

const WINDOW_SIZES = {
  tabletLandscape: { width: 1024, height: 768 },
  tabletPortrait: { width: 768, height: 1024 },
  phone: { width: 390, height: 844 },
  smallPhone: { width: 360, height: 640 },
  phoneLandscape: { width: 844, height: 390 },
};

/** In a court view of 500×300 points, 10 points are one foot. */
const COURT_LAYOUT = { x: 0, y: 0, width: 500, height: 300 };
const COURT_POINTS = {
  layup: { locationX: 250, locationY: 60 },
  three: { locationX: 250, locationY: 280 },
};
const STARTER_IDS =
  'home-12 home-3 home-7 home-21 home-00 away-5 away-11 away-23 away-30 away-44'.split(' ');
/** Long enough for the queue to store and upload an action. */
const SYNC_DELAY_MS = 1000;
/** Longer than the queue's greatest backoff. */
const RETRY_DELAY_MS = 60_000;

type PlayDrafts = Parameters<FakeScoringServer['addPlays']>[0];

type ConsoleOptions = {
  windowSize?: keyof typeof WINDOW_SIZES;
  game?: Partial<Schema<'ScorerGame'>>;
  /** Stored by another scorer, after the starters. */
  plays?: PlayDrafts;
  hasStarted?: boolean;
};

export function advanceTime(milliseconds: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export function buildPlay(type: Schema<'PlayType'>, playerId: string): PlayDrafts[number] {
  return { type, playerId, teamId: playerId.split('-')[0] };
}

export function buildClock(period: number, clockSec: number): Schema<'GameClock'> {
  return { period, clockSec, isRunning: false, deviceTs: new Date(0).toISOString() };
}

function createServer({ game, plays = [], hasStarted = true }: ConsoleOptions) {
  const server = new FakeScoringServer(hasStarted ? { status: 'live', ...game } : game);
  const starterIds = STARTER_IDS.filter((id) =>
    server.game.players.some((player) => player.id === id),
  );
  if (hasStarted && server.game.tracksSubstitutions) {
    server.addPlays(starterIds.map((id) => buildPlay('sub_in', id)));
  }
  if (plays.length > 0) server.addPlays(plays);
  return server;
}

/** Renders the console on a live game with both teams' starters in, and counts the taps made. */
export async function renderConsole(options: ConsoleOptions = {}) {
  const window = {
    ...WINDOW_SIZES[options.windowSize ?? 'tabletLandscape'],
    scale: 2,
    fontScale: 1,
  };
  Dimensions.set({ window, screen: window });
  const server = createServer(options);
  const initialPlayCount = server.plays.length;
  const view = await renderWithProviders(<CaptureScreen gameId={server.game.id} />, {
    isSignedIn: true,
    routes: server.routes,
  });
  await advanceTime(SYNC_DELAY_MS);
  let tapCount = 0;

  async function tap(name: string | RegExp, role = 'button') {
    tapCount += 1;
    // The last match is the one in the topmost sheet.
    await view.user.press(screen.getAllByRole(role, { name }).at(-1)!);
    await advanceTime(0);
  }

  function tapCourt(spot: keyof typeof COURT_POINTS) {
    tapCount += 1;
    const court = screen.getByRole('button', { name: /^Court/ });
    fireEvent(court, 'layout', { nativeEvent: { layout: COURT_LAYOUT } });
    fireEvent(court, 'responderGrant', { nativeEvent: COURT_POINTS[spot] });
    fireEvent(court, 'responderRelease');
  }

  /** The plays that this console has uploaded. */
  async function getNewPlays() {
    await advanceTime(SYNC_DELAY_MS);
    return server.plays.slice(initialPlayCount);
  }

  /** The uploaded plays as "TYPE PLAYER", or "TYPE TEAM" for a team play. */
  async function getPlayNames() {
    const plays = await getNewPlays();
    return plays.map(({ type, playerId, teamId }) => `${type} ${playerId ?? teamId ?? ''}`.trim());
  }

  async function reconnect() {
    server.failure = null;
    await advanceTime(RETRY_DELAY_MS);
  }

  return {
    ...view,
    server,
    reconnect,
    tap,
    tapCourt,
    getNewPlays,
    getPlayNames,
    getTapCount: () => tapCount,
  };
}

export type ConsoleDriver = Awaited<ReturnType<typeof renderConsole>>;
