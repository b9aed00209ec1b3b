import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { useIsTablet } from '@/hooks/useIsTablet';
import { dismissTip, useTipStore } from '@/store/tipStore';

type Tip = { id: string; icon: IconName; title: string; message: string };

const TIPS: Tip[] = [
  {
    id: 'follow',
    icon: 'star',
    title: 'Never miss a tip-off',
    message: 'Star a game or team to get alerts.',
  },
  {
    id: 'share',
    icon: 'share-social',
    title: 'Bring the family along',
    message: 'Share any game or team. Nobody needs an account to watch.',
  },
  {
    id: 'manage',
    icon: 'clipboard',
    title: 'Run a team or an event?',
    message: 'Set it up under Manage and keep stats for free.',
  },
];

function TipCard({ id, icon, title, message }: Tip) {
  const styles = useStyles();
  return (
    <Panel style={styles.card}>
      <View style={styles.icon}>
        <Icon name={icon} size={20} color="onGold" />
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="cell" color="textSecondary">
          {message}
        </AppText>
      </View>
      <IconButton
        icon="close"
        label={`Dismiss tip: ${title}`}
        color="textMuted"
        onPress={() => dismissTip(id)}
      />
    </Panel>
  );
}

/** One row of first-run tips. Dismissing a tip brings in the next. */
export function TipCards() {
  const styles = useStyles();
  const dismissedTipIds = useTipStore((state) => state.dismissedTipIds);
  const visibleCount = useIsTablet() ? 2 : 1;
  const tips = dismissedTipIds ? TIPS.filter(({ id }) => !dismissedTipIds.includes(id)) : [];
  if (tips.length === 0) return null;
  return (
    <View style={styles.row}>
      {tips.slice(0, visibleCount).map((tip) => (
        <TipCard key={tip.id} {...tip} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.md },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.lg,
  },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.gold,
  },
  texts: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.xs },
}));
