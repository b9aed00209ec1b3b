import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

const BENEFITS = [
  'Unlimited verified stat sheets',
  'A code and QR that anyone can check',
  'Covers every team you coach',
];

type PlanCardProps = { name: string; headline: string; detail?: string };

export function PlanCard({ name, headline, detail }: PlanCardProps) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View aria-hidden style={styles.watermark}>
        <Icon name="ribbon" size={150} color="onGold" />
      </View>
      <View>
        <AppText role="heading" variant="tab" color="onGold">
          {name}
        </AppText>
        <AppText variant="score" color="onGold">
          {headline}
        </AppText>
        {detail ? (
          <AppText variant="bodyMedium" color="onGold">
            {detail}
          </AppText>
        ) : null}
      </View>
      <View style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="checkmark-circle" size={22} color="onGold" />
            <AppText variant="bodyLarge" color="onGold" style={styles.benefitText}>
              {benefit}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radius.lg,
    backgroundColor: colors.gold,
    overflow: 'hidden',
  },
  watermark: { position: 'absolute', top: -spacing.lg, right: -spacing.xl, opacity: 0.1 },
  benefits: { gap: spacing.sm },
  benefit: { flexDirection: 'row', gap: spacing.sm },
  benefitText: { flex: 1 },
}));
