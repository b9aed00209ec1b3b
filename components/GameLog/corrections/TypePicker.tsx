import { ConsoleButton } from '@/components/Capture/controls/ConsoleButton';
import { layoutStyles } from '@/components/Capture/controls/layoutStyles';
import { TileGrid } from '@/components/Capture/controls/TileGrid';
import { spacing } from '@/constants/tokens';
import { getPlayCategory } from '@/utils/scoring/describePlay';
import { PLAY_TYPE_LABELS } from '@/utils/scoring/labels';
import type { PlayType } from '@/utils/scoring/types';

const TONES = {
  score: 'green',
  miss: 'plain',
  foul: 'red',
  turnover: 'orange',
  other: 'plain',
} as const;

type TypePickerProps = {
  types: PlayType[];
  current?: PlayType;
  onSelect: (type: PlayType) => void;
};

export function TypePicker({ types, current, onSelect }: TypePickerProps) {
  return (
    <TileGrid columnCount={3} gap={spacing.sm}>
      {types.map((type) => (
        <ConsoleButton
          key={type}
          label={PLAY_TYPE_LABELS[type]}
          tone={TONES[getPlayCategory(type)]}
          isSelected={type === current}
          onPress={() => onSelect(type)}
          style={layoutStyles.fill}
        />
      ))}
    </TileGrid>
  );
}
