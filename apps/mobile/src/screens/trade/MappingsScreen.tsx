import { compareText } from '@jorakhata/domain/text/order';
import type { Mapping } from '@jorakhata/domain/trade/mapping';
import { ownGoodsOf } from '@jorakhata/domain/trade/matches';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { ProductTile } from '@/components/stock/ProductTile';
import { ProductMatchSheet } from '@/components/trade/ProductMatchSheet';
import { mappingText } from '@/components/trade/wording';
import { Icon } from '@/components/ui/Icon';
import { Placeholder } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useInventory } from '@/hooks/trade/useInventory';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';

export function MappingsScreen({ route }: StaticScreenProps<{ contactId: string }>): ReactNode {
  const { contactId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const name = useContactName(contactId);
  const { products, mappings } = ownGoodsOf(useInventory(), contactId);
  const [open, setOpen] = useState<Mapping>();
  const items = [...mappings.values()].sort((a, b) => compareText(a.partnerName, b.partnerName));
  const goods = open && {
    itemKey: open.partnerItem,
    name: open.partnerName,
    unit: open.partnerUnit,
  };

  return (
    <Screen title={t('trade.match.list')} subtitle={name}>
      <CardList
        sections={[{ items }]}
        keyOf={(mapping) => mapping.id}
        header={
          items.length > 0 && (
            <Text size="small" ink="quiet">
              {t('trade.match.future')}
            </Text>
          )
        }
        empty={
          <Placeholder
            icon="git-compare-outline"
            title={t('trade.match.none')}
            body={t('trade.match.noneBody')}
          />
        }
        renderItem={(mapping) => (
          <Row
            leading={<ProductTile product={{ name: mapping.partnerName }} />}
            title={mapping.partnerName}
            subtitle={mappingText(t, format, mapping, products.get(mapping.productId))}
            trailing={<Icon name="create-outline" ink="primary" />}
            onPress={() => setOpen(mapping)}
          />
        )}
      />
      {goods && (
        <ProductMatchSheet
          goods={goods}
          current={open.cleared ? undefined : open}
          contactId={contactId}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Screen>
  );
}
