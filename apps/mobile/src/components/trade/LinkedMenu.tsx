import type { Link } from '@jorakhata/domain/trade/link';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { ActionRow } from '../ui/ActionRow';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Row } from '../ui/Row';

export function LinkedMenu({ contactId, link }: { contactId: string; link: Link }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  return (
    <Card>
      <Row
        leading={<IconTile name="link-outline" tone="toward" />}
        title={t('trade.link.active', { name: link.partnerName })}
        subtitle={format.phone(link.partnerPhone ?? '')}
      />
      {link.partnerHasCatalog && (
        <ActionRow
          icon="list-outline"
          label={t('trade.catalog.title')}
          hint={t('trade.link.orderHint')}
          onPress={() => navigation.navigate('Catalog', { contactId })}
        />
      )}
      <ActionRow
        icon="git-compare-outline"
        label={t('trade.match.list')}
        hint={t('trade.match.listHint')}
        onPress={() => navigation.navigate('Mappings', { contactId })}
      />
      <ActionRow
        icon="storefront-outline"
        label={t('trade.publish.yours')}
        hint={t('trade.link.publishHint')}
        onPress={() => navigation.navigate('PublishCatalog')}
      />
    </Card>
  );
}
