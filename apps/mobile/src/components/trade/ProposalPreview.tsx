import { isBill, isReturn } from '@jorakhata/domain/documents/document';
import { cashOf } from '@jorakhata/domain/documents/totals';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { ONE, type Quantity } from '@jorakhata/domain/money/quantity';
import { bulkPackOf } from '@jorakhata/domain/stock/packs';
import type { Product } from '@jorakhata/domain/stock/product';
import { ratioIn } from '@jorakhata/domain/stock/unit-ratio';
import type { LineMatch } from '@jorakhata/domain/trade/answers';
import { landingOf, ownGoodsOf, type ProductsAndMappings } from '@jorakhata/domain/trade/matches';
import {
  type AcceptancePreview,
  balanceIfAccepted,
  type PreviewDocument,
  previewDocuments,
  previewEffects,
  previewRewrites,
} from '@jorakhata/domain/trade/preview';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { rewritesFor } from '@jorakhata/domain/trade/right-version';
import { isBillTerms, isReturnTerms, matchableLines } from '@jorakhata/domain/trade/terms';
import { type ComponentProps, type ReactNode, useCallback, useMemo } from 'react';
import { allTimeTotals } from '@/database/selectors';
import { useInventory } from '@/hooks/trade/useInventory';
import { useBooks, useSlices } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useHistory } from '@/hooks/useHistory';
import type { Format } from '@/language/format';
import { useTranslation } from '@/providers/LanguageProvider';
import { withEarlyFollowers } from '@/services/trade/early-followers';
import type { ProposalWithDocuments } from '@/services/trade/inbox';
import { localLinkFigures } from '@/services/trade/match-checks';
import { gainOnReturn } from '@/services/trade/return-gains';
import { toneOfBalance } from '@/theme/colours';
import { balanceLabel } from '../ledger/wording';
import { signedQuantityText } from '../stock/wording';
import { Section } from '../ui/Card';
import { LongCard } from '../ui/LongCard';
import { FigureRow } from '../ui/Row';

/** Products shown before the card is expanded. Those that would run short come first. */
const PRODUCTS_AT_FIRST = 12;

interface PreviewCardProps {
  preview: AcceptancePreview;
  /** Below zero for a loss. */
  gainPaisa?: Paisa;
  /** The row for the balance. */
  children: ReactNode;
}

/** Cash and stock as they are, and as accepting would leave them. */
export function PreviewCard({ preview, gainPaisa = 0, children }: PreviewCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const inventory = useInventory();
  const cashPaisa = useBooks((state) => cashOf(allTimeTotals(state)));

  const moved = [...preview.stock]
    .flatMap(([productId, qty]) => {
      const product = inventory.product.get(productId);
      const { stockQty = 0, isTracked = false } = inventory.stock.get(productId) ?? {};
      const isShort = isTracked && qty < 0 && stockQty + qty < 0;
      return product ? { product, stockQty, qty, isShort, isTracked } : [];
    })
    .sort((a, b) => Number(b.isShort) - Number(a.isShort));

  const { cashPaisa: cashChange, mobilePaisa } = preview;
  const rows: ComponentProps<typeof FigureRow>[] = moved.map(
    ({ product, stockQty, qty, isShort, isTracked }) => ({
      label: product.name,
      ...(isTracked || Math.min(stockQty, qty) >= 0
        ? stockFigures(format, product, stockQty, stockQty + qty)
        : { value: signedQuantityText(format, qty, product.unit) }),
      ink: isShort ? 'away' : 'ink',
    }),
  );
  if (gainPaisa !== 0) {
    const label = t(gainPaisa < 0 ? 'counter.shop.loss' : 'counter.shop.gain');
    rows.unshift({
      label,
      value: format.money(Math.abs(gainPaisa)),
      ink: toneOfBalance(gainPaisa),
    });
  }
  if (mobilePaisa !== 0) {
    rows.unshift({ label: t('counter.shop.mobileNet'), value: format.signedMoney(mobilePaisa) });
  }
  if (cashChange !== 0) {
    const [from, value] = [format.money(cashPaisa), format.money(cashPaisa + cashChange)];
    rows.unshift({ label: t('counter.shop.cashInHand'), from, value });
  }

  return (
    <LongCard
      header={children}
      items={rows}
      atFirst={rows.length - moved.length + PRODUCTS_AT_FIRST}
      renderItem={(row, index) => <FigureRow key={index} {...row} />}
    />
  );
}

/** In sacks or cartons where both figures are whole ones, which is how a wholesaler counts. */
function stockFigures(
  format: Format,
  product: Product,
  before: Quantity,
  after: Quantity,
): { from: string; value: string } {
  const pack = bulkPackOf(product);
  const isWhole = pack && before % pack.factor === 0 && after % pack.factor === 0;
  const { name, factor } = isWhole ? pack : { name: product.unit, factor: ONE };
  return {
    from: format.quantity((before * ONE) / factor),
    value: format.quantity((after * ONE) / factor, name),
  };
}

interface ProposalPreviewProps {
  file: ProposalWithDocuments;
  matches: readonly LineMatch[];
  title?: string;
  /** Set for a record that an agreed starting balance already covers. */
  keepsBalance?: boolean;
}

/** What accepting one proposal will do to the user's own books. */
export function ProposalPreview({
  file,
  matches,
  title,
  keepsBalance,
}: ProposalPreviewProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { proposal, corrected } = file;
  const products = useBooks((state) => state.product);
  const mapping = useBooks((state) => state.mapping);
  const { balancePaisa, agreedPaisa } = useSlices((state) =>
    localLinkFigures(state, proposal.linkId),
  );
  const afterPaisa = balanceIfAccepted(
    { balancePaisa, agreedPaisa },
    keepsBalance ? [] : [proposal],
  );
  const changesSides = balancePaisa * afterPaisa < 0;
  const figure = (amountPaisa: Paisa): string => {
    const amount = format.money(Math.abs(amountPaisa));
    return changesSides ? `${balanceLabel(t, amountPaisa)} ${amount}` : amount;
  };
  const previewed = useMemo(
    () =>
      proposal.role === 'receiver'
        ? previewDocuments(proposal.terms, {
            matches,
            products,
            corrected,
            contactId: proposal.contactId,
          })
        : unappliedDocuments(file, { product: products, mapping }),
    [file, proposal, matches, products, mapping, corrected],
  );
  const followed = useHistory(
    useCallback((books) => withEarlyFollowers(books, proposal, previewed), [proposal, previewed]),
  );
  const returned = isReturnTerms(proposal.terms)
    ? previewed.map(({ document }) => document).find(isReturn)
    : undefined;
  const gainPaisa = useHistory(
    useCallback(async (books) => returned && gainOnReturn(books, returned), [returned]),
  );

  return (
    <Section title={title ?? t(`trade.ifAccepted.${headingOf(proposal)}`)}>
      <PreviewCard preview={previewEffects(followed ?? previewed)} gainPaisa={gainPaisa}>
        <FigureRow
          label={changesSides ? t('trade.ifAccepted.balance') : balanceLabel(t, afterPaisa)}
          from={keepsBalance ? undefined : figure(balancePaisa)}
          value={figure(afterPaisa)}
          ink={toneOfBalance(afterPaisa)}
        />
      </PreviewCard>
    </Section>
  );
}

/** An author's stock and cash move when they save, except by an order, correction or reversal. */
function unappliedDocuments(
  { proposal, own, corrected }: ProposalWithDocuments,
  goods: ProductsAndMappings,
): PreviewDocument[] {
  if (own?.kind === 'correction')
    return previewRewrites(rewritesFor(own, corrected?.corrections ?? []));
  if (own?.kind === 'reversal' && corrected?.original)
    return [corrected.original, own].map((document) => ({ document, sign: -1 }));
  if (!own || !isBill(own) || own.linkState !== 'ordered') return [];
  const lines = matchableLines(proposal.terms);
  const items = own.items.map((item, index) => {
    const target = landingOf(item, lines[index] ?? item, ownGoodsOf(goods, proposal.contactId));
    return { ...item, productId: target?.productId, ...ratioIn(target) };
  });
  return [{ document: { ...own, items, linkState: 'accepted' }, sign: 1 }];
}

function headingOf({ role, terms }: Proposal): 'theirs' | 'mine' | 'sale' | 'purchase' {
  if (role === 'author') return 'theirs';
  if (!isBillTerms(terms)) return 'mine';
  return terms.kind === 'sale' ? 'purchase' : 'sale';
}
