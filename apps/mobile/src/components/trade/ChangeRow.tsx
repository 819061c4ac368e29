import type { Detail, TermsChange } from '@jorakhata/domain/trade/changes';
import type { Role } from '@jorakhata/domain/trade/lifecycle';
import type { Terms } from '@jorakhata/domain/trade/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { ownDirection } from '@/services/trade/wording';
import { FigureRow } from '../ui/Row';

export function ChangeRow({ change, role }: { change: TermsChange; role: Role }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const none = t('trade.part.none');

  function detailText(part: Detail, terms: Terms): string {
    switch (part) {
      case 'direction':
        return 'direction' in terms ? t(`ledger.${ownDirection(terms.direction, role)}`) : none;
      case 'mode':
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
    case 'discount':
    case 'paid':
    case 'total':
      return row(t(`trade.part.${change.part}`), change, format.money);
    default:
      return row(t(`trade.part.${change.part}`), change, (terms) => detailText(change.part, terms));
  }
}
