import * as Haptics from 'expo-haptics';

export const haptics = {
  signalImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  signalSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
