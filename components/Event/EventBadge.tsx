import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { radius } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

export function EventBadge({ size }: { size: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <Icon name="trophy" size={size / 2} color="onGold" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.gold,
  },
}));
