import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

// A device that cannot vibrate has still sealed the letter.
export const feelStamp = () =>
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
