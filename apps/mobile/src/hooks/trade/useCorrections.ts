import type { Correction, EntryOrBill } from '@jorakhata/domain/documents/correction';
import type { PartyDocument } from '@jorakhata/domain/documents/document';
import type { CorrectionTerms } from '@jorakhata/domain/trade/terms';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { correctionsOf } from '@/database/history';
import { useConfirm, useShop } from '@/providers/contexts';
import type { DocumentInput } from '@/services/action';
import { doubtsAbout } from '@/services/doubts';
import { correctDocument, mayBeOwnMistake } from '@/services/trade/corrections';
import { toast } from '../toast';
import { useConfirmFigures } from '../useConfirmFigures';
import { useHistory } from '../useHistory';

/** A document's corrections in the user's books, including those the partner has yet to accept. */
export function useCorrections(originalId: string): PartyDocument[] | undefined {
  return useHistory(useCallback((books) => correctionsOf(books, originalId), [originalId]));
}

type OpenCorrection = (
  original: { id: string; kind: CorrectionTerms['after']['kind'] },
  copyOfId?: string,
) => void;

/** Opens an agreed record in its usual form. `copyOfId` names a correction to start from. */
export function useOpenCorrection(): OpenCorrection {
  const navigation = useNavigation();
  return ({ id: documentId, kind }, copyOfId) =>
    kind === 'sale' || kind === 'purchase'
      ? navigation.navigate('BillForm', { kind, documentId, copyOfId })
      : navigation.navigate('CorrectEntry', { documentId, copyOfId });
}

/** Saves a form's right version. If that changes nothing, it says so and gives no id. */
export function useSaveCorrection(): (
  right: DocumentInput<EntryOrBill>,
) => Promise<string | undefined> {
  const { t } = useTranslation();
  const shop = useShop();
  const confirmFigures = useConfirmFigures();
  const confirm = useConfirm();

  /** Gives nothing if the user backs out. */
  async function askWhoseMistake(): Promise<Pick<Correction, 'reason'> | undefined> {
    let otherwise: Pick<Correction, 'reason'> | undefined = {};
    const isOwn = await confirm({
      title: t('trade.matching.correct.ownBook.title'),
      body: t('trade.matching.correct.ownBook.body'),
      yes: t('trade.matching.correct.ownBook.yes'),
      no: t('trade.matching.correct.ownBook.no'),
      onDismiss: () => (otherwise = undefined),
    });
    return isOwn ? { reason: 'authorsBookOnly' } : otherwise;
  }

  return async (right) => {
    if (!(await confirmFigures(await doubtsAbout(shop.books, right)))) return undefined;
    const answer = (await mayBeOwnMistake(shop.books, right)) ? await askWhoseMistake() : {};
    if (!answer) return undefined;
    const id = await correctDocument(shop, right, answer.reason);
    if (id) toast.done(t('kit.saved', { name: t('ledger.kind.correction') }));
    else toast.problem(t('trade.matching.correct.unchanged'));
    return id;
  };
}
