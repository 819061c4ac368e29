import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Picture } from '@/device/device';
import { useDevice, useShop } from '@/providers/contexts';
import { keepPhoto } from '@/services/sync/keep-photo';
import { Button } from '../ui/Button';
import { Labelled } from '../ui/Field';
import type { Bound } from '../ui/FormField';
import { AttachedPhoto } from './AttachedPhoto';
import { CameraSheet } from './CameraSheet';

export function PhotoField<Values extends FieldValues, Saved>(
  bound: Bound<Values, Saved>,
): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const { photoPicker } = useDevice();
  const { value: photoId, onChange } = useController(bound).field;
  const [isShooting, setShooting] = useState(false);
  const [isUnreadable, setUnreadable] = useState(false);

  async function attach(picture: Picture | undefined): Promise<void> {
    if (!picture) return;
    const jpeg = await photoPicker.shrink(picture);
    setUnreadable(!jpeg);
    if (jpeg) onChange(await keepPhoto(shop, jpeg));
    setShooting(false);
  }

  const choose = (): Promise<void> => photoPicker.choose().then(attach);

  return (
    <Labelled
      label={t('kit.photos.label')}
      error={isUnreadable ? t('kit.photos.unreadable') : undefined}
    >
      {photoId ? (
        <AttachedPhoto photoId={photoId} onRemove={() => onChange('')} />
      ) : (
        <View className="flex-row gap-2">
          <Button
            look="tinted"
            shape="compact"
            className="flex-1"
            icon="camera-outline"
            label={t('kit.photos.take')}
            onPress={() => setShooting(true)}
          />
          <Button
            look="tinted"
            shape="compact"
            className="flex-1"
            icon="images-outline"
            label={t('kit.photos.choose')}
            onPress={choose}
          />
        </View>
      )}
      {isShooting && (
        <CameraSheet onTaken={attach} onChoose={choose} onClose={() => setShooting(false)} />
      )}
    </Labelled>
  );
}
