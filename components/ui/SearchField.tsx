import { TextInput, View } from 'react-native';

import { useInputStyles } from './form/inputStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE, MIN_TOUCH_TARGET, radius, spacing } from '@/constants/tokens';
import { createStyles, useTheme } from '@/contexts/ThemeContext';

const MAX_QUERY_LENGTH = 80;

type SearchFieldProps = { label: string; text: string; onChangeText: (text: string) => void };

export function SearchField({ label, text, onChangeText }: SearchFieldProps) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { colors, isDark } = useTheme();
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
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
  );
}

const useStyles = createStyles(({ colors }) => ({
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
