import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/tokens';
import type { Schema } from '@/types/api';
import { getTeamCaption } from '@/utils/teamCaption';

type SelectedTeamRowProps = {
  label: string;
  team: Schema<'TeamSummary'>;
  isLocked: boolean;
  onPress: () => void;
};

export function SelectedTeamRow({ label, team, isLocked, onPress }: SelectedTeamRowProps) {
  return (
    <Touchable
      aria-label={`${label}: ${team.name}`}
      disabled={isLocked}
      onPress={onPress}
      style={[styles.row, { backgroundColor: team.color }]}
    >
      <TeamBadge hasOutline team={team} size={40} />
      <View style={styles.texts}>
        <AppText variant="heading" color="onTeam" numberOfLines={2}>
          {team.name}
        </AppText>
        {team.hasPage && (
          <AppText variant="caption" color="onTeam">
            {getTeamCaption(team)}
          </AppText>
        )}
      </View>
      <Icon name={isLocked ? 'lock-closed' : 'chevron-down'} size={18} color="onTeam" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radius.sm,
  },
  texts: { flex: 1 },
});
