import { type Cart, type CartLine, putLine } from '@jorakhata/domain/counter/cart';
import type { Pack, Product } from '@jorakhata/domain/stock/product';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asked } from '@/hooks/counter/asked';
import { PartySheet } from '../ledger/PartySheet';
import { CodeResolver } from '../stock/barcode/CodeResolver';
import { QuickProductSheet } from '../stock/QuickProductSheet';
import { DetailsSheet } from './DetailsSheet';
import { DiscountSheet } from './DiscountSheet';
import { LineSheet } from './LineSheet';
import { SalePriceSheet } from './SalePriceSheet';
import { TenderSheet } from './TenderSheet';

interface CartSheetsProps {
  asked: Asked;
  cart: Cart;
  onChange: (change: Partial<Cart>) => void;
  onPick: (product: Product, pack?: Pack) => void;
  onClose: () => void;
}

/** The sheet for whatever the form is asking. */
export function CartSheets({ asked, cart, onChange, onPick, onClose }: CartSheetsProps): ReactNode {
  const { t } = useTranslation();

  function onDone(change: Partial<Cart>): void {
    onClose();
    onChange(change);
  }
  const put = (line: CartLine): void => onDone(putLine(cart, line));

  switch (asked.about) {
    case 'line':
      return <LineSheet kind={cart.kind} line={asked.line} onDone={put} onClose={onClose} />;
    case 'salePrice':
      return (
        <SalePriceSheet
          product={asked.product}
          change={asked.change}
          onSaved={() => put({ ...asked.line, isRepriced: true })}
          onClose={onClose}
        />
      );
    case 'discount':
      return <DiscountSheet cart={cart} onDone={onDone} onClose={onClose} />;
    case 'tender':
      return <TenderSheet cart={cart} onDone={onDone} onClose={onClose} />;
    case 'details':
      return <DetailsSheet cart={cart} onDone={onDone} onClose={onClose} />;
    case 'party':
    case 'debtor':
      return (
        <PartySheet
          type={cart.kind === 'sale' ? 'customer' : 'supplier'}
          title={asked.about === 'debtor' ? t('counter.partyNeeded') : undefined}
          onPick={({ id }) => onChange({ contactId: id })}
          onClear={cart.contactId ? () => onChange({ contactId: undefined }) : undefined}
          onClose={onClose}
        />
      );
    case 'code':
      return <CodeResolver code={asked.code} onPick={onPick} onClose={onClose} />;
    case 'newProduct':
      return (
        <QuickProductSheet
          name={asked.name}
          onSaved={(product) => {
            onClose();
            onPick(product);
          }}
          onClose={onClose}
        />
      );
  }
}
