import { ScrollView, View } from 'react-native';

import { FORM_MAX_WIDTH, MIN_TOUCH_TARGET, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import type { OptionControlProps } from './options';
import { Touchable } from './Touchable';

export function UnderlineTabs<Value>(props: OptionControlProps<Value>) {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.tabs}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="tab"
              aria-label={option.label}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.tab}
            >
              <AppText variant="tab" color={isSelected ? 'text' : 'textMuted'} style={styles.label}>
                {option.label}
              </AppText>
              <View style={[styles.underline, isSelected && styles.selectedUnderline]} />
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { alignItems: 'center', borderBottomWidth: 1, borderBottomColor: colors.divider },
  scroller: { width: '100%', maxWidth: FORM_MAX_WIDTH },
  tabs: { flexGrow: 1, justifyContent: 'space-around' },
  tab: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'flex-end', paddingHorizontal: spacing.lg },
  label: { paddingHorizontal: 2, paddingBottom: spacing.sm },
  underline: { height: 2 },
  selectedUnderline: { backgroundColor: colors.text },
}));
