import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { LIMITED_FONT_SCALE, spacing } from '@/constants/tokens';
import { useCoarseTime } from '@/hooks/useCoarseTime';
import type { Schema } from '@/types/api';
import { getLastUpdatedText } from '@/utils/gameStatus';

export function LastUpdated({ game }: { game: Schema<'GameSummary'> }) {
  const text = getLastUpdatedText(game, useCoarseTime());
  if (!text) return null;
  return (
    <View style={styles.row}>
      <Icon name="time-outline" size={14} color="yellow" />
      <AppText variant="captionMedium" maxFontSizeMultiplier={LIMITED_FONT_SCALE} color="yellow">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
});
