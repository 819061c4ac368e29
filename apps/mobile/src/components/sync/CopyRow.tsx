import type { OwnChange } from '@jorakhata/domain/sync/own-records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenRecord } from '@/hooks/sync/useOpenRecord';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { describeChange } from './describe-change';

/** One copy of a record: the one that counts, which opens, or the one that was kept aside. */
export function CopyRow({
  change,
  isInBooks,
}: {
  change: OwnChange;
  isInBooks?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const open = useOpenRecord();
  const reading = {
    t,
    format: useFormat(),
    today: useToday(),
    contact: useBooks((state) => state.contact),
    product: useBooks((state) => state.product),
  };
  return (
    <Row {...describeChange(change, reading)} onPress={isInBooks ? () => open(change) : undefined}>
      <Pill
        tone={isInBooks ? 'toward' : 'waiting'}
        label={t(isInBooks ? 'sync.inBooks' : 'sync.keptAside')}
      />
    </Row>
  );
}
