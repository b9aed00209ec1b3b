import { ConsoleButton } from '@/components/Capture/controls/ConsoleButton';
import { layoutStyles } from '@/components/Capture/controls/layoutStyles';
import { LINEUP_SIZE } from '@/constants/console';
import { useOpenOverlay } from '@/hooks/Capture/useConsole';
import { useTeam } from '@/hooks/Capture/useTeam';
import { getOnCourtCount } from '@/hooks/Capture/useTeamSlots';
import { useLocalGame } from '@/hooks/Scoring/useLocalGame';
import type { Side } from '@/utils/scoring/types';

/** Opens the team's substitutions, or its roster when there is nobody to substitute. */
export function SubstitutionButton({ side }: { side: Side }) {
  const openOverlay = useOpenOverlay();
  const team = useTeam(side);
  const canSubstitute = useLocalGame(
    ({ tracking, rosters }) => tracking.tracksSubstitutions && rosters[side].length > 0,
  );
  const onCourtCount = useLocalGame((state) => getOnCourtCount(state, side) ?? LINEUP_SIZE);
  const label = canSubstitute ? 'Subs' : 'Roster';
  const isFlagged = onCourtCount !== LINEUP_SIZE;
  return (
    <ConsoleButton
      label={label}
      detail={isFlagged ? `${onCourtCount} on court` : undefined}
      icon={isFlagged ? 'warning-outline' : 'people-outline'}
      tone={isFlagged ? 'red' : 'plain'}
      accessibilityLabel={`${label}, ${team.name}`}
      onPress={() => openOverlay({ name: canSubstitute ? 'substitution' : 'roster', side })}
      style={layoutStyles.fill}
    />
  );
}
