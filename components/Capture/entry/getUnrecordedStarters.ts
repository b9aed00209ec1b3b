import type { LocalGame, RosterPlayer } from '@/services/playQueue/types';

/** The starters chosen on this device for a team that another scorer started without any. */
export function getUnrecordedStarters(state: LocalGame): RosterPlayer[] {
  const { tracking, players, starterIds, activePlays } = state;
  if (!tracking.tracksSubstitutions) return [];
  const hasLineup = (teamId: string) =>
    activePlays.some((play) => play.type === 'sub_in' && play.teamId === teamId);
  return players.filter(({ id, teamId }) => starterIds.includes(id) && !hasLineup(teamId));
}
