import type { HistoryStep, TermsChange, TermsDetail } from '@jorakhata/domain/trade/changes';
import type { ProposalSide } from '@jorakhata/domain/trade/lifecycle';
import type { Terms } from '@jorakhata/domain/trade/terms';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { eventText, ownDirection } from '@/services/trade/wording';
import { paidByText } from '../counter/wording';
import { IconTile } from '../ui/Icon';
import { LongCard } from '../ui/LongCard';
import { FigureRow } from '../ui/Row';
import { Text } from '../ui/Text';

const TILES = {
  send: { name: 'paper-plane-outline', tone: 'primary' },
  revise: { name: 'refresh-outline', tone: 'primary' },
  requestChange: { name: 'create-outline', tone: 'waiting' },
  reprice: { name: 'pricetag-outline', tone: 'waiting' },
  accept: { name: 'checkmark-done', tone: 'toward' },
  agree: { name: 'checkmark-done', tone: 'toward' },
  withdrawRequest: { name: 'arrow-undo-outline', tone: 'quiet' },
  promise: { name: 'calendar-outline', tone: 'toward' },
  close: { name: 'ban-outline', tone: 'quiet' },
  reject: { name: 'close', tone: 'away' },
  cancel: { name: 'ban-outline', tone: 'quiet' },
  merge: { name: 'git-merge-outline', tone: 'quiet' },
  supersede: { name: 'swap-horizontal-outline', tone: 'quiet' },
  outdate: { name: 'swap-horizontal-outline', tone: 'quiet' },
  unlink: { name: 'unlink-outline', tone: 'quiet' },
} as const;

/** One thing that happened to a proposal, with what was said and what it changed. */
export function ProposalStepCard({
  step,
  role,
  name,
}: {
  step: HistoryStep;
  role: ProposalSide;
  name: string;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  return (
    <LongCard
      header={
        <View className="flex-row items-center gap-3 px-3.5 py-2.5">
          <IconTile {...TILES[step.action]} />
          <View className="flex-1 gap-0.5">
            <Text bold>{eventText(t, step, role, name)}</Text>
            {step.dueOn && (
              <Text>{t('trade.orders.dueOn', { day: format.day(step.dueOn, today) })}</Text>
            )}
            {step.note ? <Text>{step.note}</Text> : null}
            <Text size="small" ink="quiet">
              {format.moment(step.at, today)}
            </Text>
          </View>
        </View>
      }
      items={step.changes}
      renderItem={(change, index) => <ChangeRow key={index} change={change} role={role} />}
    />
  );
}

/** One difference, old beside new. */
export function ChangeRow({
  change,
  role,
}: {
  change: TermsChange;
  role: ProposalSide;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const none = t('trade.part.none');

  function detailText(part: TermsDetail, terms: Terms): string {
    switch (part) {
      case 'direction':
        return 'direction' in terms ? t(`ledger.${ownDirection(terms.direction, role)}`) : none;
      case 'mode':
        if ('paidPaisa' in terms && terms.paidPaisa > 0) return paidByText(t, terms);
        return 'mode' in terms ? t(`ledger.mode.${terms.mode}`) : none;
      case 'date':
        return format.day(terms.date, today);
      default:
        return terms[part] || none;
    }
  }

  function row<Value>(
    label: string,
    { from, to }: { from: Value; to: Value },
    show: (value: Value) => string,
  ): ReactNode {
    return <FigureRow label={label} from={show(from)} value={show(to)} />;
  }

  switch (change.part) {
    case 'qty':
    case 'free': {
      const label =
        change.part === 'qty' ? change.name : t('trade.part.free', { name: change.name });
      return row(label, change, (qty) => (qty === 0 ? none : format.quantity(qty, change.unit)));
    }
    case 'price':
      return row(t('trade.part.price', { name: change.name }), change, format.money);
    case 'byMobile':
      return row(t('counter.money.by.mobile'), change, format.money);
    case 'discount':
    case 'paid':
    case 'total':
      return row(t(`trade.part.${change.part}`), change, format.money);
    default:
      return row(t(`trade.part.${change.part}`), change, (terms) => detailText(change.part, terms));
  }
}
