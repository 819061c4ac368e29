import { isAgreed, isBill } from '@jorakhata/domain/documents/document';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useContactName } from '@/hooks/ledger/useContactName';
import { toast } from '@/hooks/toast';
import { useConfirm, useShop } from '@/providers/contexts';
import type { Slip } from '@/services/counter/bill-days';
import { voidDocument } from '@/services/documents';
import { AgreementPanel } from '../trade/AgreementPanel';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Where a bill or a return stands, and the ways to put it right. */
export function ReceiptActions({
  slip,
  hasReturns,
}: {
  slip: Slip;
  hasReturns: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shop = useShop();
  const confirm = useConfirm();
  const name = useContactName(slip.contactId);
  const { id, linkState } = slip;

  function edit(): void {
    if (hasReturns) toast.problem(t('counter.editBlocked'));
    else if (isBill(slip)) navigation.navigate('BillForm', { kind: slip.kind, documentId: id });
    else navigation.navigate('ReturnForm', { billId: slip.correctsId, documentId: id });
  }

  async function makeVoid(): Promise<void> {
    const question = {
      title: t('counter.voidTitle'),
      body: t('counter.voidBody') + (hasReturns ? ` ${t('counter.voidWithReturns')}` : ''),
      yes: t('counter.voidYes'),
      no: t('kit.keep'),
      isDestructive: true,
    };
    if (await confirm(question)) await voidDocument(shop, id);
  }

  if (slip.deleted) {
    const copy = isBill(slip) && {
      label: t('counter.copy'),
      onPress: () => navigation.navigate('BillForm', { kind: slip.kind, copyOfId: id }),
    };
    return <Notice tone="away" text={t('counter.voided')} action={copy || undefined} />;
  }
  if (isAgreed(slip)) return <AgreementPanel dealing={slip} />;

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
          {isBill(slip) && !linkState && (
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
