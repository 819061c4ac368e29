import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';

const NAMES_SHOWN = 3;

/** The products of a reorder list that the supplier does not offer. */
export function MissingNotice({ names }: { names: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const [isWhole, setWhole] = useState(false);
  if (names.length === 0) return null;

  const shown = isWhole ? names : names.slice(0, NAMES_SHOWN);
  const count = names.length - shown.length;
  const more = { label: t('trade.cart.moreMissing', { count }), onPress: () => setWhole(true) };
  return (
    <Notice
      text={[t('trade.cart.missing'), ...shown].join('\n• ')}
      action={count > 0 ? more : undefined}
    />
  );
}
