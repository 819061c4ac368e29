import { baseQtyOf } from '@jorakhata/domain/documents/bill';
import { type Doubt, writeOffDoubts } from '@jorakhata/domain/doubts';
import type { Product } from '@jorakhata/domain/stock/product';
import { isLikelyLarger } from '@jorakhata/domain/stock/units';
import type { Inventory } from '@jorakhata/domain/trade/inspection';
import type { MatchTarget } from '@jorakhata/domain/trade/mapping';
import { ownGoodsOf, stockChangesOfRematch } from '@jorakhata/domain/trade/matches';
import { otherUnitsFollowing } from '@jorakhata/domain/trade/other-units';
import { type PartnerGoods, ratioFor, similarProducts } from '@jorakhata/domain/trade/recognition';
import { type ReactNode, useState } from 'react';
import { useInventory } from '@/hooks/trade/useInventory';
import { type RatioForm, useRatioForm } from '@/hooks/trade/useRatioForm';
import { useConfirmFigures } from '@/hooks/useConfirmFigures';
import { useFormat } from '@/hooks/useFormat';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { saveMapping } from '@/services/trade/mappings';
import { UnitSuffix } from '../forms/UnitSuffix';
import { ProductPickerSheet } from '../stock/ProductPickerSheet';
import { ProductTile } from '../stock/ProductTile';
import { Button } from '../ui/Button';
import { Card, Panel } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { FormField } from '../ui/FormField';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Toggle } from '../ui/Toggle';
import { type MatchedLine, MatchPreview } from './MatchPreview';
import { unitText } from './wording';

interface ProductMatchSheetProps {
  contactId: string;
  goods: PartnerGoods;
  line?: MatchedLine;
  current: MatchTarget | undefined;
  /** Called once the match is remembered, with nothing if it was cleared. */
  onMatch?: (target: MatchTarget | undefined) => unknown;
  onClose: () => void;
}

/** Asks which of the user's products a partner's goods are and how their units relate, and remembers it. */
export function ProductMatchSheet(props: ProductMatchSheetProps): ReactNode {
  const { contactId, goods, line, current, onMatch, onClose } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const confirmFigures = useConfirmFigures();
  const inventory = useInventory();
  const own = ownGoodsOf(inventory, contactId);
  const [product, setProduct] = useState(own.products.get(current?.productId ?? ''));
  const [alike] = useState(() => similarProducts(goods, own.products));
  const [isSearching, setSearching] = useState(!product && alike.length === 0);
  const [withOtherUnits, setWithOtherUnits] = useState(true);
  const form = useRatioForm(
    current,
    product && isLikelyLarger(product.unit, goods.unit) ? 'own' : 'theirs',
  );
  const close = useCloseGuard(form.isDirty, onClose);
  const offered =
    !product || alike.some(({ id }) => id === product.id) ? alike : [product, ...alike];
  const typed = product && form.ratio && { productId: product.id, ...form.ratio };
  const otherUnits = (typed ? otherUnitsFollowing(goods, typed, own) : []).map(({ partnerUnit }) =>
    format.unit(partnerUnit),
  );

  function pick(picked: Product): void {
    if (picked.id !== product?.id) form.restart(ratioFor(picked, goods));
    setProduct(picked);
    setSearching(false);
  }

  async function save(target: MatchTarget | undefined): Promise<void> {
    if (target && !(await confirmFigures(stockDoubts(inventory, props, target)))) return;
    await saveMapping(shop, contactId, goods, target, withOtherUnits);
    await onMatch?.(target);
    onClose();
  }

  if (isSearching) {
    const back = offered.length > 0 ? () => setSearching(false) : onClose;
    return (
      <ProductPickerSheet
        title={t('trade.match.whichIs', { name: goods.name })}
        onPick={pick}
        onClose={back}
      />
    );
  }
  return (
    <Sheet
      title={t('trade.match.title')}
      onClose={close}
      footer={
        <>
          {line && typed && <MatchPreview line={line} from={current} to={typed} />}
          <Button
            label={t('kit.save')}
            disabled={!product}
            onPress={() =>
              form.submit((ratio) => product && save({ productId: product.id, ...ratio }))
            }
          />
        </>
      }
    >
      <Card>
        <Row
          leading={<ProductTile product={goods} />}
          title={goods.name}
          subtitle={t('trade.match.theirs', { unit: unitText(t, format, goods) })}
        />
      </Card>
      <Card>
        {offered.map((each) => (
          <Toggle
            key={each.id}
            role="checkbox"
            label={each.name}
            hint={t('trade.match.yours', { unit: format.unit(each.unit) })}
            value={each.id === product?.id}
            onChange={() => pick(each)}
          />
        ))}
        <Button
          look="plain"
          icon="search-outline"
          label={t('trade.match.find')}
          onPress={() => setSearching(true)}
        />
      </Card>
      {product && <RatioField form={form} theirUnit={goods.unit} ownUnit={product.unit} />}
      {otherUnits.length > 0 && (
        <Card>
          <Toggle
            label={t('trade.match.otherUnits', { units: otherUnits.join(', ') })}
            value={withOtherUnits}
            onChange={setWithOtherUnits}
          />
        </Card>
      )}
      {current && goods.itemKey !== undefined && (
        <Button look="danger" label={t('trade.match.clear')} onPress={() => save(undefined)} />
      )}
    </Sheet>
  );
}

function RatioField({
  form,
  theirUnit,
  ownUnit,
}: {
  form: RatioForm;
  theirUnit: string;
  ownUnit: string;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [theirs, own] = [{ unit: format.unit(theirUnit) }, { unit: format.unit(ownUnit) }];
  const isTheirs = form.larger === 'theirs';
  return (
    <Panel>
      <Chips
        label={t('trade.match.larger')}
        options={[
          { value: 'theirs', label: t('trade.match.theirUnit', theirs) },
          { value: 'own', label: t('trade.match.ownUnit', own) },
        ]}
        value={form.larger}
        onChange={form.setLarger}
      />
      <FormField
        control={form.control}
        name="factor"
        kind="quantity"
        label={isTheirs ? t('trade.match.factor', theirs) : t('trade.match.ownFactor', own)}
        hint={t('trade.match.remembered')}
        trailing={<UnitSuffix unit={isTheirs ? ownUnit : theirUnit} />}
      />
    </Panel>
  );
}

/** A changed match that makes a posted sale take more than there was. */
function stockDoubts(
  { product, stock }: Inventory,
  { line, current }: ProductMatchSheetProps,
  target: MatchTarget,
): Doubt[] {
  const [goods, level] = [product.get(target.productId), stock.get(target.productId)];
  if (line?.postedAs !== 'sale' || !goods || !level) return [];
  const changeQty =
    new Map(stockChangesOfRematch('sale', line, current, target)).get(goods.id) ?? 0;
  const qty = baseQtyOf({ ...line, ...target });
  return changeQty < 0
    ? writeOffDoubts(goods, qty, { ...level, stockQty: level.stockQty + changeQty + qty })
    : [];
}
