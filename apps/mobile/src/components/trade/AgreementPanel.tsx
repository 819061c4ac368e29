import { isInEffect } from '@jorakhata/domain/documents/base';
import {
  isAgreed,
  isBill,
  isReturn,
  type PartyDocument,
} from '@jorakhata/domain/documents/document';
import { balanceChangeOf } from '@jorakhata/domain/effects/ledger-entry';
import { noteFormSchema } from '@jorakhata/domain/fields/typed';
import { canReverse, isCorrectable, isReversible } from '@jorakhata/domain/trade/corrections';
import { offBillItems } from '@jorakhata/domain/trade/mirror-correction';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { activeLinkOf } from '@/database/selectors';
import { useContactName } from '@/hooks/ledger/useContactName';
import { toast } from '@/hooks/toast';
import { useCorrections, useOpenCorrection } from '@/hooks/trade/useCorrections';
import { useDuplicatesOf } from '@/hooks/trade/useProposals';
import { useWhyUndone } from '@/hooks/trade/useWhyUndone';
import { useBooks } from '@/hooks/useBooks';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { reverseDocument } from '@/services/trade/corrections';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { Menu, type MenuChoice } from '../ui/Menu';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { BalanceChange } from './AmountColumns';
import { AnswerAgainSheet } from './DuplicateNotices';

/** The status of a document agreed with a partner, and its Correct button. Hidden for others. */
export function AgreementPanel({ document }: { document: PartyDocument }): ReactNode {
  return isAgreed(document) && <Agreement key={document.id} document={document} />;
}

function Agreement({ document }: { document: PartyDocument }): ReactNode {
  const { t } = useTranslation();
  const isLinked = useBooks((state) => activeLinkOf(state, document.contactId) !== undefined);
  const corrections = useCorrections(document.id);
  const isDuplicate = useWhyUndone(document) === 'merged';
  const unmoved = isReturn(document) && isInEffect(document) ? offBillItems(document) : [];

  return (
    <>
      {document.postedPaisa !== undefined && isInEffect(document) && (
        <Notice tone="primary" icon="create-outline" text={t('trade.matching.corrected')} />
      )}
      {document.reversedById !== undefined && (
        <Notice
          tone="away"
          icon="arrow-undo-outline"
          text={t(isDuplicate ? 'trade.matching.duplicate.reversed' : 'trade.matching.reversed')}
        />
      )}
      {unmoved.length > 0 && (
        <Notice
          icon="cube-outline"
          text={t('trade.matching.offBill.accepted', {
            goods: unmoved.map(({ name }) => name).join(', '),
          })}
        />
      )}
      {document.linkState === 'frozen' && (
        <Notice tone="primary" icon="lock-closed-outline" text={t('trade.matching.frozen')} />
      )}
      {!isLinked && (
        <Notice tone="primary" icon="unlink-outline" text={t('trade.matching.unlinked')} />
      )}
      {corrections && isInEffect(document) && (
        <CorrectButton original={document} corrections={corrections} isLinked={isLinked} />
      )}
    </>
  );
}

interface CorrectButtonProps {
  original: PartyDocument;
  corrections: readonly PartyDocument[];
  isLinked: boolean;
}

/** "Correct this", with each way that the record can be corrected. */
function CorrectButton({ original, corrections, isLinked }: CorrectButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCorrection = useOpenCorrection();
  const [isReversing, setReversing] = useState(false);
  const [isMerging, setMerging] = useState(false);
  const duplicates = useDuplicatesOf(original.id).filter(({ saidSame }) => saidSame !== 'me');
  const title = t('trade.matching.correct.title');
  const obstacle = canReverse(original, corrections)
    ? undefined
    : t('trade.matching.correct.reverseBlocked');

  const choices: (MenuChoice | false)[] = [
    isBill(original) && {
      icon: 'cube-outline',
      label: t('trade.matching.correct.goods'),
      hint: t('trade.matching.correct.goodsHint'),
      onPress: () => navigation.navigate('ReturnForm', { billId: original.id }),
    },
    isCorrectable(original) && {
      icon: 'calculator-outline',
      label: t('trade.matching.correct.rewrite'),
      hint: t('trade.matching.correct.rewriteHint'),
      onPress: () => openCorrection(original),
    },
    duplicates.length > 0 && {
      icon: 'copy-outline',
      label: t('trade.matching.correct.twice'),
      hint: t('trade.matching.correct.twiceHint'),
      onPress: () => setMerging(true),
    },
    isLinked &&
      isReversible(original) && {
        icon: 'arrow-undo-outline',
        label: t('trade.matching.correct.reverse'),
        hint: obstacle ?? t('trade.matching.correct.reverseHint'),
        isDestructive: true,
        onPress: () => (obstacle ? toast.problem(obstacle) : setReversing(true)),
      },
  ];
  if (!choices.some(Boolean)) return null;

  return (
    <>
      <Menu
        title={title}
        choices={choices}
        opener={(open) => (
          <Button
            look="outline"
            shape="compact"
            icon="create-outline"
            label={title}
            onPress={open}
          />
        )}
      />
      {isMerging && <AnswerAgainSheet questions={duplicates} onClose={() => setMerging(false)} />}
      {isReversing && <ReversalSheet original={original} onClose={() => setReversing(false)} />}
    </>
  );
}

function ReversalSheet({
  original,
  onClose,
}: {
  original: PartyDocument;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const name = useContactName(original.contactId);
  const { control, handleSubmit, formState } = useSchemaForm(noteFormSchema, { note: '' });
  const close = useCloseGuard(formState.isDirty, onClose);

  const send = handleSubmit(async ({ note }) => {
    await reverseDocument(shop, original.id, note);
    onClose();
    toast.done(t('trade.matching.sent', { name }));
  });

  return (
    <Sheet
      title={t('trade.matching.correct.reverse')}
      onClose={close}
      footer={<Button label={t('trade.matching.correct.send')} onPress={send} />}
    >
      <Text ink="quiet">{t('trade.matching.correct.reverseBody', { name })}</Text>
      <BalanceChange contactId={original.contactId} changePaisa={-balanceChangeOf(original)} />
      <FormField control={control} name="note" label={t('trade.matching.correct.why')} />
    </Sheet>
  );
}
