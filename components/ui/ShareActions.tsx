import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';

import { Button } from './Button';
import { Notice } from './Notice';

type ShareActionsProps = { copyLabel: string; copyText: string; shareMessage: string };

/** Copy and Share buttons. Feedback is inline, because a toast would sit behind a sheet. */
export function ShareActions({ copyLabel, copyText, shareMessage }: ShareActionsProps) {
  const { shareText } = useServices();
  const [copiedText, setCopiedText] = useState<string | null>(null);
  const [hasShareFailed, setHasShareFailed] = useState(false);
  const isCopied = copiedText === copyText;

  async function copyToClipboard() {
    const wasCopied = await Clipboard.setStringAsync(copyText);
    if (wasCopied) setCopiedText(copyText);
  }

  function openShareSheet() {
    setHasShareFailed(false);
    shareText(shareMessage).catch(() => setHasShareFailed(true));
  }

  return (
    <>
      {hasShareFailed && <Notice tone="error" message="Sharing didn’t open. Copy it instead." />}
      <View style={styles.buttons}>
        <Button
          variant="outline"
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          label={isCopied ? 'Copied' : copyLabel}
          onPress={copyToClipboard}
          style={styles.button}
        />
        <Button icon="share-outline" label="Share" onPress={openShareSheet} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
