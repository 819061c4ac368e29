import { isOrder } from '@jorakhata/domain/documents/document';
import type { LineMatch } from '@jorakhata/domain/trade/answers';
import { openRequestOf } from '@jorakhata/domain/trade/edit-requests';
import { requestedTerms } from '@jorakhata/domain/trade/edits';
import { isOpen } from '@jorakhata/domain/trade/lifecycle';
import { isOwnRejectedOrCancelled, type Proposal } from '@jorakhata/domain/trade/proposal';
import { termsTotal } from '@jorakhata/domain/trade/terms';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ownName } from '@/database/selectors';
import { useProposalForms } from '@/hooks/trade/useProposalForms';
import { useProposalsToAnswer } from '@/hooks/trade/useProposals';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { useConfirm, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { acceptProposal, cancelProposal } from '@/services/trade/answers';
import { promiseOrder } from '@/services/trade/deliveries/orders';
import { takeRequestedEdits } from '@/services/trade/edit-requests';
import type { ProposalWithDocuments } from '@/services/trade/inbox';
import { kindText } from '@/services/trade/wording';
import { Button } from '../ui/Button';
import { DueDaySheet } from './deliveries/DueDayField';
import { MessagePartnerButton } from './MessagePartnerButton';
import { RejectSheet } from './RejectSheet';

interface AnswerButtonsProps {
  proposal: Proposal;
  name: string;
  matches: readonly LineMatch[];
  /** False while "same or separate?" is unanswered, or a correction no longer applies. */
  mayAccept: boolean;
}

export function AnswerButtons({
  proposal,
  name,
  matches,
  mayAccept,
}: AnswerButtonsProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const navigation = useNavigation();
  const [isRejecting, setRejecting] = useState(false);
  const { id: proposalId, contactId, terms } = proposal;
  const changeButton =
    terms.kind === 'startingBalance'
      ? {
          label: t('trade.otherFigure'),
          onPress: () => navigation.navigate('StartingBalance', { contactId }),
        }
      : {
          label: t('trade.requestEdit'),
          onPress: () => navigation.navigate('RequestEdit', { proposalId }),
        };

  return (
    <>
      {mayAccept && (
        <View className="flex-row gap-3">
          {terms.kind === 'order' && <DeliverLaterButton order={proposal} />}
          <Button
            icon="checkmark"
            className="flex-1"
            label={t('trade.accept')}
            onPress={() => acceptProposal(shop, proposal, matches)}
          />
        </View>
      )}
      <View className="flex-row gap-3">
        <Button
          look="danger"
          className="flex-1"
          label={t('trade.reject')}
          onPress={() => setRejecting(true)}
        />
        {terms.kind !== 'reversal' && terms.kind !== 'correction' && (
          <Button look="outline" className="flex-1" {...changeButton} />
        )}
      </View>
      {isRejecting && (
        <RejectSheet proposal={proposal} name={name} onClose={() => setRejecting(false)} />
      )}
    </>
  );
}

function DeliverLaterButton({ order }: { order: Proposal }): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        look="tinted"
        className="flex-1"
        label={t('trade.orders.deliverLater')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <DueDaySheet
          title={t('trade.orders.deliverLater')}
          saveLabel={t('trade.orders.promise')}
          hint={t('trade.orders.promiseHint')}
          onSave={(day) => promiseOrder(shop, order, day)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

interface AuthorButtonsProps {
  proposal: Proposal;
  name: string;
  /** Whether to offer a reminder: the proposal has reached the partner, who can accept it. */
  mayNudge: boolean;
}

export function AuthorButtons({ proposal, name, mayNudge }: AuthorButtonsProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const confirm = useConfirm();
  const { revise } = useProposalForms(proposal);
  const asked = requestedTerms(proposal);
  const isAnythingLeft = !asked || termsTotal(asked) > 0;
  const request = openRequestOf(proposal);
  const takeEdits = request?.isAccepting ? 'trade.agree' : 'trade.takeEdits';
  const take = t(request ? takeEdits : 'trade.takePrices');

  async function cancel(): Promise<void> {
    const isSure = await confirm({
      title: t('trade.cancelTitle'),
      body: t('trade.cancelBody', { name }),
      yes: t('trade.cancel'),
      no: t('kit.keep'),
      isDestructive: true,
    });
    if (isSure) await cancelProposal(shop, proposal);
  }

  return (
    <>
      {proposal.status === 'sent' && mayNudge && <NudgeButton proposal={proposal} />}
      {proposal.status === 'changeRequested' && isAnythingLeft && revise && (
        <Button
          icon="checkmark"
          label={asked ? take : t('trade.sendAgain')}
          onPress={() => takeRequestedEdits(shop, proposal)}
        />
      )}
      <View className="flex-row gap-3">
        <Button look="danger" className="flex-1" label={t('trade.cancel')} onPress={cancel} />
        {revise && (
          <Button look="outline" className="flex-1" label={t('kit.edit')} onPress={revise} />
        )}
      </View>
    </>
  );
}

/** Where to go from a proposal that the user has nothing more to decide on. */
export function FollowUpButtons({
  file,
  isQueued,
}: {
  file: ProposalWithDocuments;
  isQueued: boolean;
}): ReactNode {
  const { proposal, own } = file;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDocument = useOpenDocument();
  const { copy } = useProposalForms(proposal);
  const others = useProposalsToAnswer().filter(({ id }) => id !== proposal.id);
  const [next] = others;

  function openBooks(): void {
    if (own && (proposal.status === 'accepted' || isOrder(own))) openDocument(own);
    else navigation.navigate('ContactLedger', { contactId: proposal.contactId });
  }

  let first = (
    <Button look="outline" icon="book-outline" label={t('trade.openRecord')} onPress={openBooks} />
  );
  if (isOpen(proposal) && !isQueued) first = <NudgeButton proposal={proposal} />;
  if (isOwnRejectedOrCancelled(proposal))
    first = <Button icon="copy-outline" label={t('trade.sendCopy')} onPress={copy} />;

  // Next sits away from where Accept was, so repeated taps cannot accept the following proposal.
  return (
    <>
      {first}
      {next && (
        <Button
          look="tinted"
          icon="arrow-forward"
          label={t('trade.next', { count: others.length })}
          onPress={() =>
            navigation.dispatch(StackActions.replace('Proposal', { proposalId: next.id }))
          }
        />
      )}
    </>
  );
}

/** Tells the partner that a proposal waits for them. */
function NudgeButton({ proposal: { linkId, terms } }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  const amount = useFormat().money(termsTotal(terms));
  const name = useBooks(ownName);
  const phone = useBooks((state) => state.link.get(linkId)?.partnerPhone);
  return (
    <MessagePartnerButton
      phone={phone}
      text={t('trade.tellText', { name, amount, kind: kindText(t, terms) })}
    />
  );
}
