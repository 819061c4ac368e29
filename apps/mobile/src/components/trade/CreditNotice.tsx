import { creditDoubtsOnAccepting } from '@jorakhata/domain/trade/credit-check';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSlices } from '@/hooks/useBooks';
import { doubtText } from '@/hooks/useConfirmFigures';
import { useFormat } from '@/hooks/useFormat';
import { Notice } from '../ui/Notice';

/** Warns that accepting would take the buyer past their credit limit. */
export function CreditNotice({ proposal }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const doubt = useSlices((state) => creditDoubtsOnAccepting(state, proposal)[0]);
  return doubt && <Notice text={doubtText(t, format, doubt)} />;
}
