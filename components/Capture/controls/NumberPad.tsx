import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { CONSOLE_TARGET_SIZE } from '@/constants/console';
import { radius } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

import { ConsoleButton } from './ConsoleButton';
import { ConsoleText } from './ConsoleText';
import { layoutStyles, TABLET_GAP } from './layoutStyles';

const DIGIT_ROWS = [
  ['1', '2', '3', '4'],
  ['5', '6', '7', '8'],
  ['9', '0'],
];

type NumberPadProps = { digits: string; maxLength: number; onChange: (digits: string) => void };

/** Edits a string of digits with console-sized keys, so the system keyboard never opens. */
export function NumberPad({ digits, maxLength, onChange }: NumberPadProps) {
  const styles = useStyles();
  return (
    <View style={styles.pad}>
      {DIGIT_ROWS.map((row) => (
        <View key={row[0]} style={layoutStyles.tabletRow}>
          {row.map((digit) => (
            <Touchable
              key={digit}
              aria-label={digit}
              onPress={() => onChange((digits + digit).slice(0, maxLength))}
              style={styles.key}
            >
              <ConsoleText variant="scoreSmall">{digit}</ConsoleText>
            </Touchable>
          ))}
          {row.includes('0') && (
            <>
              <ConsoleButton label="Clear" onPress={() => onChange('')} style={layoutStyles.fill} />
              <ConsoleButton
                label="Delete"
                icon="backspace-outline"
                onPress={() => onChange(digits.slice(0, -1))}
                style={layoutStyles.fill}
              />
            </>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pad: { gap: TABLET_GAP },
  key: {
    flex: 1,
    // Yoga adds a minimum width to an item's share of the row, so all keys need the same one.
    minWidth: CONSOLE_TARGET_SIZE,
    minHeight: CONSOLE_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.card,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
}));
