import { baseQtyOf } from '@jorakhata/domain/documents/bill';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { lastCostOf } from '@jorakhata/domain/stock/level';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { activeLinkOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import type { ReorderGroup, ReorderLine } from '@/services/stock/reorder';
import { Button } from '../ui/Button';
import { FigureRow } from '../ui/Row';

interface ReorderActionsProps {
  group: ReorderGroup;
  onShare: (lines: readonly ReorderLine[]) => Promise<void>;
}

/** The foot of one supplier's list: what it should cost, and the ways to get it. */
export function ReorderActions({ group, onShare }: ReorderActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const contactId = group.supplier?.id;
  const hasCatalog = useBooks((state) => activeLinkOf(state, contactId)?.partnerHasCatalog);
  const lines = group.lines.filter(({ qty }) => qty > 0);
  const costs = lines.map((line) => lastCostOf(line.level, baseQtyOf(line)));
  const isPriced = costs.length > 0 && !costs.includes(undefined);
  const estimatePaisa = sumOf(costs, (costPaisa) => costPaisa ?? 0);

  function buy(): void {
    const wanted = lines.map((line) => ({ productId: line.product.id, baseQty: baseQtyOf(line) }));
    if (contactId && hasCatalog) navigation.navigate('Catalog', { contactId, wanted });
    else navigation.navigate('BillForm', { kind: 'purchase', contactId, wanted });
  }

  return (
    <View>
      {isPriced && (
        <FigureRow label={t('stock.reorder.estimate')} value={format.money(estimatePaisa)} />
      )}
      <View className={`flex-row gap-2 px-3.5 pb-3.5 ${isPriced ? '' : 'pt-3.5'}`}>
        <Button
          look="tinted"
          shape="compact"
          icon="share-social-outline"
          label={t('stock.reorder.share')}
          disabled={lines.length === 0}
          onPress={() => onShare(lines)}
        />
        <Button
          shape="compact"
          className="flex-1"
          icon={hasCatalog ? 'paper-plane-outline' : undefined}
          label={t(hasCatalog ? 'stock.reorder.order' : 'stock.reorder.buy')}
          disabled={lines.length === 0}
          onPress={buy}
        />
      </View>
    </View>
  );
}
