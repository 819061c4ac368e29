import { baseQtyOf } from '@jorakhata/domain/documents/bill';
import { ratioIn } from '@jorakhata/domain/stock/unit-ratio';
import type { MatchTarget } from '@jorakhata/domain/trade/mapping';
import type { PartnerGoods } from '@jorakhata/domain/trade/recognition';
import { type ReactNode, useState } from 'react';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import type { MatchedLine } from './MatchPreview';
import { ProductMatchSheet } from './ProductMatchSheet';

interface MatchTargetButtonProps {
  contactId: string;
  goods: PartnerGoods & MatchedLine;
  target: MatchTarget | undefined;
  /** Whether the goods become a new product if they stay unmatched. */
  makesProduct: boolean;
  onMatch?: (target: MatchTarget | undefined) => unknown;
}

/** Shows a partner's line as the user's own product and quantity. A tap changes the match. */
export function MatchTargetButton({
  contactId,
  goods,
  target,
  makesProduct,
  onMatch,
}: MatchTargetButtonProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const product = useBooks((state) => target && state.product.get(target.productId));
  const qty = target && format.quantity(baseQtyOf({ ...goods, ...ratioIn(target) }), product?.unit);
  const unmatched = t(makesProduct ? 'trade.line.newProduct' : 'trade.line.noStock');
  const text = product ? t('trade.line.yours', { qty, name: product.name }) : unmatched;
  const verb = t(product ? 'kit.change' : 'trade.line.match');
  const ink = product ? 'quiet' : 'waiting';

  return (
    <>
      <Tappable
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
      </Tappable>
      {isOpen && (
        <ProductMatchSheet
          contactId={contactId}
          goods={goods}
          line={goods}
          current={target}
          onMatch={onMatch}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
