import { COVER_DAYS } from '@jorakhata/domain/stock/pace';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { ReorderActions } from '@/components/stock/ReorderActions';
import { ReorderRow } from '@/components/stock/ReorderRow';
import { IconButton } from '@/components/ui/IconButton';
import { Placeholder } from '@/components/ui/Placeholder';
import { useReorderList } from '@/hooks/stock/useReorderList';
import type { ReorderGroup, ReorderLine } from '@/services/stock/reorder';

export function ReorderScreen(): ReactNode {
  const { t } = useTranslation();
  const { groups, setQty, share } = useReorderList();
  const wanted = groups?.flatMap(({ lines }) => lines).filter(({ qty }) => qty > 0) ?? [];

  return (
    <Screen
      title={t('stock.reorder.title')}
      subtitle={t('stock.reorder.subtitle', { days: COVER_DAYS })}
      actions={
        wanted.length > 0 && (
          <IconButton
            look="header"
            icon="share-social-outline"
            label={t('stock.reorder.shareAll')}
            onPress={() => share(wanted)}
          />
        )
      }
    >
      <CardList<ReorderLine | ReorderGroup>
        sections={groups?.map((group) => ({
          title: group.supplier?.name ?? t('stock.reorder.noSupplier'),
          items: [...group.lines, group],
        }))}
        keyOf={(item) => ('product' in item ? item.product.id : (item.supplier?.id ?? 'none'))}
        renderItem={(item) =>
          'product' in item ? (
            <ReorderRow line={item} onChange={(qty) => setQty(item, qty)} />
          ) : (
            <ReorderActions group={item} onShare={share} />
          )
        }
        empty={
          <Placeholder
            icon="checkmark-done-outline"
            title={t('stock.reorder.empty')}
            body={t('stock.reorder.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
