import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

type StateViewProps = PropsWithChildren<{
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}>;

/** An empty, error or signed-out state, centred in the space that is available. */
export function StateView({ icon, title, message, action, children }: StateViewProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.ring}>
        <Icon name={icon} size={30} />
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  ring: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: radius.full,
  },
  texts: { width: '100%', maxWidth: 340, gap: spacing.xs },
  action: { minWidth: 160 },
}));
