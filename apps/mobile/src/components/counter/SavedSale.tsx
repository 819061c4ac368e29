import { likelyTenders, type Settlement } from '@jorakhata/domain/counter/settlement';
import type { Bill } from '@jorakhata/domain/documents/bill';
import { isAgreed, isBill } from '@jorakhata/domain/documents/document';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { OpenBillSheet } from '@/hooks/counter/bill-sheet';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useAttempt } from '@/hooks/useAttempt';
import { useFormat } from '@/hooks/useFormat';
import { useStored } from '@/hooks/useHistory';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import type { SavedBill } from '@/services/counter/till';
import { statementLinkFor } from '@/services/ledger/statement-links';
import type { Ink } from '@/theme/colours';
import { TAKA, Text } from '../ui/Text';
import { TextButton } from './TextButton';
import { paymentRemainderOf } from './wording';

interface SavedSaleProps {
  saved: SavedBill;
  openSheet: OpenBillSheet;
}

/** The sale just made, which stays in view until the next customer's first line. */
export function SavedSale({ saved, openSheet }: SavedSaleProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shop = useShop();
  const [attempt] = useAttempt();
  const sale = useStored('document', saved.documentId);
  if (!sale || !isBill(sale) || sale.deleted) return null;

  const subject = { documentId: sale.id, contactId: sale.contactId };
  const share = async (): Promise<void> =>
    openSheet({ about: 'receiptLink', link: await statementLinkFor(shop, subject) });

  return (
    <>
      <View className="flex-row justify-between gap-2">
        <TextButton
          icon="checkmark-circle"
          label={`${t('counter.receipt')} ${sale.receiptNo}`}
          onPress={() => navigation.navigate('Receipt', saved)}
        />
        <TextButton
          icon="share-social-outline"
          label={t('ledger.sharing.sendReceipt')}
          onPress={() => attempt(share)}
        />
      </View>
      <SaleFigures sale={sale} settled={saved.settled} />
    </>
  );
}

function SaleFigures({ sale, settled }: { sale: Bill; settled: Settlement }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const name = useContactName(sale.contactId);
  const { totalPaisa, paidPaisa } = sale;
  const isAsSettled = settled.totalPaisa === totalPaisa && settled.paidPaisa === paidPaisa;
  const remainder = paymentRemainderOf(t, 'sale', isAsSettled ? settled : sale);
  const isWaiting = sale.linkState !== undefined && !isAgreed(sale);

  const figures: { label: string; paisa: Paisa; tone?: Ink }[] = [
    { label: joinWithDots(t('counter.total'), isWaiting && t('kit.waiting')), paisa: totalPaisa },
  ];
  if (remainder) {
    const isInLedger = paidPaisa !== totalPaisa;
    figures.push({ ...remainder, label: joinWithDots(remainder.label, isInLedger && name) });
  } else if (sale.mode === 'cash') {
    // Nobody was asked which note they gave, so the change for each likely one is shown.
    for (const note of likelyTenders(totalPaisa).slice(1).filter(isRoundSum)) {
      const label = t('counter.changeFrom', { amount: TAKA + format.moneyAsTyped(note) });
      figures.push({ label, paisa: note - totalPaisa, tone: 'primary' });
    }
  }

  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      className="-mx-4"
      contentContainerClassName="gap-5 px-4"
    >
      {figures.map(({ label, paisa, tone }) => (
        <View key={label} accessible role="group" aria-label={`${label} ${format.money(paisa)}`}>
          <Text size="caption" ink="quiet">
            {label}
          </Text>
          <Text size="lead" bold ink={tone} className="-mt-0.5">
            {format.money(paisa)}
          </Text>
        </View>
      ))}
    </ScrollView>
  );
}

const HUNDRED_TAKA: Paisa = 10_000;

/** Leaves out sums such as ৳150, which would push the ৳500 note out of view. */
function isRoundSum(paisa: Paisa): boolean {
  return paisa < HUNDRED_TAKA || paisa % HUNDRED_TAKA === 0;
}
