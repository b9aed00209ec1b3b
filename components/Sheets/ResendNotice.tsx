import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/tokens';
import { useResendSheet } from '@/hooks/Sheets/useSheetMutations';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { StatSheet } from '@/services/api/sheets';
import { getErrorMessage } from '@/services/apiError';

export function ResendNotice({ sheet }: { sheet: StatSheet }) {
  const resend = useResendSheet(sheet.id);
  const isOnline = useIsOnline();
  return (
    <View style={styles.notice}>
      <AppText variant="cell" color="red" role="alert" style={styles.message}>
        {resend.error
          ? getErrorMessage(resend.error)
          : `Couldn’t e-mail ${sheet.failedTo.join(', ')}`}
      </AppText>
      <Button
        label="Resend"
        variant="outline"
        size="compact"
        isBusy={resend.isPending}
        disabled={!isOnline}
        onPress={() => resend.mutate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  message: { flex: 1 },
});
