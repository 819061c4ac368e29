import type { CatalogItem } from '@jorakhata/domain/trade/catalog';
import { offersFormSchema } from '@jorakhata/domain/trade/forms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CartControl } from '@/hooks/trade/useCart';
import { useFormat } from '@/hooks/useFormat';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { UnitSuffix } from '../forms/UnitSuffix';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Card';
import { FormField } from '../ui/FormField';
import { Sheet } from '../ui/Sheet';
import { offerText } from './wording';

interface OffersSheetProps extends Pick<CartControl, 'cart' | 'setQuantities'> {
  item: CatalogItem;
  onClose: () => void;
}

/** Types how many to order of a product, in each unit that it is sold in. */
export function OffersSheet({ item, cart, setQuantities, onClose }: OffersSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseUnit } = item;
  const offers = [...item.offers].sort((a, b) => b.factor - a.factor);
  const { control, handleSubmit, formState } = useSchemaForm(offersFormSchema, {
    offers: offers.map(({ itemKey }) => {
      const qty = cart.quantities[itemKey];
      return { qty: qty ? format.quantity(qty) : '' };
    }),
  });
  const close = useCloseGuard(formState.isDirty, onClose);
  const save = handleSubmit((form) => {
    const typed = offers.map(
      ({ itemKey }, index) => [itemKey, form.offers[index]?.qty ?? 0] as const,
    );
    setQuantities(Object.fromEntries(typed));
    onClose();
  });

  return (
    <Sheet
      title={item.name}
      onClose={close}
      footer={<Button label={t('kit.done')} onPress={save} />}
    >
      <Panel>
        {offers.map((offer, index) => (
          <FormField
            key={offer.itemKey}
            control={control}
            name={`offers.${index}.qty`}
            kind="quantity"
            selectTextOnFocus
            placeholder={format.quantity(0)}
            label={offerText(t, format, { ...offer, baseUnit })}
            trailing={<UnitSuffix unit={offer.unit} />}
          />
        ))}
      </Panel>
    </Sheet>
  );
}
