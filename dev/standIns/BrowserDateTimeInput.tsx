import { fonts, radius, spacing } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import type { DateTimeInputProps } from '@/services/types';

/** Returns the local date and time as an input element writes them: YYYY-MM-DD and HH:MM. */
function formatInputValues(value: Date) {
  const localIsoText = new Date(value.getTime() - value.getTimezoneOffset() * 60_000).toISOString();
  return { date: localIsoText.slice(0, 10), time: localIsoText.slice(11, 16) };
}

export function BrowserDateTimeInput({ label, mode, value, onChange }: DateTimeInputProps) {
  const { colors, isDark } = useTheme();
  const inputValues = formatInputValues(value);

  function changeValue(text: string) {
    const values = { ...inputValues, [mode]: text };
    const nextValue = new Date(`${values.date}T${values.time}`);
    if (!Number.isNaN(nextValue.getTime())) onChange(nextValue);
  }

  return (
    <input
      aria-label={label}
      type={mode}
      value={inputValues[mode]}
      onChange={(event) => changeValue(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        height: 54,
        padding: `0 ${spacing.lg}px`,
        border: 0,
        borderRadius: radius.sm,
        background: colors.card,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        font: `16px ${fonts.regular}`,
      }}
    />
  );
}
