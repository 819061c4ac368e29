import { firstMissingDetail } from '@jorakhata/domain/counter/checkout';
import { settlementOf } from '@jorakhata/domain/counter/settlement';
import { isAgreed } from '@jorakhata/domain/documents/document';
import { StackActions, type StaticScreenProps } from '@react-navigation/native';
import { notificationAsync } from 'expo-haptics';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CartList } from '@/components/counter/CartList';
import { CartSheets } from '@/components/counter/CartSheets';
import { CounterSearch, SearchResults } from '@/components/counter/CounterSearch';
import { PaymentBar } from '@/components/counter/PaymentBar';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Screen } from '@/components/layout/Screen';
import { ProductScanner } from '@/components/stock/barcode/ProductScanner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import type { BillSheet, OpenBillSheet } from '@/hooks/counter/bill-sheet';
import { useProductPicker } from '@/hooks/counter/useProductPicker';
import { useContactName } from '@/hooks/ledger/useContactName';
import { toast } from '@/hooks/toast';
import { useSaveCorrection } from '@/hooks/trade/useCorrections';
import { useSavePartyDocument } from '@/hooks/trade/useSavePartyDocument';
import { useAttempt } from '@/hooks/useAttempt';
import { useBooks } from '@/hooks/useBooks';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { i18n } from '@/language/i18n';
import { useShop } from '@/providers/contexts';
import { openTill, type Till, type TillParams } from '@/services/counter/till';
import { explainError } from '@/services/errors';
import { linkForSave } from '@/services/trade/proposal-call';

/** `scan` opens the form with the camera on. */
export function BillFormScreen({
  route: { params },
}: StaticScreenProps<TillParams & { scan?: boolean }>): ReactNode {
  const { t } = useTranslation();
  const till = useTill(params);
  if (till) return <BillForm till={till} scan={params.scan} />;
  const title = t(`counter.${params.kind}.${params.documentId ? 'edit' : 'new'}`);
  return <MissingRecord title={title} isLoading={till === undefined} />;
}

/** Undefined while it opens, and null when the bill to start from is not in the books. */
function useTill(opening: TillParams): Till | null | undefined {
  const shop = useShop();
  const [outcome, setOutcome] = useState<{ till?: Till | null; error?: Error }>({});

  useEffect(() => {
    openTill(shop, opening, (error) => toast.problem(explainError(i18n.t, error))).then(
      (till) => setOutcome({ till }),
      (error: Error) => setOutcome({ error }),
    );
  }, [shop, opening]);

  if (outcome.error) throw outcome.error;
  return outcome.till;
}

/** The one form for a sale or a purchase. */
function BillForm({ till, scan = false }: { till: Till; scan?: boolean }): ReactNode {
  const { t } = useTranslation();
  const cart = useStore(till.cart);
  const [sheet, openSheet] = useState<BillSheet>();
  const [isScanning, setScanning] = useState(scan);
  const [isTyping, setTyping] = useState(false);
  const picker = useProductPicker(till, openSheet);
  const checkOut = useCheckOut(till, openSheet, isScanning);
  const [attempt] = useAttempt();
  useEffect(() => till.watchProducts(), [till]);

  const { kind, contactId } = cart;
  const { edited } = till.source;
  const name = useContactName(contactId);
  const isSent = edited?.linkState !== undefined;
  const isCorrection = edited !== undefined && isAgreed(edited);
  const goesToPartner = useBooks((state) => linkForSave(state, contactId, edited) !== undefined);
  const save = (
    <Button
      label={t(goesToPartner ? 'ledger.entry.send' : `counter.${kind}.save`)}
      onPress={checkOut}
    />
  );

  return (
    <Screen
      title={t(
        isCorrection
          ? 'trade.matching.correct.formTitle'
          : `counter.${kind}.${edited ? 'edit' : 'new'}`,
      )}
      subtitle={name ?? t(`counter.${kind}.noParty`)}
      actions={
        !isSent && (
          <IconButton
            look="header"
            icon={contactId ? 'person' : 'person-add-outline'}
            label={t(`counter.${kind}.party`)}
            onPress={() => openSheet({ about: 'party' })}
          />
        )
      }
      footer={
        cart.items.length > 0 &&
        (isTyping ? (
          save
        ) : (
          <PaymentBar till={till} cart={cart} openSheet={openSheet}>
            {save}
          </PaymentBar>
        ))
      }
    >
      <View className="gap-3 px-4 pb-1 pt-3">
        {isScanning && !isTyping && (
          <ProductScanner
            onPick={picker.pick}
            status={picker.status}
            isPaused={sheet !== undefined}
          />
        )}
        <CounterSearch
          picker={picker}
          focusCue={sheet || isScanning ? undefined : cart}
          isTyping={isTyping}
          onTyping={setTyping}
          trailing={
            <IconButton
              icon={isScanning ? 'videocam-off-outline' : 'barcode-outline'}
              label={t(isScanning ? 'counter.stopScan' : 'counter.scan')}
              onPress={() => setScanning(!isScanning)}
            />
          }
        />
      </View>
      {picker.query === '' ? (
        <CartList
          till={till}
          cart={cart}
          notice={
            goesToPartner && (
              <Notice
                tone="primary"
                icon="link-outline"
                text={t(isCorrection ? 'trade.matching.correct.linked' : 'counter.linked', {
                  name,
                })}
              />
            )
          }
          picker={picker}
          openSheet={openSheet}
        />
      ) : (
        <SearchResults kind={kind} picker={picker} openSheet={openSheet} />
      )}
      {sheet && (
        <CartSheets
          sheet={sheet}
          cart={cart}
          onChange={(change) => till.set(change)}
          onPick={picker.pick}
          onSave={() => attempt(checkOut)}
          // A sheet can open the next one before it closes itself, so close only this one.
          onClose={() => openSheet((open) => (open === sheet ? undefined : open))}
        />
      )}
    </Screen>
  );
}

/** Saves the bill and shows its receipt, or opens the sheet for a missing detail. */
function useCheckOut(till: Till, openSheet: OpenBillSheet, scan: boolean): () => Promise<void> {
  const savePartyDocument = useSavePartyDocument();
  const saveCorrection = useSaveCorrection();
  const { edited } = till.source;
  // A new bill's cart is stored on the phone, so only leaving an edit can lose work.
  const leave = useLeaveGuard(
    useStore(till.cart, (cart) => edited !== undefined && cart !== till.cart.getInitialState()),
  );

  return async () => {
    const missing = firstMissingDetail(till.cart.getState());
    if (missing) return openSheet(missing);
    const documentId = await till.checkOut(
      edited && isAgreed(edited) ? saveCorrection : savePartyDocument,
    );
    if (documentId === undefined) return;

    void notificationAsync();
    if (edited) return leave();
    const cart = till.cart.getState();
    leave(
      documentId === cart.identity?.id
        ? StackActions.replace('Receipt', { documentId, settled: settlementOf(cart), scan })
        : StackActions.replace('Proposal', { proposalId: documentId }),
    );
  };
}
