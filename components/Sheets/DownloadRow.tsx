import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/apiError';

export type DownloadRowText = { icon: IconName; title: string; description: string };

type DownloadRowProps = DownloadRowText & {
  isBusy: boolean;
  error: unknown;
  onPress: () => void;
};

/** A row that ends in the share sheet, with its progress and its error. */
export function DownloadRow({ isBusy, error, onPress, ...text }: DownloadRowProps) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const indicator = isBusy ? (
    <ActivityIndicator aria-label="Preparing" color={colors.text} />
  ) : (
    <Icon name="share-outline" size={20} color="textMuted" />
  );
  return (
    <>
      <ListRow {...text} trailing={indicator} disabled={isBusy || !isOnline} onPress={onPress} />
      {error ? (
        <View style={styles.error}>
          <Notice tone="error" message={getErrorMessage(error)} />
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ error: { padding: spacing.sm, paddingTop: 0 } });
