import type { PropsWithChildren } from 'react';

import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { useDispatch } from '@/hooks/Capture/useConsole';
import { useTeam } from '@/hooks/Capture/useTeam';
import type { RosterPlayer } from '@/services/playQueue/types';
import { formatNameWithJersey } from '@/utils/playerNames';
import type { Side } from '@/utils/scoring/types';

import { ResultButtons } from './ResultButtons';
import { RowLayers } from './RowLayers';

type TargetRowProps = PropsWithChildren<{
  side: Side;
  /** Null for the team's own row. */
  player: RosterPlayer | null;
  isDense: boolean;
  /** Follows the name in the screen reader's label. */
  summary?: string;
}>;

/** A tablet row that credits a play to a player or team, and splits into Made and Miss for a shot. */
export function TargetRow({ side, player, isDense, summary, children }: TargetRowProps) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const team = useTeam(side);
  const target = { side, playerId: player?.id ?? null };
  const label = `${player ? formatNameWithJersey(player) : 'Team'}, ${team.name}`;
  return (
    <RowLayers
      target={target}
      button={
        <Touchable
          aria-label={summary ? `${label}, ${summary}` : label}
          onPress={() => dispatch({ type: 'targetTapped', target })}
          style={[styles.row, isDense && styles.denseRow]}
        >
          {children}
        </Touchable>
      }
      resultButtons={
        <ResultButtons
          jersey={player?.jersey ?? ''}
          name={player?.displayName ?? 'Team'}
          label={label}
          teamColor={team.color}
          isDense={isDense}
          onPress={(isMade) => dispatch({ type: 'resultTapped', isMade, target })}
        />
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  denseRow: { gap: 6, paddingLeft: 6, paddingRight: spacing.xs },
}));
