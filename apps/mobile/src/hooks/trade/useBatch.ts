import type { Paisa } from '@jorakhata/domain/money/amount';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { inspectBatch, type Inspected } from '@jorakhata/domain/trade/batch';
import { type Forecast, forecastOf } from '@jorakhata/domain/trade/forecast';
import { agreedChangeOf } from '@jorakhata/domain/trade/outlook';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { useMemo } from 'react';
import { useChoice } from '../useChoice';
import { usePromised } from './usePromised';
import { useShelves } from './useShelves';

export interface Candidate extends Inspected {
  isChosen: boolean;
}

interface Batch {
  candidates: Candidate[];
  chosen: Proposal[];
  forecast: Forecast;
  duesPaisa: Paisa;
  choose: (proposals: readonly Proposal[], isChosen: boolean) => void;
}

/** A choice holds for one revision, so nothing that arrives or changes meanwhile is accepted unseen. */
const keyOf = ({ id, revision }: Proposal): string => `${id}/${revision}`;

/** Proposals to accept together. Those that raise no concern start out chosen. */
export function useBatch(proposals: readonly Proposal[]): Batch {
  const shelves = useShelves();
  const queued = usePromised();
  const inspected = useMemo(
    () => inspectBatch(shelves, proposals, queued),
    [proposals, shelves, queued],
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
    forecast: forecastOf(picked.flatMap(({ foreseen }) => foreseen)),
    duesPaisa: sumOf(chosen, agreedChangeOf),
    choose,
  };
}
