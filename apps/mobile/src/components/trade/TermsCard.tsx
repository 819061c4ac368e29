import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import type { LineMatch } from '@jorakhata/domain/trade/answers';
import { concernIn, type LineCheck } from '@jorakhata/domain/trade/inspection';
import type { MatchTarget } from '@jorakhata/domain/trade/mapping';
import { agreedChangeOf } from '@jorakhata/domain/trade/preview';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import {
  isBillTerms,
  type ReturnTerms,
  type Terms,
  type TradeLine,
} from '@jorakhata/domain/trade/terms';
import type { TFunction } from 'i18next';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { ownDirection } from '@/services/trade/wording';
import { paymentRows, qtyTimesPriceText } from '../counter/wording';
import { balanceLabel, entryModeText } from '../ledger/wording';
import { ProductTile } from '../stock/ProductTile';
import { goodUntilText } from '../stock/wording';
import { Icon } from '../ui/Icon';
import { LongCard } from '../ui/LongCard';
import { FigureRow } from '../ui/Row';
import { Text } from '../ui/Text';
import { LineConcerns } from './LineConcerns';
import { MatchableRow } from './MatchableRow';

const LINES_AT_FIRST = 12;

type Line = TradeLine | ReturnTerms['items'][number];

interface TermsCardProps {
  proposal: Proposal;
  checks: readonly LineCheck[];
  /** Called for a line that names no product of the partner's. Other matches are saved as mappings. */
  onMatch: (match: LineMatch) => void;
}

/** What both sides see of a proposal: its lines, its money and its note. */
export function TermsCard({ proposal, checks, onMatch }: TermsCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { terms, contactId } = proposal;
  const lines: readonly Line[] = 'items' in terms ? terms.items : [];
  // In a long trade, lines with a concern go first, so that they show without expanding the card.
  // They are picked once, so that rows stay put as the user matches products.
  const [showsFirst] = useState(() =>
    checks.map((check) => checks.length > LINES_AT_FIRST && concernIn([check]) !== undefined),
  );
  const sortedLines = [...lines.entries()].sort(
    ([a], [b]) => Number(showsFirst[b] ?? false) - Number(showsFirst[a] ?? false),
  );

  function renderLine([itemIndex, line]: [number, Line]): ReactElement {
    if ('reason' in line) {
      const reason = t(`counter.reason.${line.reason}`);
      const check = checks[itemIndex];
      return (
        <MatchableRow
          key={itemIndex}
          leading={<ProductTile product={line} />}
          title={line.name}
          subtitle={joinWithDots(format.quantity(line.qty, line.unit), reason)}
          value={format.money(line.totalPaisa)}
          match={
            check && {
              contactId,
              goods: line,
              target: check.match,
              makesProduct: false,
              onMatch: (target) => target && !line.itemKey && onMatch({ ...target, itemIndex }),
            }
          }
        />
      );
    }
    return (
      <TradeLineRow
        key={itemIndex}
        contactId={contactId}
        kind={terms.kind}
        line={line}
        check={checks[itemIndex]}
        onMatch={(target) => onMatch({ ...target, itemIndex })}
      />
    );
  }

  return (
    <LongCard items={sortedLines} atFirst={LINES_AT_FIRST} renderItem={renderLine}>
      {amountsOf(t, proposal).map(([label, amountPaisa]) => (
        <FigureRow key={label} label={label} value={format.money(amountPaisa)} />
      ))}
      {terms.date !== today && (
        <FigureRow label={t('trade.part.date')} value={format.day(terms.date, today)} />
      )}
      {terms.reference ? (
        <FigureRow label={t('trade.part.reference')} value={terms.reference} />
      ) : null}
      {terms.note ? <Quote text={terms.note} /> : null}
    </LongCard>
  );
}

function amountsOf(t: TFunction, proposal: Proposal): [label: string, amountPaisa: number][] {
  const { terms, role } = proposal;
  if (terms.kind === 'startingBalance') {
    const label = joinWithDots(
      t('trade.matching.start.figure'),
      balanceLabel(t, agreedChangeOf(proposal)),
    );
    return [[label, Math.abs(terms.balancePaisa)]];
  }
  if (terms.kind === 'reversal' || terms.kind === 'correction') return [];
  if (terms.kind === 'entry') {
    const mode = entryModeText(t, terms);
    return [
      [joinWithDots(t(`ledger.${ownDirection(terms.direction, role)}`), mode), terms.amountPaisa],
    ];
  }
  const unpaidPaisa = terms.totalPaisa - terms.paidPaisa;
  const amounts: [string, number][] = [
    [t('trade.part.discount'), isBillTerms(terms) ? terms.discountPaisa : 0],
    ...paymentRows(t, terms, (mode) => t(`trade.terms.paid.${mode}`)),
    [t(isBillTerms(terms) ? 'counter.due' : 'counter.offDues'), unpaidPaisa],
    [t('counter.againstDues'), -unpaidPaisa],
  ];
  return amounts.filter(([, amountPaisa]) => amountPaisa > 0);
}

interface TradeLineRowProps {
  contactId: string;
  kind: Terms['kind'];
  line: TradeLine;
  /** Given while the user is deciding whether to accept. */
  check?: LineCheck;
  onMatch: (target: MatchTarget) => void;
}

export function TradeLineRow({
  contactId,
  kind,
  line,
  check,
  onMatch,
}: TradeLineRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isBuying = kind === 'sale';
  const canMatch = check !== undefined && kind !== 'order';
  const free = line.freeQty
    ? ` ${t('trade.terms.free', { qty: format.quantity(line.freeQty, line.freeUnit) })}`
    : '';

  return (
    <MatchableRow
      leading={<ProductTile product={line} />}
      title={line.name}
      subtitle={joinWithDots(
        qtyTimesPriceText(format, line) + free,
        goodUntilText(t, format, line),
      )}
      value={format.money(line.totalPaisa)}
      concerns={check && <LineConcerns check={check} unit={line.unit} />}
      match={
        canMatch
          ? {
              contactId,
              goods: line,
              target: check.match,
              makesProduct: isBuying && line.itemKey !== undefined,
              onMatch: (target) => target && !line.itemKey && onMatch(target),
            }
          : undefined
      }
    />
  );
}

/** Someone's own words, as a row of a card. */
export function Quote({ text }: { text: string }): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center gap-2.5 px-3.5 py-2.5">
      <Icon name="chatbox-ellipses-outline" size={18} />
      <Text className="flex-1">{text}</Text>
    </View>
  );
}
