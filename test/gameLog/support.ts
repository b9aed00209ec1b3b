import { act, screen } from '@testing-library/react-native';

import { FakeScoringServer } from '@/test/support/FakeScoringServer';

export const MAYA = { teamId: 'home', playerId: 'home-12' };
export const NORA = { teamId: 'away', playerId: 'away-5' };

export function createServer(plays: Parameters<FakeScoringServer['addPlays']>[0]) {
  const server = new FakeScoringServer();
  if (plays.length > 0) server.addPlays(plays);
  return server;
}

export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}
