import { View } from 'react-native';

import { ConsoleText } from '@/components/Capture/controls/ConsoleText';
import { radius } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

import { getFoulStatus } from './playerText';

const DOT_SIZE = 7;

type FoulDotsProps = { foulCount: number; foulOutCount: number };

export function FoulDots({ foulCount, foulOutCount }: FoulDotsProps) {
  const styles = useStyles();
  const status = getFoulStatus(foulCount, foulOutCount);
  if (status === 'out') {
    return (
      <ConsoleText variant="captionMedium" color="red">
        Fouled out
      </ConsoleText>
    );
  }
  const filledStyle = status === 'trouble' ? styles.trouble : styles.filled;
  return (
    <View style={styles.row}>
      {Array.from({ length: foulOutCount }, (_, index) => (
        <View key={index} style={[styles.dot, index < foulCount && filledStyle]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { height: 16, flexDirection: 'row', alignItems: 'center', gap: 3 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.full,
  },
  filled: { borderColor: colors.textSecondary, backgroundColor: colors.textSecondary },
  trouble: { borderColor: colors.red, backgroundColor: colors.red },
}));
