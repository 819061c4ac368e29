import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHistory } from '@/hooks/useHistory';
import { useConfirm, useShop } from '@/providers/contexts';
import {
  billIdOf,
  canRestore,
  copyInBooks,
  dropItem,
  keptEntryOf,
  restoreItem,
  type ReviewItem,
} from '@/services/sync/review';
import { RefusedGroupRow } from '../groups/RefusedGroupRow';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { CopyRow } from './CopyRow';
import { RequestRow } from './RequestRow';

export function ReviewCard({ item }: { item: ReviewItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shop = useShop();
  const confirm = useConfirm();
  const inBooks = useHistory(useCallback((books) => copyInBooks(books, item), [item]));
  const { cause } = item;
  const billId = canRestore(item) ? undefined : billIdOf(item);

  async function drop(): Promise<void> {
    const question = {
      title: t('sync.dropTitle'),
      body: t('sync.dropBody'),
      yes: t('sync.drop'),
      isDestructive: true,
    };
    if (await confirm(question)) await dropItem(shop, item);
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
          label={t('sync.drop')}
          onPress={drop}
        />
        {keptEntryOf(item) && (
          <Button
            look="outline"
            shape="compact"
            className="grow"
            label={t('sync.fix')}
            onPress={() => navigation.navigate('FixEntry', { itemKey: item.key })}
          />
        )}
        {billId !== undefined && (
          <Button
            look="tinted"
            shape="compact"
            className="grow"
            label={t('sync.openBill')}
            onPress={() => navigation.navigate('Receipt', { documentId: billId })}
          />
        )}
        {canRestore(item) && (
          <Button
            look="tinted"
            shape="compact"
            className="grow"
            label={t(cause === 'conflict' ? 'sync.use' : 'kit.retry')}
            onPress={() => restoreItem(shop, item)}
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
  return lostRace ? t(`sync.${cause}`) : t(`problems.refusal.${cause}`);
}

function KeptRow({ item }: { item: ReviewItem }): ReactNode {
  const { change, refusedCall } = item;
  if (change) return <CopyRow change={change} />;
  if (refusedCall?.request.action === 'group') return <RefusedGroupRow call={refusedCall} />;
  return <RequestRow item={item} />;
}
