import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { getErrorMessage } from '@/services/apiError';

import { AppText } from './AppText';
import { Button } from './Button';
import { TextBox } from './form/TextBox';
import { Icon } from './Icon';
import { Notice } from './Notice';
import { Overlay } from './Overlay';

export type ConfirmationProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
  isDestructive?: boolean;
  /** Text that the user must type before confirming. */
  confirmationText?: string;
};

type ConfirmDialogProps = ConfirmationProps & { isOpen: boolean; onClose: () => void };

/** Ignores case, and the curly apostrophe that iOS substitutes for a typed one. */
function foldText(text: string): string {
  return text.trim().toLowerCase().replaceAll('’', "'");
}

function OpenDialog(props: ConfirmDialogProps) {
  const { title, onConfirm, onClose, isDestructive, confirmationText } = props;
  const styles = useStyles();
  const [typedText, setTypedText] = useState('');
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const canConfirm = !confirmationText || foldText(typedText) === foldText(confirmationText);

  async function confirmAction() {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    setIsBusy(false);
  }

  function dismissDialog() {
    if (!isBusy) onClose();
  }

  return (
    <Overlay label={title} onDismiss={dismissDialog}>
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {isDestructive && (
            <View style={styles.warningDisc}>
              <Icon name="warning-outline" color="red" />
            </View>
          )}
          <View style={styles.texts}>
            <AppText role="heading" variant="title" align="center">
              {title}
            </AppText>
            <AppText variant="bodyLarge" color="textSecondary" align="center">
              {props.message}
            </AppText>
          </View>
          {confirmationText ? (
            <TextBox
              label={`Type “${confirmationText}” to confirm`}
              value={typedText}
              onChangeText={setTypedText}
              autoCapitalize="none"
              autoCorrect={false}
            />
          ) : null}
          {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
          <View style={styles.buttons}>
            <Button
              variant="outline"
              label={props.cancelLabel ?? 'Cancel'}
              onPress={dismissDialog}
              style={styles.button}
            />
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={props.confirmLabel}
              isBusy={isBusy}
              disabled={!canConfirm}
              onPress={confirmAction}
              style={styles.button}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  return props.isOpen ? <OpenDialog {...props} /> : null;
}

const useStyles = createStyles(({ colors, isDark }) => ({
  dialog: {
    width: '90%',
    maxWidth: 420,
    maxHeight: '85%',
    borderRadius: radius.xl,
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
  warningDisc: {
    width: 44,
    height: 44,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.redTint,
  },
  texts: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%', borderRadius: radius.full },
}));
