import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/Button';

export function GaveGotButtons({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-3">
      <Button
        look="away"
        icon="arrow-up"
        className="flex-1"
        label={t('ledger.gave')}
        onPress={() => navigation.navigate('NewEntry', { contactId, direction: 'gave' })}
      />
      <Button
        look="toward"
        icon="arrow-down"
        className="flex-1"
        label={t('ledger.got')}
        onPress={() => navigation.navigate('NewEntry', { contactId, direction: 'got' })}
      />
    </View>
  );
}
