import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useGameActions } from '@/hooks/Scoring/useLocalGame';
import { describePlay } from '@/utils/scoring/describePlay';
import type { Play } from '@/utils/scoring/types';

import { usePlayContext } from '../usePlayContext';

/** Follows a correction that left `assist` without a basket to belong to. */
export function AssistQuestion({ assist, onClose }: { assist: Play; onClose: () => void }) {
  const actions = useGameActions();
  const context = usePlayContext();

  function voidAssist() {
    actions.voidPlays([assist]);
    onClose();
  }

  return (
    <Sheet
      isOpen
      title="Void its assist too?"
      subtitle={`“${describePlay(assist, context)}” no longer follows a teammate’s basket.`}
      onClose={onClose}
    >
      <Button label="Void the assist" onPress={voidAssist} />
      <Button variant="outline" label="Keep it" onPress={onClose} />
    </Sheet>
  );
}
