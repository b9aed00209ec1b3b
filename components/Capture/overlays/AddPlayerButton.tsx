import { useState } from 'react';

import { ConsoleButton } from '@/components/Capture/controls/ConsoleButton';
import { layoutStyles } from '@/components/Capture/controls/layoutStyles';
import { useTeam } from '@/hooks/Capture/useTeam';
import type { Side } from '@/utils/scoring/types';

import { JerseySheet } from './JerseySheet';

type AddPlayerButtonProps = { side: Side; onAdded?: (playerId: string) => void };

export function AddPlayerButton({ side, onAdded }: AddPlayerButtonProps) {
  const team = useTeam(side);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ConsoleButton
        label="Add player"
        icon="person-add-outline"
        accessibilityLabel={`Add player, ${team.name}`}
        onPress={() => setIsSheetOpen(true)}
        style={layoutStyles.fill}
      />
      {isSheetOpen && (
        <JerseySheet side={side} onAdded={onAdded} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
