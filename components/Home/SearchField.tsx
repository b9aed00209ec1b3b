import { TextInput, View } from 'react-native';

import { useInputStyles } from '@/components/ui/form/inputStyles';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { CONTENT_MAX_WIDTH, MIN_TOUCH_TARGET, radius, spacing } from '@/constants/tokens';
import { createStyles, useTheme } from '@/contexts/ThemeContext';

const LABEL = 'Search teams and events';
const MAX_QUERY_LENGTH = 80;

type SearchFieldProps = { text: string; onChangeText: (text: string) => void };

export function SearchField({ text, onChangeText }: SearchFieldProps) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { colors, isDark } = useTheme();
  return (
    <View style={styles.gutter}>
      <View style={styles.field}>
        <Icon name="search" size={18} color="textMuted" />
        <TextInput
          role="searchbox"
          aria-label={LABEL}
          placeholder={LABEL}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          maxFontSizeMultiplier={2}
          value={text}
          onChangeText={onChangeText}
          style={[inputStyles.text, styles.input]}
        />
        {text !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="textMuted"
            onPress={() => onChangeText('')}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  gutter: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_TARGET },
}));
