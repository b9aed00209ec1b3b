import { useState } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';

import { FORM_MAX_WIDTH, MIN_TOUCH_TARGET, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import type { OptionControlProps } from './options';
import { SlidingIndicator } from './SlidingIndicator';
import { Touchable } from './Touchable';

const UNDERLINE_HEIGHT = 2;

export function UnderlineTabs<Value>(props: OptionControlProps<Value>) {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  const [tabLayouts, setTabLayouts] = useState<Record<number, LayoutRectangle>>({});
  const [labelWidths, setLabelWidths] = useState<Record<number, number>>({});
  const selectedIndex = options.findIndex((option) => option.value === value);
  const selectedLayout = tabLayouts[selectedIndex];
  const underlineWidth = labelWidths[selectedIndex];
  return (
    <View role="tablist" aria-label={label} style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.tabs}
      >
        {options.map((option, index) => (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-label={option.label}
            aria-selected={index === selectedIndex}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setTabLayouts((layouts) => ({ ...layouts, [index]: layout }))
            }
            style={styles.tab}
          >
            <AppText
              variant="tab"
              color={index === selectedIndex ? 'text' : 'textMuted'}
              onLayout={({ nativeEvent: { layout } }) =>
                setLabelWidths((widths) => ({ ...widths, [index]: layout.width }))
              }
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        ))}
        {selectedLayout && underlineWidth !== undefined && (
          <SlidingIndicator
            left={selectedLayout.x + (selectedLayout.width - underlineWidth) / 2}
            width={underlineWidth}
            style={styles.underline}
          />
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { alignItems: 'center', borderBottomWidth: 1, borderBottomColor: colors.divider },
  scroller: { width: '100%', maxWidth: FORM_MAX_WIDTH },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm + UNDERLINE_HEIGHT,
  },
  label: { paddingHorizontal: 2 },
  underline: { bottom: 0, height: UNDERLINE_HEIGHT, backgroundColor: colors.text },
}));
