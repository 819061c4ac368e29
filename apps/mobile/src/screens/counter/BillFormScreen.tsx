import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BillForm } from '@/components/counter/BillForm';
import { Missing } from '@/components/layout/Missing';
import { useTill } from '@/hooks/counter/useTill';
import type { TillOpening } from '@/services/counter/open-till';

/** `scan` opens the form with the camera on. */
export function BillFormScreen({
  route: { params },
}: StaticScreenProps<TillOpening & { scan?: boolean }>): ReactNode {
  const { t } = useTranslation();
  const till = useTill(params);
  if (till) return <BillForm till={till} scan={params.scan} />;
  const title = t(`counter.${params.kind}.${params.documentId ? 'edit' : 'new'}`);
  return <Missing title={title} isLoading={till === undefined} />;
}
