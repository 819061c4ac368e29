import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Asked } from '@/hooks/counter/asked';
import { useCheckOut } from '@/hooks/counter/useCheckOut';
import { usePicking } from '@/hooks/counter/usePicking';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useBooks } from '@/hooks/useBooks';
import type { Till } from '@/services/counter/till';
import { linkForSave } from '@/services/trade/offer-call';
import { Screen } from '../layout/Screen';
import { ProductScanner } from '../stock/barcode/ProductScanner';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { CartList } from './CartList';
import { CartSheets } from './CartSheets';
import { CounterSearch } from './CounterSearch';
import { PaymentBar } from './PaymentBar';
import { SearchResults } from './SearchResults';

/** The one form for a sale or a purchase. */
export function BillForm({ till, scan = false }: { till: Till; scan?: boolean }): ReactNode {
  const { t } = useTranslation();
  const cart = useStore(till.cart);
  const [asked, ask] = useState<Asked>();
  const [isScanning, setScanning] = useState(scan);
  const [isTyping, setTyping] = useState(false);
  const picking = usePicking(till, ask);
  const checkOut = useCheckOut(till, ask, isScanning);

  const { kind, contactId } = cart;
  const { edited } = till.source;
  const name = useContactName(contactId);
  const isSent = edited?.linkState !== undefined;
  const goesToPartner = useBooks((state) => linkForSave(state, contactId, edited) !== undefined);
  const save = (
    <Button
      label={t(goesToPartner ? 'ledger.entry.send' : `counter.${kind}.save`)}
      onPress={checkOut}
    />
  );

  return (
    <Screen
      title={t(`counter.${kind}.${edited ? 'edit' : 'new'}`)}
      subtitle={name ?? t(`counter.${kind}.noParty`)}
      actions={
        !isSent && (
          <IconButton
            look="header"
            icon={contactId ? 'person' : 'person-add-outline'}
            label={t(`counter.${kind}.party`)}
            onPress={() => ask({ about: 'party' })}
          />
        )
      }
      footer={
        cart.items.length > 0 &&
        (isTyping ? (
          save
        ) : (
          <PaymentBar till={till} cart={cart} ask={ask}>
            {save}
          </PaymentBar>
        ))
      }
    >
      <View className="gap-3 px-4 pb-1 pt-3">
        {isScanning && !isTyping && (
          <ProductScanner
            onPick={picking.pick}
            status={picking.status}
            isPaused={asked !== undefined}
          />
        )}
        <CounterSearch
          picking={picking}
          focusCue={asked || isScanning ? undefined : cart}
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
      {picking.query === '' ? (
        <CartList
          till={till}
          cart={cart}
          notice={
            goesToPartner && (
              <Notice tone="primary" icon="link-outline" text={t('counter.linked', { name })} />
            )
          }
          picking={picking}
          ask={ask}
        />
      ) : (
        <SearchResults kind={kind} picking={picking} ask={ask} />
      )}
      {asked && (
        <CartSheets
          asked={asked}
          cart={cart}
          onChange={(change) => till.set(change)}
          onPick={picking.pick}
          // A sheet may close after it has led to the next one, which must stay.
          onClose={() => ask((open) => (open === asked ? undefined : open))}
        />
      )}
    </Screen>
  );
}
