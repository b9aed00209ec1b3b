import { View } from 'react-native';

import { SignInButton } from '@/components/SignIn/SignInButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { radius, spacing } from '@/constants/tokens';
import { useSession } from '@/contexts/SessionContext';
import { createStyles } from '@/contexts/ThemeContext';

const SIGNED_OUT_MESSAGE = 'Sign in to follow games, keep score or manage a team.';
const UNVERIFIED_MESSAGE = 'No verified e-mail address';

export function ProfileCard() {
  const styles = useStyles();
  const { status, user } = useSession();
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <View style={styles.avatar}>
          <Icon name={user ? 'person' : 'person-outline'} size={26} color="onInverse" />
        </View>
        <View style={styles.texts}>
          <AppText variant="heading">
            {user ? (user.displayName ?? 'Signed in') : 'You’re watching as a guest'}
          </AppText>
          <AppText color="textSecondary">
            {user ? (user.email ?? UNVERIFIED_MESSAGE) : SIGNED_OUT_MESSAGE}
          </AppText>
        </View>
      </View>
      {status === 'expired' && (
        <Notice tone="warning" message="Your sign-in has run out. Please sign in again." />
      )}
      {status !== 'signedIn' && <SignInButton />}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.lg, padding: spacing.lg, borderRadius: radius.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.inverse,
  },
  texts: { flex: 1 },
}));
