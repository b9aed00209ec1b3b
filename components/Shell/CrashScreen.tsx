import type { ErrorBoundaryProps } from 'expo-router';
import { View } from 'react-native';

import { StateView } from '@/components/ui/StateView';
import { createStyles } from '@/contexts/ThemeContext';

/** Replaces the navigator after a render error. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <StateView
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Any plays you recorded are still saved on this device."
        action={{ label: 'Try again', onPress: retry }}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
