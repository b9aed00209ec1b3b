import { useState } from 'react';

import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { useInputStyles } from './form/inputStyles';
import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import type { OptionControlProps } from './options';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

type SelectProps<Value> = OptionControlProps<Value> & {
  placeholder?: string;
  /** A filter is compact and outlined; a field matches the form's text inputs. */
  variant?: 'filter' | 'field';
};

export function Select<Value>(props: SelectProps<Value>) {
  const { label, options, value, onChange, placeholder = 'Choose', variant = 'filter' } = props;
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function selectValue(selectedValue: Value) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${selectedLabel ?? placeholder}`}
        onPress={() => setIsOpen(true)}
        style={[styles.trigger, variant === 'field' ? inputStyles.box : styles.filter]}
      >
        <AppText
          variant={variant === 'field' ? 'bodyLarge' : 'body'}
          color={selectedLabel ? 'text' : 'textMuted'}
          numberOfLines={1}
          style={styles.value}
        >
          {selectedLabel ?? placeholder}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <ListGroup>
          {options.map((option) => (
            <ListRow
              key={String(option.value)}
              title={option.label}
              description={option.description}
              isSelected={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  trigger: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  filter: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.sm,
  },
  value: { flex: 1 },
}));
