import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/providers/contexts';

/** Asks before a form with unsaved typing is left. Call the returned function once it is saved. */
export function useLeaveGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isSaved.current) return navigation.dispatch(action);
    const question = {
      title: t('kit.leave.title'),
      yes: t('kit.leave.yes'),
      no: t('kit.leave.no'),
      isDestructive: true,
    };
    void confirm(question).then((isSure) => isSure && navigation.dispatch(action));
  });

  return () => {
    isSaved.current = true;
  };
}
