import { checkLines, concernIn } from '@jorakhata/domain/trade/inspection';
import { matchesFor } from '@jorakhata/domain/trade/matches';
import { agreedChangeOf } from '@jorakhata/domain/trade/outlook';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { type Terms, termsTotal } from '@jorakhata/domain/trade/terms';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePromised } from '@/hooks/trade/usePromised';
import { useShelves } from '@/hooks/trade/useShelves';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { dotted } from '@/language/dotted';
import { kindText, partnerName, proposalText } from '@/services/trade/wording';
import { toneOfBalance } from '@/theme/colours';
import { type IconName, IconTile } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { StatusPill } from './StatusPill';

const ICONS: Record<Terms['kind'], IconName> = {
  order: 'cart-outline',
  purchase: 'bag-handle-outline',
  sale: 'receipt-outline',
  entry: 'cash-outline',
  saleReturn: 'return-up-back-outline',
  purchaseReturn: 'return-up-back-outline',
  reversal: 'arrow-undo-outline',
  startingBalance: 'flag-outline',
};

interface ProposalRowProps {
  proposal: Proposal;
  isToAccept: boolean;
  hasTwin: boolean;
}

export function ProposalRow({ proposal, isToAccept, hasTwin }: ProposalRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const name = useBooks((state) => partnerName(state, proposal));
  const { id, terms, updatedAt } = proposal;
  const tone = terms.kind === 'entry' ? toneOfBalance(-agreedChangeOf(proposal)) : 'primary';
  return (
    <Row
      leading={!isNarrow && <IconTile name={ICONS[terms.kind]} tone={tone} />}
      title={name}
      subtitle={dotted(proposalText(t, proposal), format.time(updatedAt))}
      value={format.money(termsTotal(terms))}
      trailing={
        isToAccept ? (
          <ConcernPill proposal={proposal} hasTwin={hasTwin} />
        ) : (
          <StatusPill proposal={proposal} />
        )
      }
      onPress={() => navigation.navigate('Proposal', { proposalId: id })}
    />
  );
}

/** What to look at before accepting, or else just what kind of thing it is. */
function ConcernPill({ proposal, hasTwin }: Omit<ProposalRowProps, 'isToAccept'>): ReactNode {
  const { t } = useTranslation();
  const shelves = useShelves();
  const promised = usePromised();
  const areProductsLoaded = useBooks((state) => state.areProductsLoaded);
  const checks = areProductsLoaded
    ? checkLines(shelves, proposal.terms, matchesFor(shelves, proposal), promised)
    : [];
  const concern = hasTwin ? 'twin' : concernIn(checks);
  if (!concern) return <Pill label={kindText(t, proposal.terms)} />;
  return (
    <Pill tone={concern === 'short' ? 'away' : 'waiting'} label={t(`trade.concern.${concern}`)} />
  );
}
