import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { radius } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import type { Follow } from '@/services/api/follows';

export function FollowBadge({ follow, size }: { follow: Follow; size: number }) {
  const styles = useStyles();
  if (follow.team) return <TeamBadge team={follow.team} size={size} />;
  return (
    <View style={[styles.disc, follow.event && styles.eventDisc, { width: size, height: size }]}>
      {follow.event ? (
        <Icon name="trophy" size={size * 0.45} color="onGold" />
      ) : (
        <Icon name="basketball" size={size * 0.55} color="onInverse" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.inverse,
  },
  eventDisc: { backgroundColor: colors.gold },
}));
