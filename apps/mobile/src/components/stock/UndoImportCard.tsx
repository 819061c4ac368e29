import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import type { ReactNode } from 'react';
import { toast } from '@/hooks/toast';
import { useFormat } from '@/hooks/useFormat';
import { useHistory } from '@/hooks/useHistory';
import { useConfirm, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { readLastImport } from '@/services/stock/import/last-import';
import { planUndo, undoLastImport } from '@/services/stock/import/undo-import';
import { ActionRow } from '../ui/ActionRow';
import { Card } from '../ui/Card';

const RESULTS = ['removed', 'restored', 'kept'] as const;

/** Offers to undo this phone's last import, if there is one, and first says what that would do. */
export function UndoImportCard({ onUndone }: { onUndone: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const confirm = useConfirm();
  const last = useHistory(readLastImport);
  if (!last || last.isUndone) return null;

  async function undo(): Promise<void> {
    const steps = await planUndo(shop.books);
    const sentences = RESULTS.flatMap((result) => {
      const count = steps.filter((step) => step.result === result).length;
      return count > 0 ? t(`stock.import.undo.${result}`, { count }) : [];
    });
    const isSure = await confirm({
      title: t('stock.import.undo.ask'),
      body: [...sentences, t('stock.import.undo.laterWork')].join('\n'),
      yes: t('stock.import.undo.yes'),
      isDestructive: true,
    });
    if (!isSure) return;
    await undoLastImport(shop);
    toast.done(t('stock.import.undo.done'));
    onUndone();
  }

  return (
    <Card>
      <ActionRow
        icon="arrow-undo-outline"
        tone="waiting"
        label={t('stock.import.undo.title')}
        hint={joinWithDots(last.fileName, format.moment(last.at, shop.clock.today()))}
        onPress={undo}
      />
    </Card>
  );
}
