import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useDispatch } from '@/hooks/Capture/useConsole';
import { useOpenFinalize } from '@/hooks/Capture/useOpenFinalize';
import { usePeriod } from '@/hooks/Capture/usePeriod';
import { useGameActions } from '@/hooks/Scoring/useLocalGame';
import { playHaptic } from '@/services/haptics';
import { getInlinePeriodName } from '@/utils/periods';

import { ScoreSteppers } from './ScoreSteppers';
import { useScoreCheck } from './useScoreCheck';

/** Checks the score, then starts the next period or, after the last one, opens Finalize. */
export function PeriodEndSheet({ onClose }: { onClose: () => void }) {
  const actions = useGameActions();
  const dispatch = useDispatch();
  const openFinalize = useOpenFinalize();
  const { period, periodCount, canEndGame } = usePeriod();
  const [openedPeriod] = useState(period);
  const scoreCheck = useScoreCheck();
  const isTied = scoreCheck.scores.away === scoreCheck.scores.home;
  const answer = scoreCheck.hasDifference ? 'Adjust and' : 'Yes,';
  const nextPeriodName = getInlinePeriodName(period + 1, periodCount);

  // Another scorer has ended the period, so confirming would end the one after it.
  const isOutdated = period !== openedPeriod;
  useEffect(() => {
    if (isOutdated) onClose();
  }, [isOutdated, onClose]);
  if (isOutdated) return null;

  function startNextPeriod() {
    // The adjustment comes first, so that it counts in the period that is ending.
    scoreCheck.recordAdjustments();
    actions.endPeriod({ startsNextPeriod: true });
    dispatch({ type: 'cancelled' });
    playHaptic('recorded');
    onClose();
  }

  function finishGame() {
    scoreCheck.recordAdjustments();
    actions.setClock({ isRunning: false });
    openFinalize();
  }

  const primaryAction =
    canEndGame && !isTied
      ? { label: `${answer} finish game`, onPress: finishGame }
      : { label: `${answer} go to ${nextPeriodName}`, onPress: startNextPeriod };
  const footer = (
    <>
      <Button size="large" {...primaryAction} />
      {canEndGame && isTied && (
        <Button size="large" variant="outline" label="Finish as a tie" onPress={finishGame} />
      )}
    </>
  );
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={`End of ${getInlinePeriodName(period, periodCount)}`}
      subtitle="Does the scoreboard agree? If not, match it here."
      footer={footer}
    >
      <ScoreSteppers scoreCheck={scoreCheck} />
    </Sheet>
  );
}
