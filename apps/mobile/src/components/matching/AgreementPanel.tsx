import { type Dealing, isAgreed, isReturn } from '@jorakhata/domain/documents/document';
import { stands } from '@jorakhata/domain/matching/corrections';
import { offBillItems } from '@jorakhata/domain/matching/mirror-correction';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { activeLinkOf } from '@/database/selectors';
import { useCorrections } from '@/hooks/matching/useCorrections';
import { useBooks } from '@/hooks/useBooks';
import { Notice } from '../ui/Notice';
import { CorrectButton } from './CorrectButton';

/** How an agreed record stands, and the way to correct it. Nothing for any other record. */
export function AgreementPanel({ dealing }: { dealing: Dealing }): ReactNode {
  return isAgreed(dealing) && <Agreement key={dealing.id} dealing={dealing} />;
}

function Agreement({ dealing }: { dealing: Dealing }): ReactNode {
  const { t } = useTranslation();
  const isLinked = useBooks((state) => activeLinkOf(state, dealing.contactId) !== undefined);
  const corrections = useCorrections(dealing.id);
  const unmoved = isReturn(dealing) && stands(dealing) ? offBillItems(dealing) : [];

  return (
    <>
      {dealing.reversedById !== undefined && (
        <Notice tone="away" icon="arrow-undo-outline" text={t('matching.reversed')} />
      )}
      {unmoved.length > 0 && (
        <Notice
          icon="cube-outline"
          text={t('matching.offBill.accepted', {
            goods: unmoved.map(({ name }) => name).join(', '),
          })}
        />
      )}
      {dealing.linkState === 'frozen' && (
        <Notice tone="primary" icon="lock-closed-outline" text={t('matching.frozen')} />
      )}
      {!isLinked && <Notice tone="primary" icon="unlink-outline" text={t('matching.unlinked')} />}
      {corrections && stands(dealing) && (
        <CorrectButton original={dealing} corrections={corrections} isLinked={isLinked} />
      )}
    </>
  );
}
