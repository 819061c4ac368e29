import { lastInstantOf } from '@jorakhata/domain/calendar';
import { type Cart, emptyCart } from '@jorakhata/domain/counter/cart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Ask } from '@/hooks/counter/asked';
import { useCountedSince } from '@/hooks/counter/useCountedSince';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { dotted } from '@/language/dotted';
import { useConfirm } from '@/providers/contexts';
import type { Till } from '@/services/counter/till';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TextButton } from './TextButton';

/** The bill's discount, date and note, and what a past date means for its stock. */
export function CartTools({ till, cart, ask }: { till: Till; cart: Cart; ask: Ask }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const today = useToday();
  const { edited } = till.source;
  const { date = today, discountPaisa } = cart;
  const backDatedTo = date < today ? lastInstantOf(date) : undefined;
  const counted = useCountedSince(
    cart.items,
    edited?.date === date ? edited.occurredAt : backDatedTo,
  );
  const remarks = dotted(cart.reference, cart.note);

  async function clear(): Promise<void> {
    const question = {
      title: t('counter.clearTitle'),
      yes: t('counter.clear'),
      isDestructive: true,
    };
    if (await confirm(question)) till.change(({ kind }) => emptyCart(kind));
  }

  return (
    <>
      {date < today && (
        <Notice
          tone="primary"
          icon="calendar-outline"
          text={t('counter.backDated', { day: format.date(date, 'd MMM y') })}
        />
      )}
      {counted.length > 0 && (
        <Notice text={t('counter.counted', { count: counted.length, name: counted[0] })} />
      )}
      {remarks !== '' && (
        <Text size="small" ink="quiet" numberOfLines={2}>
          {remarks}
        </Text>
      )}
      <View className="-my-2 flex-row items-center gap-x-4">
        <TextButton
          icon="pricetag-outline"
          label={
            discountPaisa > 0
              ? t('counter.discountOf', { amount: format.money(discountPaisa) })
              : t('counter.discount')
          }
          onPress={() => ask({ about: 'discount' })}
        />
        <TextButton
          icon="calendar-outline"
          label={t('counter.details')}
          onPress={() => ask({ about: 'details' })}
        />
        {!edited && (
          <View className="-mr-2 ml-auto">
            <IconButton icon="trash-outline" label={t('counter.clear')} onPress={clear} />
          </View>
        )}
      </View>
    </>
  );
}
