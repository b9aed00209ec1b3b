import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, spacing } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import { FieldFrame } from './FieldFrame';
import { useInputStyles } from './inputStyles';

export type TextBoxProps = TextInputProps & {
  label: string;
  hint?: string;
  error?: string;
  /** A control beside the input, such as an Add button. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextBox({ label, hint, error, accessory, style, ...inputProps }: TextBoxProps) {
  const inputStyles = useInputStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            inputStyles.box,
            inputStyles.text,
            inputProps.multiline && inputStyles.multiline,
            isFocused && inputStyles.focused,
            Boolean(error) && inputStyles.invalid,
            style,
          ]}
        />
        {accessory}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  input: { flex: 1, minWidth: 0 },
});
