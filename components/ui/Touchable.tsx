import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED_STYLE = { opacity: 0.7 };

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A Pressable with the app's pressed feedback, announced as a button unless given a role. */
export function Touchable({ style, ...rest }: TouchableProps) {
  const role = rest.accessibilityRole ? undefined : 'button';
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && PRESSED_STYLE]} {...rest} />
  );
}
