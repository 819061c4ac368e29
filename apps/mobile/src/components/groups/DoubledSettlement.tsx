import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useHistory } from '@/hooks/useHistory';
import { useShop } from '@/providers/contexts';
import { doublesIn, keepDouble } from '@/services/groups/doubles';
import { saveGroupExpense } from '@/services/groups/expenses';
import { type JoinedGroup, memberName } from '@/services/groups/reading';
import { Menu } from '../ui/Menu';
import { Notice } from '../ui/Notice';

export function DoubledSettlement({ joined }: { joined: JoinedGroup }): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const groupId = joined.group.id;
  const doubles = useHistory(useCallback((books) => doublesIn(books, groupId), [groupId]));
  // Keeping both changes no history, so the list is not read again.
  const [keptIds, setKeptIds] = useState<string[]>([]);
  const double = doubles?.find(({ id }) => !keptIds.includes(id));
  if (!double) return null;

  const amount = format.money(double.amountPaisa);
  const text = t('groups.doubled', {
    from: memberName(joined, double.payerMemberId),
    to: memberName(joined, double.shares[0]?.memberId),
    amount,
  });
  return (
    <Menu
      key={double.id}
      title={t('trade.matching.twin.title')}
      opener={(onPress) => <Notice text={text} action={{ label: t('sync.open'), onPress }} />}
      choices={[
        {
          icon: 'git-compare-outline',
          label: t('trade.matching.twin.same'),
          hint: t('groups.doubledHint', { amount }),
          onPress: () => saveGroupExpense(shop, { ...double, deleted: true }),
        },
        {
          icon: 'list-outline',
          label: t('trade.matching.twin.separate'),
          onPress: () => keepDouble(shop, double).then(() => setKeptIds([...keptIds, double.id])),
        },
      ]}
    />
  );
}
