import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import Toast from 'react-native-toast-message';

let latest = { type: 'done', text1: '', until: 0 };

/** Shows the latest toast for the time that it has left, wherever toasts now appear. */
function resume(): void {
  const { until, ...shown } = latest;
  const visibilityTime = until - Date.now();
  if (visibilityTime > 0) Toast.show({ ...shown, visibilityTime });
}

function raiser(type: string, forMs: number, feedback: NotificationFeedbackType) {
  return (text1: string): void => {
    latest = { type, text1, until: Date.now() + forMs };
    resume();
    void notificationAsync(feedback);
  };
}

export const toast = {
  done: raiser('done', 2500, NotificationFeedbackType.Success),
  problem: raiser('problem', 6000, NotificationFeedbackType.Error),
  resume,
};
