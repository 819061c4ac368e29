import { agreedChangeOf } from '@jorakhata/domain/trade/preview';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { isBillTerms, termsTotal } from '@jorakhata/domain/trade/terms';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useIsQueued } from '@/hooks/sync/useIsQueued';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { Format } from '@/language/format';
import { useTranslation } from '@/providers/LanguageProvider';
import { isMyTurn } from '@/services/trade/inbox';
import { ReversedBillTotal } from '../ledger/ReversedBillTotal';
import { balanceLabel, directionLabel } from '../ledger/wording';
import { IconTile } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { titleInLedger } from './wording';

/** A proposal as a ledger shows it: what it would add to the balance, and whose turn it is. */
export function WaitingRow({
  proposal,
  hasDuplicate,
}: {
  proposal: Proposal;
  hasDuplicate?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const isNarrow = useIsNarrow();
  const name = useContactName(proposal.contactId);
  const isUnsent = useIsQueued(proposal.id);
  const isMine = useBooks((state) => isMyTurn(proposal, state.openProposals)) && !isUnsent;
  const { terms } = proposal;
  const undoesPaidBill = terms.kind === 'reversal' && terms.amountPaisa === 0;
  const turn = isMine
    ? t('trade.matching.waitingForYou')
    : t('trade.matching.waitingFor', { name });
  const tile = isMine ? (
    <IconTile name="hand-left-outline" />
  ) : (
    <IconTile tone="waiting" name={isUnsent ? 'cloud-upload-outline' : 'time-outline'} />
  );

  return (
    <Row
      leading={!isNarrow && tile}
      title={titleInLedger(t, proposal)}
      subtitle={isUnsent ? t('kit.notSynced') : turn}
      {...figureOf(t, format, proposal)}
      onPress={() => navigation.navigate('Proposal', { proposalId: proposal.id })}
    >
      {undoesPaidBill && <ReversedBillTotal billId={terms.correctsId} />}
      {hasDuplicate && <Pill tone="waiting" label={t('trade.concern.duplicate')} />}
    </Row>
  );
}

/** Where the balance would not move, a paid bill shows its total and a counter-entry no figure. */
function figureOf(
  t: TFunction,
  format: Format,
  proposal: Proposal,
): { value?: string; caption?: string } {
  const { terms } = proposal;
  const amountPaisa = Math.abs(agreedChangeOf(proposal));
  if (amountPaisa === 0 && 'amountPaisa' in terms) return {};
  return { value: format.money(amountPaisa || termsTotal(terms)), caption: captionOf(t, proposal) };
}

function captionOf(t: TFunction, proposal: Proposal): string {
  const { terms } = proposal;
  if (terms.kind === 'startingBalance') return balanceLabel(t, agreedChangeOf(proposal));
  if (isBillTerms(terms) && terms.paidPaisa < terms.totalPaisa) return t('trade.matching.onCredit');
  return directionLabel(t, agreedChangeOf(proposal));
}
