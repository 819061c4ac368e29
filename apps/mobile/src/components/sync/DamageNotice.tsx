import type { ReactNode } from 'react';
import { toast } from '@/hooks/toast';
import { useBooks } from '@/hooks/useBooks';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { explainError } from '@/services/errors';
import { dismissDamageNotice } from '@/services/sync/damaged-books';
import { Notice } from '../ui/Notice';

/** Says what damage to the phone's storage has cost. It can be dismissed once the books are whole. */
export function DamageNotice(): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const notice = useBooks(({ position }) => position.damageNotice);
  const isWhole = useBooks(({ position }) => position.isRestored && !position.lost);
  if (!notice) return null;
  if (!isWhole)
    return <Notice text={t(`sync.damage.${notice === 'repaired' ? 'fetching' : notice}`)} />;

  const dismiss = (): void =>
    void dismissDamageNotice(shop).catch((error: unknown) => toast.problem(explainError(t, error)));
  return (
    <Notice
      text={t(`sync.damage.${notice}`)}
      action={{ label: t('sync.damage.dismiss'), onPress: dismiss }}
    />
  );
}
