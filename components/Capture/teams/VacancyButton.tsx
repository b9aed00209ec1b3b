import { ConsoleButton } from '@/components/Capture/controls/ConsoleButton';
import { layoutStyles } from '@/components/Capture/controls/layoutStyles';
import { useOpenOverlay } from '@/hooks/Capture/useConsole';
import { useTeam } from '@/hooks/Capture/useTeam';
import type { Side } from '@/utils/scoring/types';

export function VacancyButton({ side }: { side: Side }) {
  const openOverlay = useOpenOverlay();
  const team = useTeam(side);
  return (
    <ConsoleButton
      label="Sub in"
      icon="person-add-outline"
      tone="red"
      accessibilityLabel={`Empty spot, ${team.name}: sub in`}
      onPress={() => openOverlay({ name: 'substitution', side })}
      style={layoutStyles.fill}
    />
  );
}
