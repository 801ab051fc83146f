import * as Haptics from 'expo-haptics';

// A device without a motor rejects, and nothing depends on the buzz.
const feel = (effect: Promise<void>): void => void effect.catch(() => undefined);

export const haptics = {
  select: (): void => feel(Haptics.selectionAsync()),
  tap: (): void => feel(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: (): void => feel(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: (): void => feel(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
