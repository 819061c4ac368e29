import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { termsTotal } from '@jorakhata/domain/trade/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ownName } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { kindText } from '@/services/trade/wording';
import { TellButton } from './TellButton';

/** Tells the partner that a proposal waits for them. */
export function NudgeButton({ proposal: { linkId, terms } }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  const amount = useFormat().money(termsTotal(terms));
  const name = useBooks(ownName);
  const phone = useBooks((state) => state.link.get(linkId)?.partnerPhone);
  return (
    <TellButton
      phone={phone}
      text={t('trade.tellText', { name, amount, kind: kindText(t, terms) })}
    />
  );
}
