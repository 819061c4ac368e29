import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { Icon, IconTile } from '../../ui/Icon';
import { Placeholder } from '../../ui/Placeholder';
import { Row } from '../../ui/Row';

/** The ways to set up a shop that has no products yet. */
export function NoProducts(): ReactNode {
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
        <Row
          leading={<IconTile name="list-outline" />}
          title={t('stock.menu.starter')}
          trailing={<Icon name="chevron-forward" />}
          onPress={() => navigation.navigate('StarterProducts')}
        />
        <Row
          leading={<IconTile name="download-outline" />}
          title={t('stock.menu.import')}
          trailing={<Icon name="chevron-forward" />}
          onPress={() => navigation.navigate('ImportProducts')}
        />
      </Card>
    </>
  );
}
