import type { Day } from '@jorakhata/domain/calendar';
import { OPENING_CASH_ID } from '@jorakhata/domain/counter/cashbox';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpeningCash } from '@/hooks/counter/useOpeningCash';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

export function OpeningCashCard({ today }: { today: Day }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const opening = useOpeningCash();
  if (opening === undefined) return null;
  return (
    <Card>
      <Row
        title={t('counter.shop.opening')}
        subtitle={opening ? format.day(opening.date, today) : t('counter.shop.openingHint')}
        value={opening ? format.money(opening.amountPaisa) : t('counter.shop.setOpening')}
        valueInk={opening ? 'ink' : 'primary'}
        onPress={() => navigation.navigate('CashAdjustment', { documentId: OPENING_CASH_ID })}
      />
    </Card>
  );
}
