import { isBill } from '@jorakhata/domain/documents/document';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/providers/contexts';
import type { BillOrReturn } from '@/services/counter/bill-days';
import { memoOf } from '@/services/ledger/printing';
import { PrintSheet } from '../ledger/PrintSheet';
import { IconButton } from '../ui/IconButton';

export function MemoButton({ document }: { document: BillOrReturn }): ReactNode {
  const { t } = useTranslation();
  const { books } = useShop();
  const [isOpen, setOpen] = useState(false);
  const title = t('ledger.sharing.print.memo');
  return (
    <>
      <IconButton look="header" icon="print-outline" label={title} onPress={() => setOpen(true)} />
      {isOpen && (
        <PrintSheet
          title={title}
          fileName={`memo-${isBill(document) ? document.receiptNo : document.date}`}
          contents={async (wording) => [await memoOf(books, document, wording)]}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
