import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import noop from 'lodash/noop';

// A phone without a vibration motor rejects these calls.
export const vibrateSuccess = (): void => void notificationAsync(NotificationFeedbackType.Success).catch(noop);

export const vibrateError = (): void => void notificationAsync(NotificationFeedbackType.Error).catch(noop);
