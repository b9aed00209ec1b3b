import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FORM_MAX_WIDTH, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { useLocalGame, useLocalGameStore } from '@/hooks/Scoring/useLocalGame';
import { useFinalizeGame } from '@/hooks/Scoring/useScoringMutations';
import { getFinalizeBlockers } from '@/services/playQueue/finalize';
import type { LocalGame } from '@/services/playQueue/types';

function describeConfirmation({ game, teams }: LocalGame) {
  const awayPoints = teams.away.totals.points;
  const homePoints = teams.home.totals.points;
  return {
    title: `Does the scoreboard show ${awayPoints}–${homePoints}?`,
    message: [
      `${game.awayTeam.name} ${awayPoints}`,
      `${game.homeTeam.name} ${homePoints}`,
      '',
      'This locks the game, posts the final score and e-mails the coaches.',
    ].join('\n'),
  };
}

export function FinalizeBar() {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const store = useLocalGameStore();
  const isBlocked = useLocalGame((game) => getFinalizeBlockers(game).length > 0);
  const { mutateAsync: finalizeGame } = useFinalizeGame();
  // A snapshot, so that a play which arrives while the dialog is open is never locked in unseen.
  const [reviewedGame, setReviewedGame] = useState<LocalGame | null>(null);
  const reviewGame = () => setReviewedGame(store.getState());

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <Button
        icon="lock-closed-outline"
        label="Finalize game"
        disabled={isBlocked}
        onPress={reviewGame}
        style={styles.button}
      />
      {reviewedGame && (
        <ConfirmDialog
          isOpen
          {...describeConfirmation(reviewedGame)}
          confirmLabel="Yes, finalize"
          cancelLabel="Not yet"
          onConfirm={() => finalizeGame(reviewedGame.storedPlayCount, { onError: reviewGame })}
          onClose={() => setReviewedGame(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { padding: spacing.md, borderTopWidth: 1, borderTopColor: colors.card },
  button: { width: '100%', maxWidth: FORM_MAX_WIDTH, alignSelf: 'center' },
}));
