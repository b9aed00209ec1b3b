import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { DateTimeInputProps } from '@/services/types';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { useInputStyles } from './inputStyles';

/** Android's picker is a dialog, so the field is a button that opens it. */
function AndroidInput({ label, mode, value, onChange }: DateTimeInputProps) {
  const inputStyles = useInputStyles();
  const text =
    mode === 'date'
      ? value.toLocaleDateString(undefined, { month: 'short', day: 'numeric', year: 'numeric' })
      : value.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });

  function openPicker() {
    DateTimePickerAndroid.open({ mode, value, onValueChange: (_event, date) => onChange(date) });
  }

  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={openPicker}
      style={[inputStyles.box, styles.field]}
    >
      <AppText variant="bodyLarge">{text}</AppText>
    </Touchable>
  );
}

function IosInput({ label, mode, value, onChange }: DateTimeInputProps) {
  const { isDark } = useTheme();
  return (
    <View style={styles.field}>
      <DateTimePicker
        accessibilityLabel={label}
        display="compact"
        mode={mode}
        value={value}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => onChange(date)}
      />
    </View>
  );
}

export const NativeDateTimeInput = Platform.OS === 'android' ? AndroidInput : IosInput;

const styles = StyleSheet.create({
  field: { minHeight: 54, alignItems: 'flex-start', justifyContent: 'center' },
});
