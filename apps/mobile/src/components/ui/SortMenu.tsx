import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChipsProps } from './Chips';
import { IconButton } from './IconButton';
import { Menu } from './Menu';

/** A button that asks which order a list should be in. */
export function SortMenu<Order>({
  options,
  value,
  onChange,
}: Pick<ChipsProps<Order>, 'options' | 'value' | 'onChange'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Menu
      title={t('kit.sort')}
      opener={(open) => <IconButton icon="swap-vertical" label={t('kit.sort')} onPress={open} />}
      choices={options.map((option) => ({
        label: option.label,
        icon: option.value === value ? 'radio-button-on' : 'radio-button-off',
        onPress: () => onChange(option.value),
      }))}
    />
  );
}
