import type { Cart } from '@jorakhata/domain/counter/cart';
import { billTotal } from '@jorakhata/domain/documents/bill';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import type { Till } from '@/services/counter/till';
import { Pill } from '../ui/Pill';
import { Tappable } from '../ui/Tappable';

/** The bills that wait while other customers are served. */
export function HeldCarts({
  till,
  onResume,
}: {
  till: Till;
  onResume: (key: string) => void;
}): ReactNode {
  const held = useStore(till.held);
  if (held.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {held.map(({ key, cart }) => (
        <HeldCart key={key} cart={cart} onPress={() => onResume(key)} />
      ))}
    </ScrollView>
  );
}

function HeldCart({ cart, onPress }: { cart: Cart; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const name = useContactName(cart.contactId) ?? cart.items[0]?.name;
  return (
    <Tappable role="button" onPress={onPress} className="min-h-11 justify-center active:opacity-60">
      <Pill
        tone="waiting"
        icon="pause"
        label={t('counter.held', { name, amount: format.money(billTotal(cart)) })}
      />
    </Tappable>
  );
}
