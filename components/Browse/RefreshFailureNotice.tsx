import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/tokens';
import { useIsOnline } from '@/hooks/useIsOnline';
import { hasErrorStatus } from '@/services/apiError';

type RefreshFailureNoticeProps = {
  query: Pick<UseQueryResult, 'isRefetchError' | 'error'> & { refetch: () => unknown };
};

/** Warns that scores are cached ones while the device is connected but the API is unreachable. */
export function RefreshFailureNotice({ query }: RefreshFailureNoticeProps) {
  const isOnline = useIsOnline();
  if (!isOnline || !query.isRefetchError || hasErrorStatus(query.error, 404)) return null;
  return (
    <View style={styles.notice}>
      <Notice
        tone="warning"
        message="Can’t reach Tallyhoop. Scores may be out of date."
        action={{ label: 'Try again', onPress: () => query.refetch() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.sm } });
