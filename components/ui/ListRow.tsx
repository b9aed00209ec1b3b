import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';
import { MinTargetSizeContext } from '@/contexts/MinTargetSizeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const MIN_HEIGHT = 56;

export type ListRowProps = {
  title: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron or checkmark. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** When defined, the row is a radio option with a checkmark. */
  isSelected?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
};

function RowAccessory({ onPress, isSelected, isDestructive }: ListRowProps) {
  if (isSelected !== undefined) {
    return isSelected ? (
      <Icon name="checkmark-circle" />
    ) : (
      <Icon name="ellipse-outline" color="outline" />
    );
  }
  if (!onPress || isDestructive) return null;
  return <Icon name="chevron-forward" size={18} color="textMuted" />;
}

export function ListRow(props: ListRowProps) {
  const { title, description, icon, leading, trailing, onPress, isSelected, disabled } = props;
  const enabledColor = props.isDestructive ? 'red' : 'text';
  const color = disabled ? 'textMuted' : enabledColor;
  const rowStyle = [styles.row, { minHeight: Math.max(MIN_HEIGHT, use(MinTargetSizeContext)) }];
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} color={color} /> : leading}
      <View style={styles.texts}>
        <AppText variant="label" color={color}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="cell" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing ?? <RowAccessory {...props} />}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={props.accessibilityLabel}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
});
