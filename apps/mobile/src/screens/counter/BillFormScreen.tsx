import { isAgreed } from '@jorakhata/domain/documents/document';
import type { KeyedEntry } from '@jorakhata/domain/stock/barcode/keyed-scans';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';
import { CartList } from '@/components/counter/CartList';
import { CartSheets } from '@/components/counter/CartSheets';
import { CounterSearch } from '@/components/counter/CounterSearch';
import { GoodsBrowser, type GoodsFilter } from '@/components/counter/GoodsBrowser';
import { HeldCarts } from '@/components/counter/HeldCarts';
import { PayButtons } from '@/components/counter/PayButtons';
import { PaymentBar } from '@/components/counter/PaymentBar';
import { SearchResults } from '@/components/counter/SearchResults';
import { TillDisplay } from '@/components/counter/TillDisplay';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Screen } from '@/components/layout/Screen';
import { Scanner } from '@/components/stock/barcode/Scanner';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { BillSheet } from '@/hooks/counter/bill-sheet';
import { useBillParty } from '@/hooks/counter/useBillParty';
import { useCheckOut } from '@/hooks/counter/useCheckOut';
import { useProductPicker } from '@/hooks/counter/useProductPicker';
import { useSearchText } from '@/hooks/counter/useSearchText';
import { toast } from '@/hooks/toast';
import { useAttempt } from '@/hooks/useAttempt';
import { useFormat } from '@/hooks/useFormat';
import { i18n } from '@/language/i18n';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { openTill, type TillParams } from '@/services/counter/open-till';
import type { Till } from '@/services/counter/till';
import { explainError } from '@/services/errors';

type Params = TillParams & {
  /** Opens the form with the camera on. */
  scan?: boolean;
  /** What a hardware scanner read while the last receipt was open. */
  scanned?: KeyedEntry;
};

export function BillFormScreen({ route: { params } }: StaticScreenProps<Params>): ReactNode {
  const { t } = useTranslation();
  const till = useTill(params);
  if (till) return <BillForm till={till} params={params} />;
  const title = t(`counter.${params.kind}.${params.documentId ? 'edit' : 'new'}`);
  return <MissingRecord title={title} isLoading={till === undefined} />;
}

/** Undefined while it opens, and null when the bill to start from is not in the books. */
function useTill({
  kind,
  contactId,
  documentId,
  copyOfId,
  wanted,
}: TillParams): Till | null | undefined {
  const shop = useShop();
  const [outcome, setOutcome] = useState<{ till?: Till | null; error?: Error }>({});

  useEffect(() => {
    const opening = { kind, contactId, documentId, copyOfId, wanted };
    openTill(shop, opening, (error) => toast.problem(explainError(i18n.t, error))).then(
      (till) => setOutcome({ till }),
      (error: Error) => setOutcome({ error }),
    );
  }, [shop, kind, contactId, documentId, copyOfId, wanted]);

  if (outcome.error) throw outcome.error;
  return outcome.till;
}

/**
 * The one form for a sale or a purchase. It does not read the cart: each of its parts watches only
 * what it shows, so a tap redraws one tile, the last line and the total.
 */
function BillForm({ till, params }: { till: Till; params: Params }): ReactNode {
  const { t } = useTranslation();
  const { kind, hasEarlierPayment } = till;
  const { edited, isCounter } = till.source;
  const [sheet, setSheet] = useState<BillSheet>();
  const [filter, setFilter] = useState<GoodsFilter>('all');
  const [isScanning, setScanning] = useState(params.scan ?? false);
  const [isListing, setListing] = useState(hasEarlierPayment || params.wanted !== undefined);
  const [isTypingQty, setTypingQty] = useState(false);
  const { text, query } = useSearchText();

  const openSheet = useCallback((opened: BillSheet) => {
    setTypingQty(false);
    setSheet(opened);
  }, []);
  const endTyping = useCallback(() => {
    text.setState('');
    setTypingQty(false);
  }, [text]);
  function showLines(isWanted: boolean): void {
    endTyping();
    setListing(isWanted);
  }
  const showGrid = (): void => showLines(false);

  const picker = useProductPicker(till, openSheet, endTyping);
  const checkOut = useCheckOut(till, openSheet, () => setListing(false));
  const [attempt] = useAttempt();
  function save(): void {
    endTyping();
    attempt(checkOut);
  }
  function hold(resumedKey?: string): void {
    showGrid();
    attempt(() => till.hold(resumedKey));
  }

  useEffect(() => till.watchProducts(), [till]);
  useEffect(() => till.watchBuyer(), [till]);
  const enter = useEffectEvent(picker.enter);
  useEffect(() => {
    if (params.scanned) enter(params.scanned);
  }, [params.scanned]);

  const search = (
    <CounterSearch
      till={till}
      text={text}
      onEnter={picker.enter}
      focusCue={isScanning || isTypingQty ? undefined : `${filter} ${isListing}`}
      trailing={
        <IconButton
          icon={isScanning ? 'videocam-off-outline' : 'barcode-outline'}
          label={t(isScanning ? 'counter.stopScan' : 'counter.scan')}
          onPress={() => {
            Keyboard.dismiss();
            setScanning(!isScanning);
          }}
        />
      }
    />
  );
  const Payment = hasEarlierPayment ? PaymentBar : PayButtons;

  return (
    <Screen
      staysStill
      title={t(
        edited && isAgreed(edited)
          ? 'trade.matching.correct.formTitle'
          : `counter.${kind}.${edited ? 'edit' : 'new'}`,
      )}
      titleField={isCounter && search}
      header={!isCounter && search}
      actions={isCounter && <HoldButton till={till} onPress={() => hold()} />}
      footer={
        <View className="-mt-2.5">
          <HeldCarts till={till} onResume={hold} />
          <TillDisplay
            till={till}
            openSheet={openSheet}
            isListing={isListing}
            onListing={showLines}
            isTypingQty={isTypingQty}
            onTypingQty={setTypingQty}
            onScan={picker.scan}
          />
          <Payment till={till} openSheet={openSheet} onSave={save} />
        </View>
      }
    >
      {isScanning && query === '' && (
        <BillScanner till={till} onCode={picker.scan} isPaused={sheet !== undefined} />
      )}
      <GoodsBrowser
        till={till}
        filter={filter}
        onFilter={(chosen) => {
          setFilter(chosen);
          showGrid();
        }}
        onPick={picker.pickAsUsual}
        leading={<PartyButton till={till} onPress={() => openSheet({ about: 'party' })} />}
        cover={
          query === '' ? (
            isListing && <CartList till={till} openSheet={openSheet} onCleared={showGrid} />
          ) : (
            <SearchResults till={till} query={query} picker={picker} openSheet={openSheet} />
          )
        }
      />
      {sheet && (
        <CartSheets
          sheet={sheet}
          till={till}
          picker={picker}
          onSave={save}
          // A sheet can open the next one before it closes itself, so close only this one.
          onClose={() => setSheet((open) => (open === sheet ? undefined : open))}
        />
      )}
    </Screen>
  );
}

function HoldButton({ till, onPress }: { till: Till; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const isEmpty = useStore(till.cart, ({ items }) => items.length === 0);
  return (
    <IconButton
      look="header"
      icon="pause"
      label={t('counter.hold')}
      disabled={isEmpty}
      onPress={onPress}
    />
  );
}

interface BillScannerProps {
  till: Till;
  onCode: (code: string, raw: string) => void;
  isPaused: boolean;
}

function BillScanner({ till, onCode, isPaused }: BillScannerProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const status = useStore(till.latest, ({ line, added }) => {
    if (!line || !added || line.qty === 0) return undefined;
    const wording = { name: line.name, qty: format.quantity(line.qty, line.unit) };
    return t(line.qty === added.qty ? 'counter.added' : 'counter.addedAgain', wording);
  });
  return (
    <View className="px-4 pt-3">
      <Scanner onCode={onCode} status={status} isPaused={isPaused} />
    </View>
  );
}

/** Whose bill it is. The party of a bill that was sent to a partner cannot change. */
function PartyButton({ till, onPress }: { till: Till; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { name, goesToPartner } = useBillParty(till);
  const chosenIcon = goesToPartner ? 'link-outline' : 'person';
  return (
    <Tappable
      role="button"
      aria-label={joinWithDots(t(`counter.${till.kind}.party`), name)}
      disabled={till.source.edited?.linkState !== undefined}
      onPress={onPress}
      className="z-10 min-h-11 min-w-11 max-w-[50%] justify-center bg-page active:opacity-60"
    >
      <View
        className={`min-h-8 flex-row items-center gap-1 rounded-full px-3.5 ${name ? 'bg-sky' : 'border border-line bg-card'}`}
      >
        <Icon
          name={name ? chosenIcon : 'person-add-outline'}
          ink={name ? 'bright' : 'primary'}
          size={16}
        />
        {name !== undefined && (
          <Text size="small" bold ink="bright" numberOfLines={1} className="shrink">
            {name}
          </Text>
        )}
      </View>
    </Tappable>
  );
}
