import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from '@/providers/LanguageProvider';
import { Placeholder } from '../ui/Placeholder';

/** The empty state of a screen that needs at least one product. */
export function NoProducts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Placeholder
      icon="cube-outline"
      title={t('stock.empty.title')}
      action={{ label: t('stock.form.new'), onPress: () => navigation.navigate('ProductForm', {}) }}
    />
  );
}
