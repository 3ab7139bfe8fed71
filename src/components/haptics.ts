import * as Haptics from 'expo-haptics';

const HAPTICS = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticKind = keyof typeof HAPTICS;

/** A rejection is ignored: it means that the device has no haptic hardware. */
export function playHaptic(kind: HapticKind): void {
  void Promise.allSettled([HAPTICS[kind]()]);
}
