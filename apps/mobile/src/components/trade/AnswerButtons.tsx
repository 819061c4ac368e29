import type { Match } from '@jorakhata/domain/trade/answers';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShop } from '@/providers/contexts';
import { acceptProposal } from '@/services/trade/answers';
import { Button } from '../ui/Button';
import { RejectSheet } from './RejectSheet';

interface AnswerButtonsProps {
  proposal: Proposal;
  name: string;
  matches: readonly Match[];
  /** False until "same or separate?" is answered. */
  mayAccept: boolean;
}

export function AnswerButtons({
  proposal,
  name,
  matches,
  mayAccept,
}: AnswerButtonsProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const navigation = useNavigation();
  const [isRejecting, setRejecting] = useState(false);
  const { id: proposalId, contactId, terms } = proposal;
  const counter =
    terms.kind === 'startingBalance'
      ? {
          label: t('trade.otherFigure'),
          onPress: () => navigation.navigate('StartingBalance', { contactId }),
        }
      : {
          label: t('trade.requestEdit'),
          onPress: () => navigation.navigate('RequestEdit', { proposalId }),
        };

  return (
    <>
      {mayAccept && (
        <Button
          icon="checkmark"
          label={t('trade.accept')}
          onPress={() => acceptProposal(shop, proposal, matches)}
        />
      )}
      <View className="flex-row gap-3">
        <Button
          look="danger"
          className="flex-1"
          label={t('trade.reject')}
          onPress={() => setRejecting(true)}
        />
        {terms.kind !== 'reversal' && <Button look="outline" className="flex-1" {...counter} />}
      </View>
      {isRejecting && (
        <RejectSheet proposal={proposal} name={name} onClose={() => setRejecting(false)} />
      )}
    </>
  );
}
