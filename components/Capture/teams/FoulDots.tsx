import Svg, { Circle } from 'react-native-svg';

import { ConsoleText } from '@/components/Capture/controls/ConsoleText';
import { useTheme } from '@/contexts/ThemeContext';

import { getFoulStatus } from './playerText';

const HEIGHT = 16;
const DOT_RADIUS = 3;
const DOT_SPACING = 10;

type FoulDotsProps = { foulCount: number; foulOutCount: number };

export function FoulDots({ foulCount, foulOutCount }: FoulDotsProps) {
  const { colors } = useTheme();
  const status = getFoulStatus(foulCount, foulOutCount);
  if (status === 'out') {
    return (
      <ConsoleText variant="captionMedium" color="red">
        Fouled out
      </ConsoleText>
    );
  }
  const foulColor = status === 'trouble' ? colors.red : colors.textSecondary;
  return (
    <Svg width={foulOutCount * DOT_SPACING} height={HEIGHT}>
      {Array.from({ length: foulOutCount }, (_, index) => (
        <Circle
          key={index}
          cx={index * DOT_SPACING + DOT_RADIUS + 1}
          cy={HEIGHT / 2}
          r={DOT_RADIUS}
          fill={index < foulCount ? foulColor : 'none'}
          stroke={index < foulCount ? foulColor : colors.outline}
        />
      ))}
    </Svg>
  );
}
