import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice, useKhata } from '@/providers/contexts';
import { keepPhoto } from '@/services/photos/keep-photo';
import { Button } from '../ui/Button';
import { Labelled } from '../ui/Field';
import { AttachedPhoto } from './AttachedPhoto';

interface PhotoFieldProps {
  photoId: string | undefined;
  onChange: (photoId: string | undefined) => void;
}

export function PhotoField({ photoId, onChange }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const khata = useKhata();
  const { photoPicker } = useDevice();
  const [isDenied, setDenied] = useState(false);

  async function pick(source: 'camera' | 'library'): Promise<void> {
    const picked = await photoPicker.pick(source);
    setDenied(picked === 'denied');
    if (picked && picked !== 'denied') onChange(await keepPhoto(khata, picked.jpeg));
  }

  return (
    <Labelled label={t('photos.label')} error={isDenied ? t('photos.denied') : undefined}>
      {photoId ? (
        <AttachedPhoto photoId={photoId} onRemove={() => onChange(undefined)} />
      ) : (
        <View className="flex-row gap-2">
          <Button
            look="tinted"
            shape="compact"
            className="flex-1"
            icon="camera-outline"
            label={t('photos.take')}
            onPress={() => pick('camera')}
          />
          <Button
            look="tinted"
            shape="compact"
            className="flex-1"
            icon="images-outline"
            label={t('photos.choose')}
            onPress={() => pick('library')}
          />
        </View>
      )}
    </Labelled>
  );
}
