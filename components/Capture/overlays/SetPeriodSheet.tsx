import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useGameActions, useLocalGame } from '@/hooks/Scoring/useLocalGame';

import { PeriodStepper } from './PeriodStepper';

/** Takes the role of SetClockSheet in a game without a clock. */
export function SetPeriodSheet({ onClose }: { onClose: () => void }) {
  const actions = useGameActions();
  const [period, setPeriod] = useState(useLocalGame(({ clock }) => clock.period));

  function savePeriod() {
    actions.startPeriod(period);
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Set period"
      subtitle="Plays you have already recorded stay in their period."
      footer={<Button size="large" label="Set period" onPress={savePeriod} />}
    >
      <PeriodStepper value={period} onChange={setPeriod} />
    </Sheet>
  );
}
