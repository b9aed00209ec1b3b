import type { PropsWithChildren } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { createStyles } from '@/contexts/ThemeContext';

type OverlayProps = PropsWithChildren<{ label: string; onDismiss: () => void }>;

/**
 * A native modal with a scrim, whose content area ends above the keyboard. The native modal
 * confines screen reader focus and receives Android's back button.
 */
export function Overlay({ label, onDismiss, children }: OverlayProps) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}
    >
      <GestureHandlerRootView style={styles.root}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.root}>
          <View onAccessibilityEscape={onDismiss} style={styles.content}>
            {children}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
}));
