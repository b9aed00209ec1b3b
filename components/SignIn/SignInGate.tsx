import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StateView } from '@/components/ui/StateView';
import { useSession } from '@/contexts/SessionContext';

import { SignInButton } from './SignInButton';

const EXPIRED_TEXT = {
  title: 'Please sign in again',
  message: 'Your sign-in has run out. Everything on this device is still here.',
};

type SignInGateProps = PropsWithChildren<{ icon: IconName; title: string; message: string }>;

/** Renders its children for a signed-in user, and otherwise what signing in would offer. */
export function SignInGate({ children, ...stateProps }: SignInGateProps) {
  const { status } = useSession();
  if (status === 'signedIn') return children;
  return (
    <ScreenScrollView>
      <StateView {...stateProps} {...(status === 'expired' && EXPIRED_TEXT)}>
        <View style={styles.action}>
          <SignInButton />
        </View>
      </StateView>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ action: { width: '100%', maxWidth: 300 } });
