import type { GameListFilter } from '@/services/api/browse';

const all = ['browse'] as const;

/** The keys of all public data. */
export const browseKeys = {
  all,
  home: [...all, 'home'] as const,
  gameList: (filter: GameListFilter) => [...all, 'gameList', filter] as const,
  search: (query: string) => [...all, 'search', query] as const,
  event: (slug: string, day?: string) => [...all, 'event', slug, day] as const,
  team: (teamId: string) => [...all, 'team', teamId] as const,
  player: (playerId: string) => [...all, 'player', playerId] as const,
  game: (slugOrId: string) => [...all, 'game', slugOrId] as const,
  gameFeed: (gameId: string) => [...all, 'gameFeed', gameId] as const,
};
