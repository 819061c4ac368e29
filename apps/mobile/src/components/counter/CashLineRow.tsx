import { isBill, isPartyDocument } from '@jorakhata/domain/documents/document';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useFormat } from '@/hooks/useFormat';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { dotted } from '@/language/dotted';
import type { CashLine } from '@/services/counter/cashbox';
import { toneOfBalance } from '@/theme/colours';
import { Row } from '../ui/Row';
import { cashPurpose } from './shop-wording';

export function CashLineRow({ line }: { line: CashLine }): ReactNode {
  const { document, amountPaisa, mode } = line;
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenDocument();
  const name = useContactName(isPartyDocument(document) ? document.contactId : undefined);
  return (
    <Row
      title={dotted(cashPurpose(t, document), name)}
      subtitle={dotted(
        t(`ledger.mode.${mode}`),
        isBill(document) && document.receiptNo,
        document.note,
      )}
      value={format.signedMoney(amountPaisa)}
      valueInk={mode === 'cash' ? toneOfBalance(amountPaisa) : 'quiet'}
      onPress={() => open(document)}
    />
  );
}
