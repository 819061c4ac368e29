import { termsTotal } from '@jorakhata/domain/trade/terms';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useStored } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { dotted } from '@/language/dotted';
import type { ReviewItem } from '@/services/sync/review';
import { kindText, partnerName, stepText } from '@/services/trade/wording';
import { Row } from '../ui/Row';

const NAMED_ACTIONS = ['share', 'revoke', 'uploadPhoto', 'startingBalance'] as const;

/** A refused call that wrote no record. An answer to a proposal opens it, to show what happened. */
export function RequestRow({ item }: { item: ReviewItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const proposal = useStored('proposal', item.refusedCall?.request.subjectId);
  const name = useBooks((state) => partnerName(state, proposal ?? {}));
  const title = titleOf(t, item);
  if (!proposal) return <Row title={title} subtitle={format.moment(item.at, today)} />;

  const { id, terms } = proposal;
  return (
    <Row
      title={title}
      subtitle={dotted(name, kindText(t, terms), format.money(termsTotal(terms)))}
      value={t('sync.open')}
      valueInk="primary"
      onPress={() => navigation.navigate('Proposal', { proposalId: id })}
    />
  );
}

function titleOf(t: TFunction, { refusedCall }: ReviewItem): string {
  const request = refusedCall?.request;
  const named = NAMED_ACTIONS.find((action) => action === request?.action);
  if (!named && request?.path.startsWith('/links')) return stepText(t, request.action);
  return t(`sync.request.${named ?? 'other'}`);
}
