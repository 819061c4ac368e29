import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import Toast from 'react-native-toast-message';

export const toast = {
  done(text: string): void {
    Toast.show({ type: 'done', text1: text, visibilityTime: 2500 });
    void notificationAsync(NotificationFeedbackType.Success);
  },
  problem(text: string): void {
    Toast.show({ type: 'problem', text1: text, visibilityTime: 6000 });
    void notificationAsync(NotificationFeedbackType.Error);
  },
};
