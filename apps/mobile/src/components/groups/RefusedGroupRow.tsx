import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { dotted } from '@/language/dotted';
import type { ReviewItem } from '@/services/sync/review';
import { Row } from '../ui/Row';

export function RefusedGroupRow({ call }: { call: ReviewItem['refusedCall'] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const group = useBooks((state) => state.group.get(call?.request.subjectId ?? ''));
  const membership = call?.expected.find((change) => change.type === 'groupMembership')?.record;
  const expense = call?.expected.find((change) => change.type === 'groupExpense')?.record;
  return (
    <Row
      title={expense ? t(`groups.${expense.kind}`) : t('groups.change')}
      subtitle={dotted(
        group?.name ?? membership?.groupName,
        expense && format.day(expense.date, today),
        expense?.note,
      )}
      value={expense && format.money(expense.amountPaisa)}
    />
  );
}
