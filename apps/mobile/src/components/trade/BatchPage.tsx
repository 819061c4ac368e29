import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/hooks/toast';
import { useBatch } from '@/hooks/trade/useBatch';
import { useFormat } from '@/hooks/useFormat';
import { useShop } from '@/providers/contexts';
import { acceptSeveral } from '@/services/trade/answers';
import { toneOfBalance } from '@/theme/colours';
import { CardList } from '../layout/CardList';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Card, Section } from '../ui/Card';
import { Placeholder } from '../ui/Placeholder';
import { FigureRow } from '../ui/Row';
import { Toggle } from '../ui/Toggle';
import { CandidateRow } from './CandidateRow';
import { ForecastCard } from './ForecastCard';

export function BatchPage({ proposals }: { proposals: Proposal[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const navigation = useNavigation();
  const { candidates, chosen, forecast, duesPaisa, choose } = useBatch(proposals);
  const count = chosen.length;

  async function accept(): Promise<void> {
    await acceptSeveral(shop, chosen);
    toast.done(t('trade.several.accepted', { count }));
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
          proposals.length > 1 && (
            <Card>
              <Toggle
                role="checkbox"
                label={t('trade.several.all')}
                value={count === proposals.length}
                onChange={(isChosen) => choose(proposals, isChosen)}
              />
            </Card>
          )
        }
        // It grows with each tick, so above the list it would move the rows under the thumb.
        footer={
          count > 0 && (
            <Section title={t('trade.forecast.mine')}>
              <ForecastCard forecast={forecast}>
                <FigureRow
                  label={t('trade.several.dues')}
                  value={format.signedMoney(duesPaisa)}
                  ink={toneOfBalance(duesPaisa)}
                />
              </ForecastCard>
            </Section>
          )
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
