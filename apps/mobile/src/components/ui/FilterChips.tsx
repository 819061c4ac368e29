import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, type ChipsProps } from './Chips';

/** The line of chips above a list, which chooses what it shows. */
export function FilterChips<Value extends string>(
  props: Omit<ChipsProps<Value>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return <Chips scrolls label={t('kit.show')} {...props} />;
}
