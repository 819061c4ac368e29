import { termsTotal } from '@jorakhata/domain/trade/terms';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Candidate } from '@/hooks/trade/useBatch';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/language/dotted';
import { partnerName, proposalText } from '@/services/trade/wording';
import { IconButton } from '../ui/IconButton';
import { Pill } from '../ui/Pill';
import { Toggle } from '../ui/Toggle';

export function CandidateRow({
  proposal,
  concern,
  isChosen,
  onChange,
}: Candidate & { onChange: (isChosen: boolean) => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const name = useBooks((state) => partnerName(state, proposal));
  return (
    <View className="flex-row items-center pr-1">
      <View className="flex-1">
        <Toggle
          role="checkbox"
          label={name}
          hint={dotted(format.money(termsTotal(proposal.terms)), proposalText(t, proposal))}
          value={isChosen}
          onChange={onChange}
        >
          {concern && (
            <Pill
              tone="waiting"
              label={t(concern === 'short' ? 'trade.several.short' : `trade.concern.${concern}`)}
            />
          )}
        </Toggle>
      </View>
      <IconButton
        icon="chevron-forward"
        label={t('trade.several.open', { name })}
        onPress={() => navigation.navigate('Proposal', { proposalId: proposal.id })}
      />
    </View>
  );
}
