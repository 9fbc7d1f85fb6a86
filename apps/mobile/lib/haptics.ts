import * as Haptics from 'expo-haptics';

// A device without a motor rejects the call, which is no reason to trouble anyone.
const ignore = (): void => {};

export const haptics = {
  tap: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore),
  success: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
  error: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignore),
};
