import type { LineCheck } from '@jorakhata/domain/trade/inspection';
import type { ShelfPlace } from '@jorakhata/domain/trade/mapping';
import type { Terms, TradeLine } from '@jorakhata/domain/trade/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { lineSum } from '../counter/wording';
import { ProductTile } from '../stock/ProductTile';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { LineConcerns } from './LineConcerns';
import { ShelfLink } from './ShelfLink';

interface TradeLineRowProps {
  kind: Terms['kind'];
  line: TradeLine;
  /** Given while the user is deciding whether to accept. */
  check?: LineCheck;
  onMatch: (shelf: ShelfPlace) => void;
}

export function TradeLineRow({ kind, line, check, onMatch }: TradeLineRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isBuying = kind === 'sale';
  const free = line.freeQty
    ? ` ${t('trade.terms.free', { qty: format.quantity(line.freeQty) })}`
    : '';

  return (
    <>
      <Row
        leading={<ProductTile product={line} />}
        title={line.name}
        subtitle={lineSum(format, line) + free}
        value={format.money(line.totalPaisa)}
        trailing={
          !isBuying &&
          check?.ownPricePaisa === line.unitPricePaisa && (
            <Text size="small" ink="toward">
              {t('trade.line.yourPrice')}
            </Text>
          )
        }
      />
      {check && <LineConcerns check={check} unit={line.unit} />}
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
