import { useTeam } from '@/hooks/Capture/useTeam';
import { useLocalGame } from '@/hooks/Scoring/useLocalGame';
import type { Bonus, Side } from '@/utils/scoring/types';

const BONUS_LABELS: Record<Bonus, string | null> = {
  none: null,
  one_and_one: '1-AND-1',
  two_shots: 'BONUS',
};

/** What the header shows for one team. */
export function useTeamStatus(side: Side) {
  const { name } = useTeam(side);
  const score = useLocalGame(({ teams }) => teams[side].totals.points);
  const foulCount = useLocalGame(({ teams }) => teams[side].teamFouls);
  const bonusLabel = useLocalGame(({ teams }) => BONUS_LABELS[teams[side].bonus]);
  const parts = [`${name}: ${score}`, `team fouls ${foulCount}`, bonusLabel?.toLowerCase()];
  const accessibilityLabel = parts.filter(Boolean).join(', ');
  return { name, score, foulCount, bonusLabel, accessibilityLabel };
}
