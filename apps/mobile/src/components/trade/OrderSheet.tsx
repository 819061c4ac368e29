import { quantityDoubts } from '@jorakhata/domain/doubts';
import { noteFormSchema } from '@jorakhata/domain/fields/typed';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import type { OrderCartLine } from '@jorakhata/domain/trade/cart';
import type { Storefront } from '@jorakhata/domain/trade/storefront';
import type { ReactNode } from 'react';
import { useContactName } from '@/hooks/ledger/useContactName';
import type { OrderCartControl } from '@/hooks/trade/useOrderCart';
import { useConfirmFigures } from '@/hooks/useConfirmFigures';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { explainError } from '@/services/errors';
import { qtyTimesPriceText } from '../counter/wording';
import { TotalLine } from '../forms/TotalLine';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Card';
import { Field } from '../ui/Field';
import { LongCard } from '../ui/LongCard';
import { Sheet } from '../ui/Sheet';
import { MatchableRow } from './MatchableRow';
import { PriceChange } from './PriceChange';

interface OrderSheetProps extends Pick<OrderCartControl, 'cart' | 'setNote'> {
  contactId: string;
  lines: readonly OrderCartLine[];
  storefront: Storefront;
  /** Notices about products that could not go into the order. */
  children: ReactNode;
  onSend: (note: string | undefined) => Promise<void>;
  onClose: () => void;
}

/** Reviews an order before it is sent, showing the buyer's own product for each line. */
export function OrderSheet(props: OrderSheetProps): ReactNode {
  const { contactId, lines, storefront, cart, setNote, children, onSend, onClose } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const name = useContactName(contactId);
  const { data: form, error } = noteFormSchema.safeParse(cart);
  const confirmFigures = useConfirmFigures();

  async function send(): Promise<void> {
    if (await confirmFigures(lines.flatMap(quantityDoubts))) await onSend(form?.note);
  }

  return (
    <Sheet
      title={t('trade.cart.title')}
      onClose={onClose}
      footer={
        <>
          <TotalLine
            label={t('trade.part.total')}
            value={format.money(sumOf(lines, (line) => line.totalPaisa))}
          />
          <Button
            icon="paper-plane-outline"
            label={t('trade.cart.send')}
            disabled={!form || lines.length === 0}
            onPress={send}
          />
        </>
      }
    >
      {children}
      <LongCard
        items={lines}
        renderItem={(line) => (
          <MatchableRow
            key={line.itemKey}
            title={line.name}
            subtitle={qtyTimesPriceText(format, line)}
            value={format.money(line.totalPaisa)}
            match={{
              contactId,
              goods: line,
              target: storefront.targets.get(line.itemKey),
              makesProduct: true,
            }}
          >
            <PriceChange
              pricePaisa={line.unitPricePaisa}
              lastPaisa={storefront.lastPrices.get(line.itemKey)}
            />
          </MatchableRow>
        )}
      />
      <Panel>
        <Field
          label={t('kit.message')}
          hint={t('trade.cart.hint', { name })}
          error={error && explainError(t, error)}
          value={cart.note}
          onChangeText={setNote}
        />
      </Panel>
    </Sheet>
  );
}
