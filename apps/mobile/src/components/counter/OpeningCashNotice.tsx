import { OPENING_CASH_ID } from '@jorakhata/domain/counter/cashbox';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpeningCash } from '@/hooks/counter/useOpeningCash';
import { Notice } from '../ui/Notice';

/** Without an opening balance, a new shop's first purchase takes its cash below zero. */
export function OpeningCashNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useOpeningCash() !== null) return null;
  return (
    <Notice
      tone="primary"
      icon="wallet-outline"
      text={t('counter.shop.askOpening')}
      action={{
        label: t('counter.shop.setOpening'),
        onPress: () => navigation.navigate('CashAdjustment', { documentId: OPENING_CASH_ID }),
      }}
    />
  );
}
