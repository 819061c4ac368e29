import {
  CommonActions,
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';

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

/**
 * Asks for confirmation before leaving a form with unsaved input. Returns a function that leaves
 * without asking, for use after a save. It goes back unless given another navigation action.
 */
export function useLeaveGuard(hasUnsavedInput: boolean): (exit?: NavigationAction) => void {
  const navigation = useNavigation();
  const askToLeave = useAskToLeave();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isSaved.current) navigation.dispatch(action);
    else askToLeave(() => navigation.dispatch(action));
  });

  return (exit = CommonActions.goBack()) => {
    isSaved.current = true;
    navigation.dispatch(exit);
  };
}

/** The same question for a form in a sheet. It gives the sheet's `onClose`. */
export function useCloseGuard(hasUnsavedInput: boolean, onClose: () => void): () => void {
  const askToLeave = useAskToLeave();
  return hasUnsavedInput ? () => askToLeave(onClose) : onClose;
}
