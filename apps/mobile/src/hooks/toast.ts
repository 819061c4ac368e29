import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import Toast from 'react-native-toast-message';

function toastOfType(type: string, visibilityTime: number, feedback: NotificationFeedbackType) {
  return (text1: string): void => {
    Toast.show({ type, text1, visibilityTime });
    void notificationAsync(feedback);
  };
}

export const toast = {
  done: toastOfType('done', 2500, NotificationFeedbackType.Success),
  problem: toastOfType('problem', 6000, NotificationFeedbackType.Error),
};
