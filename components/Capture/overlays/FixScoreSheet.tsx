import { Button } from '@/components/ui/Button';

import { ScoreSteppers } from './ScoreSteppers';
import { Sheet } from '@/components/ui/Sheet';
import { useScoreCheck } from './useScoreCheck';

export function FixScoreSheet({ onClose }: { onClose: () => void }) {
  const scoreCheck = useScoreCheck();

  function saveScore() {
    scoreCheck.recordAdjustments();
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Match the scoreboard"
      subtitle="The difference goes to the team. To credit a player, fix the play in the log."
      footer={
        <Button
          size="large"
          label="Adjust score"
          disabled={!scoreCheck.hasDifference}
          onPress={saveScore}
        />
      }
    >
      <ScoreSteppers scoreCheck={scoreCheck} />
    </Sheet>
  );
}
