import * as Haptics from 'expo-haptics';

// A device with no vibration motor rejects; that must never disturb the action itself.
const play = (effect: Promise<void>) => void effect.catch(() => undefined);

export const haptics = {
  step: () => play(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy)),
  success: () => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  refusal: () => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
