import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

export const haptics = {
	notifySelection: () => selectionAsync(),
	notifySuccess: () => notificationAsync(NotificationFeedbackType.Success),
	notifyError: () => notificationAsync(NotificationFeedbackType.Error),
};
