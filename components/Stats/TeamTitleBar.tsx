import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { spacing } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import type { Schema } from '@/types/api';
import { addAlpha } from '@/utils/teamColors';

export type TitledTeam = Pick<Schema<'TeamSummary'>, 'name' | 'color' | 'logoUrl'>;

/** The top of a panel that holds one team's data. */
export function TeamTitleBar({ team }: { team: TitledTeam }) {
  const backgroundColor = addAlpha(team.color, useTheme().isDark ? 0.3 : 0.14);
  return (
    <View style={[styles.bar, { backgroundColor }]}>
      <TeamBadge team={team} size={30} />
      <AppText role="heading" variant="heading" numberOfLines={2} style={styles.name}>
        {team.name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  name: { flex: 1 },
});
