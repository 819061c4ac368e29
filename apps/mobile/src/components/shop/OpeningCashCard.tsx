import type { Day } from '@jorakhata/domain/calendar/day';
import { OPENING_CASH_ID } from '@jorakhata/domain/shop/cashbox';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useStored } from '@/hooks/useHistory';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

export function OpeningCashCard({ today }: { today: Day }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const stored = useStored('document', OPENING_CASH_ID);
  if (stored === undefined) return null;
  const opening = stored?.kind === 'cashAdjustment' && !stored.deleted ? stored : undefined;
  return (
    <Card>
      <Row
        title={t('shop.opening')}
        subtitle={opening ? format.day(opening.date, today) : t('shop.openingHint')}
        value={opening ? format.money(opening.amountPaisa) : t('shop.setOpening')}
        valueInk={opening ? 'ink' : 'primary'}
        onPress={() => navigation.navigate('CashAdjustment', { documentId: OPENING_CASH_ID })}
      />
    </Card>
  );
}
