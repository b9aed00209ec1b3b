import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { useConsole, useDispatch } from '@/hooks/Capture/useConsole';
import { useTeam } from '@/hooks/Capture/useTeam';
import { isFreeThrowShooter, isSuggested } from '@/store/entry/targets';
import type { Target } from '@/store/entry/types';

import { getTargetLabel } from './playerText';
import { ResultButtons, type RowProps } from './ResultButtons';

type TargetRowProps = PropsWithChildren<RowProps> & {
  /** Follows the name in the screen reader's label. */
  summary?: string;
};

/** Marks a row that answers the open prompt. */
function SuggestionOutline({ target }: { target: Target }) {
  const styles = useStyles();
  const isVisible = useConsole(({ entry }) => isSuggested(entry, target));
  return <View style={[styles.outline, isVisible && styles.visibleOutline]} />;
}

/** A tablet row that credits a play to a player or team. Between free throws it stays split. */
export function TargetRow({ side, player, isDense, summary, children }: TargetRowProps) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const team = useTeam(side);
  const target = { side, playerId: player?.id ?? null };
  const label = getTargetLabel(player, team.name);
  const isSplit = useConsole(({ entry }) => isFreeThrowShooter(entry, target));
  if (isSplit) return <ResultButtons side={side} player={player} isDense={isDense} />;
  return (
    <Touchable
      aria-label={summary ? `${label}, ${summary}` : label}
      onPress={() => dispatch({ type: 'targetTapped', target })}
      style={[styles.row, isDense && styles.denseRow]}
    >
      {children}
      <SuggestionOutline target={target} />
    </Touchable>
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
  outline: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderWidth: 2.5,
    borderRadius: radius.md,
    borderColor: colors.transparent,
  },
  visibleOutline: { borderColor: colors.green },
}));
