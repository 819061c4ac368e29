import { isReturn } from '@jorakhata/domain/documents/document';
import { foresee } from '@jorakhata/domain/trade/forecast';
import { offBillItems } from '@jorakhata/domain/trade/mirror-correction';
import { obstacleTo } from '@jorakhata/domain/trade/obstacle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProposalFile } from '@/services/trade/proposal-file';
import { Notice } from '../ui/Notice';

/** Says why a counter-entry can no longer be accepted, or which goods accepting would not move. */
export function CorrectionNotice({ file }: { file: ProposalFile }): ReactNode {
  const { t } = useTranslation();
  const { proposal, corrected } = file;
  const { role, status, terms } = proposal;

  const obstacle = obstacleTo(file);
  if (obstacle) {
    const why = obstacle === 'overReturned' || obstacle === 'alreadyCorrected' ? obstacle : 'other';
    const text = t(`trade.matching.blocked.${role}`, { why: t(`trade.matching.blocked.${why}`) });
    return <Notice tone="away" text={text} />;
  }

  if (!corrected || role === 'author' || status !== 'sent') return null;
  const unmoved = foresee(terms, { matches: [], products: new Map(), corrected }).flatMap(
    ({ document }) => (isReturn(document) ? offBillItems(document) : []),
  );
  if (unmoved.length === 0) return null;
  const goods = unmoved.map(({ name }) => name).join(', ');
  return <Notice icon="cube-outline" text={t('trade.matching.offBill.waiting', { goods })} />;
}
