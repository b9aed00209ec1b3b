import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_TARGET } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  /** The width and height of the touch target. */
  size?: number;
};

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, color, disabled, size = MIN_TOUCH_TARGET } = props;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { width: size, height: size }]}
    >
      <Icon name={icon} color={disabled ? 'divider' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
