import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { type Confirm, ConfirmContext, type ConfirmOptions } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Shows the questions that `useConfirm` asks. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<ConfirmOptions & { resolve: (isYes: boolean) => void }>();
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setAsked({ ...question, resolve })),
    [],
  );

  function answer(isYes: boolean): void {
    setAsked(undefined);
    asked?.resolve(isYes);
  }

  function dismiss(): void {
    asked?.onDismiss?.();
    answer(false);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Sheet title={asked.title} onClose={dismiss}>
          {asked.body !== undefined && <Text ink="quiet">{asked.body}</Text>}
          <View className="flex-row flex-wrap gap-3">
            <Button
              look="outline"
              className="min-w-24 grow"
              label={asked.no ?? t('kit.cancel')}
              onPress={() => answer(false)}
            />
            <Button
              look={asked.isDestructive ? 'away' : 'primary'}
              className="min-w-24 shrink grow"
              label={asked.yes}
              onPress={() => answer(true)}
            />
          </View>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
