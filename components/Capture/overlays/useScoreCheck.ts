import { useState } from 'react';

import { useGameActions, useLocalGame } from '@/hooks/Scoring/useLocalGame';
import { DISPLAY_SIDES, getTeam } from '@/utils/gameSides';
import type { PlayDraft, Side } from '@/utils/scoring/types';

export type ScoreCheck = ReturnType<typeof useScoreCheck>;

/** The scoreboard's score as the scorer enters it, beside the score that the plays add up to. */
export function useScoreCheck() {
  const actions = useGameActions();
  const game = useLocalGame((state) => state.game);
  const loggedScores = {
    away: useLocalGame(({ teams }) => teams.away.totals.points),
    home: useLocalGame(({ teams }) => teams.home.totals.points),
  };
  // A side that the scorer has not changed follows the log, which another scorer can add to.
  const [enteredScores, setEnteredScores] = useState<Partial<Record<Side, number>>>({});
  const scores = { ...loggedScores, ...enteredScores };
  const pointDeltas = {
    away: scores.away - loggedScores.away,
    home: scores.home - loggedScores.home,
  };
  const adjustments = DISPLAY_SIDES.filter((side) => pointDeltas[side] !== 0).map(
    (side): PlayDraft => ({
      type: 'score_adjustment',
      teamId: getTeam(game, side).id,
      pointDelta: pointDeltas[side],
    }),
  );
  return {
    scores,
    pointDeltas,
    hasDifference: adjustments.length > 0,
    setScore: (side: Side, score: number) => setEnteredScores({ ...enteredScores, [side]: score }),
    recordAdjustments: () => actions.recordAction(adjustments),
  };
}
