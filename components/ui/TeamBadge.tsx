import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { getTeamInitials } from '@/utils/teamInitials';

import { JerseyDisc } from './JerseyDisc';

type TeamBadgeProps = {
  team: { name: string; color: string; logoUrl?: string | null };
  size?: number;
  /** Separates the badge from a background in the team's own colour. */
  hasOutline?: boolean;
};

/** The team's logo, drawn over its initials so that they show while it loads or if it fails. */
export function TeamBadge({ team, size = 32, hasOutline }: TeamBadgeProps) {
  const { apiUrl } = useServices();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <JerseyDisc jersey={getTeamInitials(team.name)} color={team.color} size={size} />
      {team.logoUrl ? (
        <Image
          source={`${apiUrl}${team.logoUrl}`}
          recyclingKey={team.logoUrl}
          accessibilityLabel=""
          style={[StyleSheet.absoluteFill, styles.round]}
        />
      ) : null}
      {hasOutline && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.round,
            { borderWidth: 1, borderColor: colors.teamOutline },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ round: { borderRadius: radius.full } });
