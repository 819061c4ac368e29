import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { termsTotal } from '@jorakhata/domain/trade/terms';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '@/components/layout/CardList';
import { Missing } from '@/components/layout/Missing';
import { Screen } from '@/components/layout/Screen';
import { ForecastCard } from '@/components/trade/proposal/ForecastCard';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Placeholder } from '@/components/ui/Placeholder';
import { FigureRow } from '@/components/ui/Row';
import { Toggle } from '@/components/ui/Toggle';
import { useTwins } from '@/hooks/matching/useTwins';
import { useAwaitingMe } from '@/hooks/trade/useAwaitingMe';
import { type Candidate, useBatch } from '@/hooks/trade/useBatch';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/language/dotted';
import { useKhata } from '@/providers/contexts';
import { acceptSeveral } from '@/services/trade/answers';
import { batchable } from '@/services/trade/batch';
import { partnerName, proposalText } from '@/services/trade/wording';
import { toneOfBalance } from '@/theme/colours';

export function AcceptSeveralScreen(): ReactNode {
  const { t } = useTranslation();
  const awaiting = useAwaitingMe();
  const twins = useTwins();
  const isShelfLoaded = useBooks((state) => state.isShelfLoaded);
  const proposals = useMemo(() => twins && batchable(awaiting, twins), [awaiting, twins]);
  if (!proposals || !isShelfLoaded) return <Missing title={t('trade.several.title')} isLoading />;
  return <Batch proposals={proposals} />;
}

function Batch({ proposals }: { proposals: Proposal[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const khata = useKhata();
  const navigation = useNavigation();
  const { candidates, chosen, forecast, duesPaisa, choose } = useBatch(proposals);
  const count = chosen.length;

  async function accept(): Promise<void> {
    await acceptSeveral(khata, chosen);
    navigation.goBack();
  }

  return (
    <Screen
      title={t('trade.several.title')}
      subtitle={t('trade.several.chosen', { count })}
      footer={
        <Button
          icon="checkmark-done"
          label={count > 0 ? t('trade.several.accept', { count }) : t('trade.accept')}
          disabled={count === 0}
          onPress={accept}
        />
      }
    >
      <CardList
        sections={[
          { title: t('trade.several.check'), items: candidates.filter(({ concern }) => concern) },
          { title: t('trade.several.ready'), items: candidates.filter(({ concern }) => !concern) },
        ]}
        keyOf={({ proposal }) => proposal.id}
        header={
          <Section title={t('trade.forecast.mine')}>
            <ForecastCard forecast={forecast} productLimit={3}>
              <FigureRow
                label={t('trade.several.dues')}
                value={format.signedMoney(duesPaisa)}
                ink={toneOfBalance(duesPaisa)}
              />
            </ForecastCard>
            <Card>
              <Toggle
                role="checkbox"
                label={t('trade.several.all')}
                value={count === proposals.length}
                onChange={(isChosen) => choose(proposals, isChosen)}
              />
            </Card>
          </Section>
        }
        empty={<Placeholder icon="checkmark-done" title={t('trade.inbox.empty.forYou')} />}
        renderItem={(candidate) => (
          <CandidateRow
            {...candidate}
            onChange={(isChosen) => choose([candidate.proposal], isChosen)}
          />
        )}
      />
    </Screen>
  );
}

function CandidateRow({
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
          label={dotted(name, format.money(termsTotal(proposal.terms)))}
          hint={dotted(proposalText(t, proposal), concern && t(`trade.concern.${concern}`))}
          value={isChosen}
          onChange={onChange}
        />
      </View>
      <IconButton
        icon="chevron-forward"
        label={t('trade.several.open', { name })}
        onPress={() => navigation.navigate('Proposal', { proposalId: proposal.id })}
      />
    </View>
  );
}
