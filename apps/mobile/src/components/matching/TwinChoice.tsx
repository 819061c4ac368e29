import type { Sighting } from '@jorakhata/domain/matching/twins';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { type Terms, termsTotal } from '@jorakhata/domain/trade/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import type { TwinAnswer } from '@/services/matching/twin-answers';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { type FacingPage, FacingPages } from './FacingPages';
import { titleInLedger } from './wording';

type Written = Sighting & Partial<Pick<Proposal, 'status'>>;

interface TwinChoiceProps {
  own: Written;
  theirs: Proposal;
  onAnswer: (answer: TwinAnswer) => unknown;
}

/** What each side recorded, and the two answers. */
export function TwinChoice({ own, theirs, onAnswer }: TwinChoiceProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const name = useContactName(theirs.contactId);

  const survivor = own.status === 'accepted' ? own : theirs;
  const pageOf = (heading: string, { terms, role, status }: Written): FacingPage => ({
    heading,
    amountPaisa: termsTotal(terms),
    details: [
      titleInLedger(t, { terms, role }),
      paidOn(terms) > 0 && t('counter.paidOf', { amount: format.money(paidOn(terms)) }),
      format.day(terms.date, today),
      terms.reference,
      status === 'accepted' && t('matching.twin.accepted'),
      role === survivor.role && t('matching.twin.kept'),
    ],
  });
  const amount = format.money(termsTotal(survivor.terms));
  const differs = [termsTotal, paidOn].some((figure) => figure(own.terms) !== figure(theirs.terms));

  return (
    <View className="gap-2.5">
      <Notice
        icon="copy-outline"
        text={
          differs ? t('matching.twin.bodyDiffers', { amount }) : t('matching.twin.body', { name })
        }
      />
      <FacingPages
        pages={[pageOf(t('matching.twin.yours'), own), pageOf(t('matching.twin.theirs'), theirs)]}
      />
      <Button icon="checkmark" label={t('matching.twin.same')} onPress={() => onAnswer('same')} />
      <Button
        look="outline"
        label={t('matching.twin.separate')}
        onPress={() => onAnswer('separate')}
      />
    </View>
  );
}

function paidOn(terms: Terms): number {
  return 'paidPaisa' in terms ? terms.paidPaisa : 0;
}
