import { useShallow } from 'zustand/react/shallow';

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
  const { score, foulCount, bonusLabel } = useLocalGame(
    useShallow(({ teams }) => ({
      score: teams[side].totals.points,
      foulCount: teams[side].teamFouls,
      bonusLabel: BONUS_LABELS[teams[side].bonus],
    })),
  );
  const parts = [`${name}: ${score}`, `team fouls ${foulCount}`, bonusLabel?.toLowerCase()];
  const accessibilityLabel = parts.filter(Boolean).join(', ');
  return { name, score, foulCount, bonusLabel, accessibilityLabel };
}
