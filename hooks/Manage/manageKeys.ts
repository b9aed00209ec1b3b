import type { ManagedGameFilter } from '@/services/api/organizations';

export const manageKeys = {
  all: ['manage'] as const,
  organizations: () => ['manage', 'organizations'] as const,
  events: (organizationId: string) => ['manage', 'events', organizationId] as const,
  games: (organizationId: string, filter: ManagedGameFilter) =>
    ['manage', 'games', organizationId, filter] as const,
  event: (eventId: string) => ['manage', 'event', eventId] as const,
  game: (gameId: string) => ['manage', 'game', gameId] as const,
  slugSuggestion: (name: string) => ['manage', 'slugSuggestion', name] as const,
  gameSetupOptions: (organizationId: string) =>
    ['manage', 'gameSetupOptions', organizationId] as const,
  team: (teamId: string) => ['manage', 'team', teamId] as const,
  roster: (teamId: string) => ['manage', 'roster', teamId] as const,
  claimedPlayers: () => ['manage', 'claimedPlayers'] as const,
};
