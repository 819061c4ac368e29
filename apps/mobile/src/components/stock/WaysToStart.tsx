import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../ui/ActionRow';
import { Card } from '../ui/Card';
import { Placeholder } from '../ui/Placeholder';

/** The ways to set up a shop that has no products yet. */
export function WaysToStart(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Placeholder
        icon="cube-outline"
        title={t('stock.empty.title')}
        body={t('stock.empty.body')}
      />
      <Card>
        <ActionRow
          icon="list-outline"
          label={t('stock.menu.starter')}
          onPress={() => navigation.navigate('StarterProducts')}
        />
        <ActionRow
          icon="download-outline"
          label={t('stock.menu.import')}
          onPress={() => navigation.navigate('ImportProducts')}
        />
      </Card>
    </>
  );
}
