import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { GameCard } from '@/components/Game/GameCard';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/tokens';
import { useUnsentPlayCount } from '@/hooks/Scoring/useUnsentPlayCount';
import type { Schema } from '@/types/api';
import { formatCount } from '@/utils/formatCount';
import { getMatchupName } from '@/utils/gameStatus';

type PortalGameCardProps = { game: Schema<'GameSummary'>; canScore: boolean; canEdit?: boolean };

export function PortalGameCard({ game, canScore, canEdit }: PortalGameCardProps) {
  const unsentPlayCount = useUnsentPlayCount(game.id);
  const matchupName = getMatchupName(game);
  const isFinal = game.status === 'final';
  const verb = isFinal ? 'Review' : 'Score';
  const hasConsole = canScore && game.resultType === 'plays';
  if (!hasConsole && !canEdit) return <GameCard game={game} />;

  const actions = (
    <View style={styles.actions}>
      {hasConsole && (
        <Button
          size="compact"
          variant={isFinal ? 'outline' : 'primary'}
          icon={isFinal ? 'reader-outline' : 'basketball-outline'}
          label={
            unsentPlayCount ? `${verb} · ${formatCount(unsentPlayCount, 'unsent play')}` : verb
          }
          accessibilityLabel={`${verb} ${matchupName}`}
          onPress={() => router.push(`/score/${game.id}`)}
          style={styles.mainAction}
        />
      )}
      {canEdit && (
        <Button
          size="compact"
          variant="outline"
          label="Edit"
          accessibilityLabel={`Edit ${matchupName}`}
          onPress={() => router.push(`/games/${game.id}/edit`)}
          style={styles.action}
        />
      )}
    </View>
  );
  return <GameCard game={game} action={actions} />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  mainAction: { flex: 3 },
  action: { flex: 1 },
});
