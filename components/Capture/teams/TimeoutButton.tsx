import { ConsoleButton } from '@/components/Capture/controls/ConsoleButton';
import { layoutStyles } from '@/components/Capture/controls/layoutStyles';
import { useTeam } from '@/hooks/Capture/useTeam';
import { useGameActions, useLocalGame } from '@/hooks/Scoring/useLocalGame';
import { playHaptic } from '@/services/haptics';
import type { Side } from '@/utils/scoring/types';

type TimeoutButtonProps = { side: Side; onRecorded?: () => void };

/** Stays enabled with none left, because officials grant an excess timeout at a penalty. */
export function TimeoutButton({ side, onRecorded }: TimeoutButtonProps) {
  const actions = useGameActions();
  const team = useTeam(side);
  const timeoutsLeft = useLocalGame(({ teams }) => teams[side].timeoutsLeft);
  const isClockRunning = useLocalGame(({ clock }) => clock.isRunning);

  function recordTimeout() {
    if (isClockRunning) actions.setClock({ isRunning: false });
    actions.recordAction([{ type: 'timeout', teamId: team.id }]);
    playHaptic('recorded');
    onRecorded?.();
  }

  return (
    <ConsoleButton
      label={`Timeout · ${timeoutsLeft}`}
      icon="timer-outline"
      accessibilityLabel={`Timeout, ${team.name}, ${timeoutsLeft} left`}
      onPress={recordTimeout}
      style={layoutStyles.fill}
    />
  );
}
