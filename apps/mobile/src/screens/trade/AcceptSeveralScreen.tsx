import type { Paisa } from '@jorakhata/domain/money/amount';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { batchable, inspectBatch, type Inspected } from '@jorakhata/domain/trade/batch';
import { type Forecast, forecastOf } from '@jorakhata/domain/trade/forecast';
import { agreedChangeOf } from '@jorakhata/domain/trade/outlook';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { termsTotal } from '@jorakhata/domain/trade/terms';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '@/components/layout/CardList';
import { Missing } from '@/components/layout/Missing';
import { Screen } from '@/components/layout/Screen';
import { ForecastCard } from '@/components/trade/ForecastCard';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { Placeholder } from '@/components/ui/Placeholder';
import { FigureRow } from '@/components/ui/Row';
import { Toggle } from '@/components/ui/Toggle';
import { toast } from '@/hooks/toast';
import { useAwaitingMe, usePromised, useTwins } from '@/hooks/trade/usePending';
import { useShelves } from '@/hooks/trade/useShelves';
import { useBooks } from '@/hooks/useBooks';
import { useChoice } from '@/hooks/useChoice';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/language/dotted';
import { useShop } from '@/providers/contexts';
import { acceptSeveral } from '@/services/trade/answers';
import { partnerName, proposalText } from '@/services/trade/wording';
import { toneOfBalance } from '@/theme/colours';

export function AcceptSeveralScreen(): ReactNode {
  const { t } = useTranslation();
  const awaiting = useAwaitingMe();
  const duplicates = useTwins();
  const proposals = useMemo(
    () => duplicates && batchable(awaiting, duplicates),
    [awaiting, duplicates],
  );
  if (!proposals) return <Missing title={t('trade.several.title')} isLoading />;
  return <BatchPage proposals={proposals} />;
}

function BatchPage({ proposals }: { proposals: Proposal[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const navigation = useNavigation();
  const { candidates, chosen, preview, duesPaisa, choose } = useBatch(proposals);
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
        // The preview grows with each tick. Above the list, it would shift the rows being tapped.
        footer={
          count > 0 && (
            <Section title={t('trade.forecast.mine')}>
              <ForecastCard preview={preview}>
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

interface Candidate extends Inspected {
  isChosen: boolean;
}

interface Batch {
  candidates: Candidate[];
  chosen: Proposal[];
  preview: Forecast;
  duesPaisa: Paisa;
  choose: (proposals: readonly Proposal[], isChosen: boolean) => void;
}

/** A tick applies to one revision, so a proposal that changes meanwhile is not accepted unseen. */
const keyOf = ({ id, revision }: Proposal): string => `${id}/${revision}`;

/** Proposals to accept together. Those that raise no concern start out chosen. */
function useBatch(proposals: readonly Proposal[]): Batch {
  const inventory = useShelves();
  const queued = usePromised();
  const inspected = useMemo(
    () => inspectBatch(inventory, proposals, queued),
    [proposals, inventory, queued],
  );
  const { isChosen, choose } = useChoice(
    keyOf,
    inspected.flatMap(({ proposal, concern }) => (concern ? [] : keyOf(proposal))),
  );

  const candidates = inspected.map((each) => ({ ...each, isChosen: isChosen(each.proposal) }));
  const picked = candidates.filter((each) => each.isChosen);
  const chosen = picked.map(({ proposal }) => proposal);
  return {
    candidates,
    chosen,
    preview: forecastOf(picked.flatMap(({ foreseen }) => foreseen)),
    duesPaisa: sumOf(chosen, agreedChangeOf),
    choose,
  };
}
