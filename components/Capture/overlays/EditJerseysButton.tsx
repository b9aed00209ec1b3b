import { useState } from 'react';

import { ConsoleButton } from '@/components/Capture/controls/ConsoleButton';
import { layoutStyles } from '@/components/Capture/controls/layoutStyles';
import { useTeam } from '@/hooks/Capture/useTeam';
import type { Side } from '@/utils/scoring/types';

import { RosterSheet } from './RosterSheet';

export function EditJerseysButton({ side }: { side: Side }) {
  const team = useTeam(side);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ConsoleButton
        label="Jerseys"
        icon="shirt-outline"
        accessibilityLabel={`Change a jersey, ${team.name}`}
        onPress={() => setIsSheetOpen(true)}
        style={layoutStyles.fill}
      />
      {isSheetOpen && <RosterSheet initialSide={side} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
