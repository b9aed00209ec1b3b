import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/tokens';
import { useSignIn } from '@/hooks/Account/useSignIn';
import { ApiError } from '@/services/apiError';

const REFUSAL_MESSAGE = 'Sign-in didn’t go through. Please try again.';

export function SignInButton({ onSignedIn }: { onSignedIn?: () => void }) {
  const { mutate: signIn, isPending, error } = useSignIn(onSignedIn);
  return (
    <View style={styles.container}>
      {error && (
        <Notice
          tone="error"
          message={error instanceof ApiError ? error.message : REFUSAL_MESSAGE}
        />
      )}
      <Button icon="log-in-outline" label="Sign in" isBusy={isPending} onPress={signIn} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { width: '100%', gap: spacing.md } });
