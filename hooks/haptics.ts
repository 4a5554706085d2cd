import * as Haptics from 'expo-haptics';

import { ignoreError } from '../utils/ignoreError';

const HAPTIC_PLAYERS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Light for navigation, medium for primary actions, success and error for outcomes. */
export type HapticKind = keyof typeof HAPTIC_PLAYERS;

export function playHaptic(kind: HapticKind): void {
  // A device without a haptic engine must not fail the action that the haptic accompanies.
  HAPTIC_PLAYERS[kind]().catch(ignoreError);
}
