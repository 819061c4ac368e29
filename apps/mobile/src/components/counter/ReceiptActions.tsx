import { isAgreed, isBill } from '@jorakhata/domain/documents/document';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOpenReturnForm } from '@/hooks/counter/useOpenReturnForm';
import { useContactName } from '@/hooks/ledger/useContactName';
import { toast } from '@/hooks/toast';
import { useWhyUndone } from '@/hooks/trade/useWhyUndone';
import { useCountQuestions } from '@/hooks/useCountQuestions';
import { useConfirm, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import type { BillOrReturn } from '@/services/counter/bill-days';
import { voidDocument } from '@/services/documents';
import { AgreementPanel } from '../trade/AgreementPanel';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** The status of a bill or return, and the buttons to edit, return or void it. */
export function ReceiptActions({
  document,
  hasReturns,
}: {
  document: BillOrReturn;
  hasReturns: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shop = useShop();
  const confirm = useConfirm();
  const { askingAboutMoney } = useCountQuestions();
  const openReturnForm = useOpenReturnForm();
  const name = useContactName(document.contactId);
  const whyUndone = useWhyUndone(document);
  const { id, linkState } = document;

  function edit(): void {
    if (hasReturns) toast.problem(t('counter.editBlocked'));
    else if (isBill(document))
      navigation.navigate('BillForm', { kind: document.kind, documentId: id });
    else openReturnForm(document);
  }

  async function makeVoid(): Promise<void> {
    const question = {
      title: t('counter.voidTitle'),
      body: t('counter.voidBody') + (hasReturns ? ` ${t('counter.voidWithReturns')}` : ''),
      yes: t('counter.voidYes'),
      no: t('kit.keep'),
      isDestructive: true,
    };
    if (await confirm(question)) await askingAboutMoney(id, () => voidDocument(shop, id));
  }

  if (document.deleted && whyUndone === 'merged') {
    const text = t('trade.matching.duplicate.reversed');
    return <Notice tone="primary" icon="git-merge-outline" text={text} />;
  }
  if (document.deleted) {
    const text =
      whyUndone === 'rejected' ? t('trade.matching.rejected', { name }) : t('counter.voided');
    const copy = isBill(document) && {
      label: t('counter.copy'),
      onPress: () => navigation.navigate('BillForm', { kind: document.kind, copyOfId: id }),
    };
    return <Notice tone="away" text={text} action={copy || undefined} />;
  }
  if (isAgreed(document)) return <AgreementPanel document={document} />;

  return (
    <>
      {linkState && (
        <Notice
          icon="time-outline"
          text={t('counter.waitingFor', { name })}
          action={{
            label: t('counter.open'),
            onPress: () => navigation.navigate('Proposal', { proposalId: id }),
          }}
        />
      )}
      {linkState !== 'ordered' && (
        <View className="flex-row gap-2">
          <Button
            look="outline"
            shape="compact"
            className="grow"
            label={t('kit.edit')}
            onPress={edit}
          />
          {isBill(document) && !linkState && (
            <Button
              look="outline"
              shape="compact"
              className="grow"
              label={t('counter.return')}
              onPress={() => navigation.navigate('ReturnForm', { billId: id })}
            />
          )}
          <Button
            look="danger"
            shape="compact"
            className="grow"
            label={t('counter.void')}
            onPress={makeVoid}
          />
        </View>
      )}
    </>
  );
}
