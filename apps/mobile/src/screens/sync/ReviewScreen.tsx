import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { termsTotal } from '@jorakhata/domain/trade/terms';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { CopyRow } from '@/components/sync/CopyRow';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Placeholder, Spinner } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import { useReviewItems } from '@/hooks/sync/useReviewItems';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useHistory, useStored } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { useConfirm, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import {
  billIdOf,
  canRestore,
  copyInBooks,
  dropReviewItem,
  keptEntryOf,
  lockOn,
  partyOf,
  restoreReviewItem,
  type ReviewItem,
} from '@/services/sync/review';
import { kindText, partnerName, queuedActionText } from '@/services/trade/wording';

/** Longer than the gap in a double tap. */
const SHIFT_MS = 600;

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const items = useReviewItems();
  const hasShifted = useHasJustChanged(items.length);
  const sections = useMemo(() => items.map((item) => ({ items: [item] })), [items]);
  return (
    <Screen title={t('sync.title')}>
      <CardList
        sections={sections}
        keyOf={({ key }) => key}
        renderItem={(item) => <ReviewCard key={item.key} item={item} disabled={hasShifted} />}
        empty={
          <Placeholder
            icon="checkmark-done-outline"
            title={t('sync.emptyTitle')}
            body={t('sync.emptyBody')}
          />
        }
      />
    </Screen>
  );
}

/** When a card goes, the next takes its place under the finger, and must not take the same tap. */
function useHasJustChanged(count: number): boolean {
  const [settledCount, setSettledCount] = useState(count);
  useEffect(() => {
    const timer = setTimeout(() => setSettledCount(count), SHIFT_MS);
    return () => clearTimeout(timer);
  }, [count]);
  return settledCount !== count;
}

function ReviewCard({ item, disabled }: { item: ReviewItem; disabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shop = useShop();
  const confirm = useConfirm();
  const inBooks = useHistory(useCallback((books) => copyInBooks(books, item), [item]));
  if (inBooks === undefined) return <Spinner />;

  const lock = lockOn(inBooks);
  const mayRestore = canRestore(item) && !lock;
  const billId = mayRestore ? undefined : billIdOf(item);

  async function drop(): Promise<void> {
    const question = {
      title: t('sync.dropTitle'),
      body: t('sync.dropBody'),
      yes: t('sync.drop'),
      isDestructive: true,
    };
    if (await confirm(question)) await dropReviewItem(shop, item);
  }

  return (
    <View className="py-3">
      <View className="gap-2 px-3">
        <Notice text={causeText(t, item)} />
        {lock === 'linkedRecord' && canRestore(item) && (
          <Notice
            tone="primary"
            icon="lock-closed-outline"
            text={t('problems.refusal.linkedRecord')}
          />
        )}
      </View>
      {inBooks && (
        <View className="border-b border-line">
          <CopyRow isInBooks change={inBooks} />
        </View>
      )}
      <KeptRow item={item} />
      <View className="flex-row flex-wrap gap-2 px-3">
        <Button
          look="danger"
          shape="compact"
          className="grow"
          label={t('sync.drop')}
          disabled={disabled}
          onPress={drop}
        />
        {mayRestore && keptEntryOf(item) && (
          <Button
            look="outline"
            shape="compact"
            className="grow"
            label={t('sync.fix')}
            disabled={disabled}
            onPress={() => navigation.navigate('FixEntry', { itemKey: item.key })}
          />
        )}
        {billId !== undefined && (
          <Button
            look="tinted"
            shape="compact"
            className="grow"
            label={t('sync.openBill')}
            disabled={disabled}
            onPress={() => navigation.navigate('Receipt', { documentId: billId })}
          />
        )}
        {mayRestore && (
          <Button
            look="tinted"
            shape="compact"
            className="grow"
            label={restoreLabel(t, item)}
            disabled={disabled}
            onPress={() => restoreReviewItem(shop, item)}
          />
        )}
      </View>
    </View>
  );
}

function restoreLabel(t: TFunction, { cause, isOvertaken }: ReviewItem): string {
  if (cause === 'alreadyDelivered') return t('trade.orders.meanwhile.yes');
  return t(cause === 'conflict' || isOvertaken ? 'sync.use' : 'kit.retry');
}

function causeText(t: TFunction, { cause, refusedCall, isOvertaken }: ReviewItem): string {
  if (isOvertaken) return t('sync.overtaken');
  if (cause === 'notFound' && refusedCall?.request.action === 'group') return t('groups.refused');
  if (cause === 'notFound' && refusedCall?.request.photoKey) return t('sync.unreadablePhoto');
  // These changes were valid when saved here, so another phone's change must have arrived first.
  const lostRace = cause === 'conflict' || cause === 'overReturned' || cause === 'alreadyCorrected';
  return lostRace ? t(`sync.${cause}`) : t(`problems.refusal.${cause}`);
}

function KeptRow({ item }: { item: ReviewItem }): ReactNode {
  const { change, refusedCall } = item;
  if (change) return <CopyRow change={change} />;
  if (refusedCall?.request.action === 'group') return <RefusedGroupRow call={refusedCall} />;
  return <RequestRow item={item} />;
}

const NAMED_ACTIONS = ['share', 'revoke', 'uploadPhoto', 'startingBalance'] as const;

/** A refused request that carried no record. If it was about a proposal, a tap opens that. */
function RequestRow({ item }: { item: ReviewItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const proposal = useStored('proposal', item.refusedCall?.request.subjectId);
  const party = useHistory(
    useCallback(async (books) => item.refusedCall && partyOf(books, item.refusedCall), [item]),
  );
  const name = useBooks((state) => partnerName(state, party ?? {}));
  const title = titleOf(t, item);
  if (!proposal)
    return <Row title={title} subtitle={joinWithDots(name, format.moment(item.at, today))} />;

  const { id, terms } = proposal;
  return (
    <Row
      title={title}
      subtitle={joinWithDots(name, kindText(t, terms), format.money(termsTotal(terms)))}
      value={t('sync.open')}
      valueInk="primary"
      onPress={() => navigation.navigate('Proposal', { proposalId: id })}
    />
  );
}

function titleOf(t: TFunction, { refusedCall }: ReviewItem): string {
  const request = refusedCall?.request;
  const named = NAMED_ACTIONS.find((action) => action === request?.action);
  if (!named && request?.path.startsWith('/links')) return queuedActionText(t, request.action);
  return t(`sync.request.${named ?? 'other'}`);
}

function RefusedGroupRow({ call }: { call: ReviewItem['refusedCall'] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const group = useBooks((state) => state.group.get(call?.request.subjectId ?? ''));
  const membership = call?.expected.find((change) => change.type === 'groupMembership')?.record;
  const expense = call?.expected.find((change) => change.type === 'groupExpense')?.record;
  return (
    <Row
      title={expense ? t(`groups.${expense.kind}`) : t('groups.change')}
      subtitle={joinWithDots(
        group?.name ?? membership?.groupName,
        expense && format.day(expense.date, today),
        expense?.note,
      )}
      value={expense && format.money(expense.amountPaisa)}
    />
  );
}
