import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/providers/contexts';

function useAskToLeave(): (leave: () => void) => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (leave) => {
    const question = {
      title: t('kit.leave.title'),
      yes: t('kit.leave.yes'),
      no: t('kit.leave.no'),
      isDestructive: true,
    };
    void confirm(question).then((isSure) => isSure && leave());
  };
}

/** Asks before a form with unsaved typing is left. Call the returned function once it is saved. */
export function useLeaveGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const askToLeave = useAskToLeave();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isSaved.current) navigation.dispatch(action);
    else askToLeave(() => navigation.dispatch(action));
  });

  return () => {
    isSaved.current = true;
  };
}

/** The same question for a form in a sheet. It gives the sheet's `onClose`. */
export function useCloseGuard(hasUnsavedInput: boolean, onClose: () => void): () => void {
  const askToLeave = useAskToLeave();
  return hasUnsavedInput ? () => askToLeave(onClose) : onClose;
}

/** Guards a form that ends by going back. Gives the way out for when its input has been dealt with. */
export function useFormExit(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const allowLeaving = useLeaveGuard(hasUnsavedInput);
  return () => {
    allowLeaving();
    navigation.goBack();
  };
}
