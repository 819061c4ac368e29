import { isAgreed, isReturn, type PartyDocument } from '@jorakhata/domain/documents/document';
import { stands } from '@jorakhata/domain/trade/corrections';
import { offBillItems } from '@jorakhata/domain/trade/mirror-correction';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { activeLinkOf } from '@/database/selectors';
import { useCorrections } from '@/hooks/trade/useCorrections';
import { useBooks } from '@/hooks/useBooks';
import { Notice } from '../ui/Notice';
import { CorrectButton } from './CorrectButton';

/** How an agreed record stands, and the way to correct it. Nothing for any other record. */
export function AgreementPanel({ dealing }: { dealing: PartyDocument }): ReactNode {
  return isAgreed(dealing) && <Agreement key={dealing.id} dealing={dealing} />;
}

function Agreement({ dealing }: { dealing: PartyDocument }): ReactNode {
  const { t } = useTranslation();
  const isLinked = useBooks((state) => activeLinkOf(state, dealing.contactId) !== undefined);
  const corrections = useCorrections(dealing.id);
  const unmoved = isReturn(dealing) && stands(dealing) ? offBillItems(dealing) : [];

  return (
    <>
      {dealing.reversedById !== undefined && (
        <Notice tone="away" icon="arrow-undo-outline" text={t('trade.matching.reversed')} />
      )}
      {unmoved.length > 0 && (
        <Notice
          icon="cube-outline"
          text={t('trade.matching.offBill.accepted', {
            goods: unmoved.map(({ name }) => name).join(', '),
          })}
        />
      )}
      {dealing.linkState === 'frozen' && (
        <Notice tone="primary" icon="lock-closed-outline" text={t('trade.matching.frozen')} />
      )}
      {!isLinked && (
        <Notice tone="primary" icon="unlink-outline" text={t('trade.matching.unlinked')} />
      )}
      {corrections && stands(dealing) && (
        <CorrectButton original={dealing} corrections={corrections} isLinked={isLinked} />
      )}
    </>
  );
}
