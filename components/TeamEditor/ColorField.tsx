import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { FieldFrame } from '@/components/ui/form/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { TEAM_COLORS } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radius } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import type { TeamFormValues } from '@/schemas/team';

/** In the order of TEAM_COLORS. */
const COLOR_NAMES = ['Blue', 'Orange', 'Teal', 'Purple', 'Maroon', 'Navy', 'Green', 'Brown'];

export function ColorField({ control }: { control: Control<TeamFormValues> }) {
  const styles = useStyles();
  const { field } = useController({ control, name: 'color' });
  return (
    <FieldFrame label="Team color">
      <View role="radiogroup" aria-label="Team color" style={styles.options}>
        {TEAM_COLORS.map((color, index) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={COLOR_NAMES[index]}
            aria-checked={color === field.value}
            onPress={() => field.onChange(color)}
            style={[styles.option, color === field.value && styles.selectedOption]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === field.value && <Icon name="checkmark" size={20} color="onTeam" />}
            </View>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  option: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radius.full,
  },
  selectedOption: { borderColor: colors.text },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.teamOutline,
    borderRadius: radius.full,
  },
}));
