import type { Paisa } from '@jorakhata/domain/money/amount';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import {
  batchableProposals,
  type BatchConcern,
  inspectBatch,
  type InspectedProposal,
  recheckBatch,
} from '@jorakhata/domain/trade/batch';
import {
  type AcceptancePreview,
  agreedChangeOf,
  previewEffects,
} from '@jorakhata/domain/trade/preview';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { termsTotal } from '@jorakhata/domain/trade/terms';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { CardList } from '@/components/layout/CardList';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Screen } from '@/components/layout/Screen';
import { PreviewCard } from '@/components/trade/ProposalPreview';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { Placeholder } from '@/components/ui/Placeholder';
import { FigureRow } from '@/components/ui/Row';
import { Toggle } from '@/components/ui/Toggle';
import { toast } from '@/hooks/toast';
import { useInventory } from '@/hooks/trade/useInventory';
import { useDuplicates, useProposalsToAnswer, useReservedStock } from '@/hooks/trade/useProposals';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useHistory } from '@/hooks/useHistory';
import { useSelection } from '@/hooks/useSelection';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { acceptSeveral } from '@/services/trade/answers';
import { repeatingIds } from '@/services/trade/repeated-changes';
import { partnerName, proposalText } from '@/services/trade/wording';
import { toneOfBalance } from '@/theme/colours';

const GOODS_NAMED = 3;

export function AcceptSeveralScreen(): ReactNode {
  const { t } = useTranslation();
  const awaiting = useProposalsToAnswer();
  const duplicates = useDuplicates();
  const repeating = useHistory(useCallback((books) => repeatingIds(books, awaiting), [awaiting]));
  const proposals = useMemo(
    () =>
      duplicates &&
      repeating &&
      batchableProposals(awaiting, duplicates).filter(({ id }) => !repeating.has(id)),
    [awaiting, duplicates, repeating],
  );
  if (!proposals) return <MissingRecord title={t('trade.several.title')} isLoading />;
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
            <Section title={t('trade.ifAccepted.mine')}>
              <PreviewCard preview={preview}>
                <FigureRow
                  label={t('trade.several.dues')}
                  value={format.signedMoney(duesPaisa)}
                  ink={toneOfBalance(duesPaisa)}
                />
              </PreviewCard>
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
  rechecked,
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
          hint={joinWithDots(format.money(termsTotal(proposal.terms)), proposalText(t, proposal))}
          value={isChosen}
          onChange={onChange}
        >
          {rechecked && <ConcernPill {...rechecked} />}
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

function ConcernPill({ concern, shortOf }: BatchConcern): ReactNode {
  const { t } = useTranslation();
  if (!concern) return <Pill tone="toward" label={t('trade.several.enough')} />;
  const goods =
    shortOf.slice(0, GOODS_NAMED).join(', ') + (shortOf.length > GOODS_NAMED ? '…' : '');
  return (
    <Pill
      tone="waiting"
      label={
        concern === 'short' ? t('trade.several.short', { goods }) : t(`trade.concern.${concern}`)
      }
    />
  );
}

interface Candidate extends InspectedProposal {
  isChosen: boolean;
  /**
   * The concern that remains with the present ticks. The row stays in its section, so that
   * nothing moves under a finger.
   */
  rechecked?: BatchConcern;
}

interface Batch {
  candidates: Candidate[];
  chosen: Proposal[];
  preview: AcceptancePreview;
  duesPaisa: Paisa;
  choose: (proposals: readonly Proposal[], isChosen: boolean) => void;
}

/** A tick applies to one revision, so a proposal that changes meanwhile is not accepted unseen. */
const keyOf = ({ id, revision }: Proposal): string => `${id}/${revision}`;

/** Proposals to accept together. Those that raise no concern start out chosen. */
function useBatch(proposals: readonly Proposal[]): Batch {
  const inventory = useInventory();
  const queued = useReservedStock();
  const inspected = useMemo(
    () => inspectBatch(inventory, proposals, queued),
    [proposals, inventory, queued],
  );
  const { isChosen, choose } = useSelection(
    keyOf,
    inspected.flatMap(({ proposal, concern }) => (concern ? [] : keyOf(proposal))),
  );

  const rechecked = recheckBatch(inventory, inspected, queued, isChosen);
  const candidates = inspected.map((each) => ({
    ...each,
    isChosen: isChosen(each.proposal),
    rechecked: rechecked.get(each.proposal.id),
  }));
  const picked = candidates.filter((each) => each.isChosen);
  const chosen = picked.map(({ proposal }) => proposal);
  return {
    candidates,
    chosen,
    preview: previewEffects(picked.flatMap(({ previewed }) => previewed)),
    duesPaisa: sumOf(chosen, agreedChangeOf),
    choose,
  };
}
