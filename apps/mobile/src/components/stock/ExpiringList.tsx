import type { Day } from '@jorakhata/domain/calendar';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import { costOf } from '@jorakhata/domain/stock/level';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { bySupplier, type SupplierGroup } from '@/services/stock/by-supplier';
import { writeOffSeveral } from '@/services/stock/counts';
import type { ExpiringGoods } from '@/services/stock/expiring-goods';
import { SideBySide } from '../forms/SideBySide';
import { CardList } from '../layout/CardList';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Placeholder } from '../ui/Placeholder';
import { FigureRow, Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Stepper } from '../ui/Stepper';
import { ExpiryPill } from './ExpiryPill';
import { expiryText } from './wording';

type Group = SupplierGroup<ExpiringGoods>;

interface ExpiringListProps {
  goods: readonly ExpiringGoods[];
  today: Day;
  header: ReactNode;
}

const costOfLines = (lines: readonly ExpiringGoods[]): Paisa =>
  sumOf(lines, ({ level, qty }) => costOf(level, qty) ?? 0);

/** Expiring goods under their suppliers, to be written off or sent back. */
export function ExpiringList({ goods, today, header }: ExpiringListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const contacts = useBooks((state) => state.contact);
  const [writingOff, setWritingOff] = useState<Group>();
  const groups = bySupplier(contacts, goods, ({ supplierId, level }) => [
    supplierId,
    ...(level.supplierIds ?? []),
  ]);

  function titleOf({ supplier, lines }: Group): string {
    const costPaisa = costOfLines(lines);
    return joinWithDots(
      supplier?.name ?? t('stock.reorder.noSupplier'),
      costPaisa > 0 && t('stock.attention.atCost', { amount: format.money(costPaisa) }),
    );
  }

  function sendBack({ supplier, lines }: Group): void {
    navigation.navigate('ReturnWithoutBill', {
      kind: 'purchaseReturn',
      contactId: supplier?.id,
      goods: lines.map(({ product, unsoldQty, expiresOn }) => ({
        productId: product.id,
        qty: unsoldQty,
        // Damaged goods stay out of a linked supplier's stock.
        reason: expiresOn < today ? 'damaged' : 'returned',
      })),
    });
  }

  return (
    <>
      <CardList<ExpiringGoods | Group>
        sections={groups.map((group) => ({
          title: titleOf(group),
          items: [...group.lines, group],
        }))}
        keyOf={(item) => ('product' in item ? item.product.id : (item.supplier?.id ?? 'none'))}
        renderItem={(item) =>
          'product' in item ? (
            <ExpiringRow goods={item} today={today} />
          ) : (
            <View className="px-3.5 py-2.5">
              <SideBySide>
                <Button
                  look="outline"
                  label={t('stock.expiry.writeOff')}
                  onPress={() => setWritingOff(item)}
                />
                <Button label={t('stock.expiry.sendBack')} onPress={() => sendBack(item)} />
              </SideBySide>
            </View>
          )
        }
        header={header}
        empty={
          <Placeholder icon="checkmark-done-outline" title={t('stock.attention.noneExpiring')} />
        }
      />
      {writingOff && (
        <WriteOffSheet
          goods={writingOff.lines}
          today={today}
          onClose={() => setWritingOff(undefined)}
        />
      )}
    </>
  );
}

function ExpiringRow({ goods, today }: { goods: ExpiringGoods; today: Day }): ReactNode {
  const { product, expiresOn, qty, unsoldQty, next } = goods;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const later =
    next &&
    t('stock.expiry.laterDate', {
      qty: format.quantity(next.qty, product.unit),
      day: format.day(next.expiresOn, today),
    });
  return (
    <Row
      title={product.name}
      subtitle={
        expiresOn < today
          ? later
          : t('stock.expiry.unsold', { qty: format.quantity(unsoldQty, product.unit) })
      }
      value={format.quantity(qty, product.unit)}
      trailing={<ExpiryPill expiresOn={expiresOn} today={today} isNear />}
      onPress={() => navigation.navigate('Product', { productId: product.id })}
    />
  );
}

function WriteOffSheet({
  goods,
  today,
  onClose,
}: Omit<ExpiringListProps, 'header'> & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const [chosen, setChosen] = useState<Record<string, Quantity>>({});
  // Goods that can still be sold are thrown away only if the user adds them.
  const lines = goods.map((each) => ({
    ...each,
    heldQty: each.qty,
    qty: chosen[each.product.id] ?? (each.expiresOn < today ? each.qty : 0),
  }));
  const items = lines.flatMap(({ product, qty }) =>
    qty > 0 ? { productId: product.id, qty } : [],
  );

  return (
    <Sheet
      title={t('stock.adjust.howMuch')}
      onClose={onClose}
      footer={
        <Button
          label={t('stock.adjust.save')}
          disabled={items.length === 0}
          onPress={() => writeOffSeveral(shop, items, 'expired').then(onClose)}
        />
      }
    >
      <Card>
        {lines.map(({ product, expiresOn, qty, heldQty }) => (
          <Row
            key={product.id}
            title={product.name}
            subtitle={joinWithDots(
              format.quantity(heldQty, product.unit),
              expiryText(t, format, expiresOn, today),
            )}
            trailing={
              <Stepper
                name={product.name}
                qty={qty}
                onChange={(stepped) =>
                  setChosen({ ...chosen, [product.id]: Math.min(stepped, heldQty) })
                }
              />
            }
          />
        ))}
        <FigureRow label={t('stock.expiry.loss')} value={format.money(costOfLines(lines))} />
      </Card>
    </Sheet>
  );
}
