import type { Schema } from '@/types/api';

import { groupBy } from './groupBy';

const UNASSIGNED_COURT = 'Court to be announced';

/** The courts that have a game, in the event's order, followed by the games without a court. */
export function groupGamesByCourt({
  courts,
  games,
}: Pick<Schema<'EventPage'>, 'courts' | 'games'>) {
  const fallbackName = courts.length > 0 ? UNASSIGNED_COURT : 'Games';
  const gamesByCourt = groupBy(games, (game) => game.court ?? fallbackName);
  return [...new Set([...courts, ...gamesByCourt.keys()])].flatMap((court) => {
    const courtGames = gamesByCourt.get(court);
    return courtGames ? [{ court, games: courtGames }] : [];
  });
}
