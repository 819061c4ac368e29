import type { Shelf } from '@jorakhata/domain/trade/mapping';
import type { BillTerms, TradeLine } from '@jorakhata/domain/trade/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import type { LineCheck } from '@/services/trade/inspection';
import { ProductTile } from '../../stock/ProductTile';
import { Pill } from '../../ui/Pill';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { ShelfLink } from '../mapping/ShelfLink';
import { timesText } from '../wording';

interface TradeLineRowProps {
  kind: BillTerms['kind'];
  line: TradeLine;
  /** Given while the user is deciding whether to accept. */
  check?: LineCheck;
  onMatch: (shelf: Shelf) => void;
}

export function TradeLineRow({ kind, line, check, onMatch }: TradeLineRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isBuying = kind === 'sale';
  const free = line.freeQty
    ? ` ${t('trade.terms.free', { qty: format.quantity(line.freeQty) })}`
    : '';
  const { ownPricePaisa, isPriceOff, onlyQty } = check ?? {};
  const price = format.money(ownPricePaisa ?? 0);

  return (
    <>
      <Row
        leading={<ProductTile product={line} />}
        title={line.name}
        subtitle={timesText(format, line) + free}
        value={format.money(line.totalPaisa)}
        trailing={
          !isBuying &&
          ownPricePaisa === line.unitPricePaisa && (
            <Text size="small" ink="toward">
              {t('trade.line.yourPrice')}
            </Text>
          )
        }
      />
      {(isPriceOff || onlyQty !== undefined) && (
        <View className="flex-row flex-wrap gap-1.5 px-3.5 pb-2.5">
          {onlyQty !== undefined && (
            <Pill
              tone="away"
              icon="alert-circle-outline"
              label={
                onlyQty === 0
                  ? t('trade.catalog.haveNone')
                  : t('trade.line.short', { qty: format.quantity(onlyQty, check?.unit) })
              }
            />
          )}
          {isPriceOff && (
            <Pill
              tone="waiting"
              icon="pricetag-outline"
              label={t(isBuying ? 'trade.line.ownCost' : 'trade.line.ownPrice', { price })}
            />
          )}
        </View>
      )}
      {check && kind !== 'order' && (
        <ShelfLink
          goods={line}
          shelf={check.match}
          makesProduct={isBuying && line.itemKey !== undefined}
          onMatch={onMatch}
        />
      )}
    </>
  );
}
