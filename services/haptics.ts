import * as Haptics from 'expo-haptics';

const EFFECTS = {
  selected: () => Haptics.selectionAsync(),
  recorded: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  refused: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticEffect = keyof typeof EFFECTS;

export function playHaptic(effect: HapticEffect): void {
  // Many tablets have no vibration motor, and every effect has a visual counterpart.
  EFFECTS[effect]().catch(() => {});
}
