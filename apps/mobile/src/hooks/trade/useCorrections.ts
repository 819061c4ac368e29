import type { EntryOrBill } from '@jorakhata/domain/documents/correction';
import type { PartyDocument } from '@jorakhata/domain/documents/document';
import type { Paisa } from '@jorakhata/domain/money/amount';
import type { CorrectionTerms } from '@jorakhata/domain/trade/terms';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { correctionsOf } from '@/database/history';
import { balanceOf } from '@/database/selectors';
import { useConfirm, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import type { DocumentInput } from '@/services/action';
import { doubtsAbout } from '@/services/doubts';
import {
  type BalanceQuestion,
  balanceQuestionFor,
  correctDocument,
} from '@/services/trade/corrections';
import { toast } from '../toast';
import { useConfirmFigures } from '../useConfirmFigures';
import { useFormat } from '../useFormat';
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
  const askIfStartIsRight = useAskIfStartIsRight();

  return async (right) => {
    if (!(await confirmFigures(await doubtsAbout(shop.books, right)))) return undefined;
    const question = await balanceQuestionFor(shop.books, right);
    const isStartRight = question ? await askIfStartIsRight(question) : false;
    if (isStartRight === undefined) return undefined;
    const id = await correctDocument(shop, right, { isStartRight });
    const correction = id && (await shop.books.read.get('document', id));
    if (!correction) toast.problem(t('trade.matching.correct.unchanged'));
    else if (correction.deleted) toast.done(t('trade.matching.correct.cancelled'));
    else toast.done(t('kit.saved', { name: t('ledger.kind.correction') }));
    return id;
  };
}

/** Shows the balance that each answer would leave. Gives nothing if the user backs out. */
function useAskIfStartIsRight(): (question: BalanceQuestion) => Promise<boolean | undefined> {
  const { t } = useTranslation();
  const { books } = useShop();
  const { money } = useFormat();
  const confirm = useConfirm();

  return async ({ contactId, ifRightPaisa, ifWrongPaisa }) => {
    const balanceAfter = (changePaisa: Paisa): string => {
      const afterPaisa = balanceOf(books.state.getState(), contactId) + changePaisa;
      const label = t(afterPaisa < 0 ? 'ledger.youWillGive' : 'ledger.youWillGet');
      return afterPaisa === 0 ? t('ledger.settled') : `${label} ${money(Math.abs(afterPaisa))}`;
    };
    let otherwise: false | undefined = false;
    const isRight = await confirm({
      title: t('trade.matching.correct.start.title'),
      body: t('trade.matching.correct.start.body'),
      yes: t('trade.matching.correct.start.right', { balance: balanceAfter(ifRightPaisa) }),
      no: t('trade.matching.correct.start.wrong', { balance: balanceAfter(ifWrongPaisa) }),
      onDismiss: () => (otherwise = undefined),
    });
    return isRight || otherwise;
  };
}
