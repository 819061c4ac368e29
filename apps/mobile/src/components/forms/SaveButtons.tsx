import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/providers/LanguageProvider';
import { Button } from '../ui/Button';

interface SaveButtonsProps {
  isNew: boolean;
  isSaving: boolean;
  save: () => Promise<void>;
  saveAndAddAnother: () => Promise<void>;
}

/** The Save buttons of a form for records that are often entered several in a row. */
export function SaveButtons({
  isNew,
  isSaving,
  save,
  saveAndAddAnother,
}: SaveButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3">
      {isNew && (
        <Button
          look="outline"
          className="shrink grow"
          label={t('kit.saveAndAdd')}
          disabled={isSaving}
          onPress={saveAndAddAnother}
        />
      )}
      <Button className="grow-[3]" label={t('kit.save')} disabled={isSaving} onPress={save} />
    </View>
  );
}
