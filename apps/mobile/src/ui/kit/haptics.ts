import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A device with no motor rejects, which is no fault.
const ignore = () => undefined;

/** For choices and saves, never for navigation. */
export const haptics = {
  choice: () => void selectionAsync().catch(ignore),
  saved: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
};
