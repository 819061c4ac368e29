import type { Paisa } from '@jorakhata/domain/money/amount';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { balanceOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { FacingBalances } from './FacingPages';

/** A contact's balance now, beside what a correction would make it. */
export function BalanceChange({
  contactId = '',
  changePaisa,
}: {
  contactId?: string;
  changePaisa: Paisa;
}): ReactNode {
  const { t } = useTranslation();
  const balancePaisa = useBooks((state) => balanceOf(state, contactId));
  return (
    <FacingBalances
      balances={[
        [t('trade.matching.correct.now'), balancePaisa],
        [t('trade.matching.correct.after'), balancePaisa + changePaisa],
      ]}
    />
  );
}
