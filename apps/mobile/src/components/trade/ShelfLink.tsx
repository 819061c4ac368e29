import { baseQtyOf } from '@jorakhata/domain/documents/bill';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import type { ShelfPlace } from '@jorakhata/domain/trade/mapping';
import type { PartnerGoods } from '@jorakhata/domain/trade/recognition';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { MatchSheet } from './MatchSheet';

interface ShelfLinkProps {
  goods: PartnerGoods & { qty: Quantity; freeQty?: Quantity };
  shelf: ShelfPlace | undefined;
  /** Whether the goods become a new product if they stay unmatched. */
  makesProduct: boolean;
  onMatch: (shelf: ShelfPlace) => unknown;
}

/** Under a partner's line: what it is in the user's own stock and units. A tap changes that. */
export function ShelfLink({ goods, shelf, makesProduct, onMatch }: ShelfLinkProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const product = useBooks((state) => shelf && state.product.get(shelf.productId));
  const qty =
    shelf && format.quantity(baseQtyOf({ ...goods, factor: shelf.factor }), product?.unit);
  const unmatched = t(makesProduct ? 'trade.line.newProduct' : 'trade.line.noStock');
  const text = product ? t('trade.line.yours', { qty, name: product.name }) : unmatched;
  const verb = t(product ? 'kit.change' : 'trade.line.match');
  const ink = product ? 'quiet' : 'waiting';

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${verb} ${goods.name}: ${text}`}
        onPress={() => setOpen(true)}
        className="-mt-2 min-h-11 flex-row items-center gap-2 px-3.5 py-2 active:opacity-60"
      >
        <Icon name="return-down-forward" ink={ink} size={16} />
        <Text size="small" ink={ink} className="flex-1">
          {text}
        </Text>
        <Text size="small" bold ink="primary">
          {verb}
        </Text>
      </Pressable>
      {isOpen && (
        <MatchSheet
          goods={goods}
          current={shelf}
          onMatch={onMatch}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
