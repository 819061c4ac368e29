import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHistory } from '@/hooks/useHistory';
import { useConfirm, useKhata } from '@/providers/contexts';
import {
  billIdOf,
  canRestore,
  copyInBooks,
  dropItem,
  keptEntryOf,
  restoreItem,
  type ReviewItem,
} from '@/services/review';
import { RefusedGroupRow } from '../groups/RefusedGroupRow';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { CopyRow } from './CopyRow';
import { RequestRow } from './RequestRow';

export function ReviewCard({ item }: { item: ReviewItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const khata = useKhata();
  const confirm = useConfirm();
  const inBooks = useHistory(useCallback((books) => copyInBooks(books, item), [item]));
  const { cause } = item;
  const billId = canRestore(item) ? undefined : billIdOf(item);

  async function drop(): Promise<void> {
    const question = {
      title: t('review.dropTitle'),
      body: t('review.dropBody'),
      yes: t('review.drop'),
      isDestructive: true,
    };
    if (await confirm(question)) await dropItem(khata, item);
  }

  return (
    <View className="py-3">
      <View className="px-3">
        <Notice text={causeText(t, item)} />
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
          label={t('review.drop')}
          onPress={drop}
        />
        {keptEntryOf(item) && (
          <Button
            look="outline"
            shape="compact"
            className="grow"
            label={t('review.fix')}
            onPress={() => navigation.navigate('FixEntry', { itemKey: item.key })}
          />
        )}
        {billId !== undefined && (
          <Button
            look="tinted"
            shape="compact"
            className="grow"
            label={t('review.openBill')}
            onPress={() => navigation.navigate('Receipt', { documentId: billId })}
          />
        )}
        {canRestore(item) && (
          <Button
            look="tinted"
            shape="compact"
            className="grow"
            label={t(cause === 'conflict' ? 'review.use' : 'kit.retry')}
            onPress={() => restoreItem(khata, item)}
          />
        )}
      </View>
    </View>
  );
}

function causeText(t: TFunction, { cause, refusedCall }: ReviewItem): string {
  if (cause === 'notFound' && refusedCall?.request.action === 'group') return t('groups.refused');
  // These changes were valid when written here, so another phone's must have arrived first.
  const lostRace = cause === 'conflict' || cause === 'overReturned' || cause === 'alreadyCorrected';
  return lostRace ? t(`review.${cause}`) : t(`problems.refusal.${cause}`);
}

function KeptRow({ item }: { item: ReviewItem }): ReactNode {
  const { change, refusedCall } = item;
  if (change) return <CopyRow change={change} />;
  if (refusedCall?.request.action === 'group') return <RefusedGroupRow call={refusedCall} />;
  return <RequestRow item={item} />;
}
