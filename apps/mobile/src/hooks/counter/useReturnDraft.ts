import {
  type ReturnableLine,
  returnableLines,
  returnContentOf,
  returnOfQty,
  usualRefundMode,
} from '@jorakhata/domain/counter/returning';
import type { Bill } from '@jorakhata/domain/documents/bill';
import type { GoodsReturn, ReturnItem } from '@jorakhata/domain/documents/goods-return';
import type { PaymentMode } from '@jorakhata/domain/documents/payment';
import { noteFormSchema } from '@jorakhata/domain/fields/typed';
import { StackActions } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { balanceOf } from '@/database/selectors';
import { useShop } from '@/providers/contexts';
import { useSaveDealing } from '../trade/useSaveDealing';
import { useBooks } from '../useBooks';
import { useLeaveGuard } from '../useLeaveGuard';
import { useSchemaForm } from '../useSchemaForm';

export interface ReturnSource {
  bill: Bill;
  /** All of the bill's returns, waiting ones too. */
  returns: readonly GoodsReturn[];
  edited?: GoodsReturn;
}

interface ReturnDraft {
  lines: ReturnableLine[];
  /** By the line's position in the bill. */
  chosen: ReadonlyMap<number, ReturnItem>;
  choose: (line: ReturnableLine, item: ReturnItem | undefined) => void;
  chooseAll: () => void;
  mode: PaymentMode;
  setMode: (mode: PaymentMode) => void;
  control: Control<{ note: string }, unknown, z.output<typeof noteFormSchema>>;
  save: () => Promise<void>;
}

export function useReturnDraft({ bill, returns, edited }: ReturnSource): ReturnDraft {
  const { clock } = useShop();
  const saveDealing = useSaveDealing();
  const products = useBooks((state) => state.product);
  const balancePaisa = useBooks((state) => balanceOf(state, bill.contactId ?? ''));
  // A rejected or voided return is closed, so what starts from it is a new one.
  const revised = edited?.deleted ? undefined : edited;
  const [id] = useState(() => revised?.id ?? clock.newId());
  const [start] = useState(edited?.items ?? []);
  const [items, setItems] = useState(start);
  const [mode, setMode] = useState(edited?.mode ?? usualRefundMode(bill, balancePaisa));
  const { control, handleSubmit, formState } = useSchemaForm(noteFormSchema, {
    note: edited?.note ?? '',
  });
  const leave = useLeaveGuard(items !== start || formState.isDirty);

  const lines = useMemo(() => {
    const others = returns.filter((other) => other.id !== id);
    return returnableLines(bill, others, products);
  }, [bill, returns, id, products]);
  const chosen = new Map(items.map((item) => [item.itemIndex, item]));

  const save = handleSubmit(async ({ note }) => {
    const content = returnContentOf(bill, lines, { items, mode });
    const documentId = await saveDealing({ date: clock.today(), ...revised, ...content, id, note });
    if (documentId === undefined) return;
    if (revised || documentId !== id) leave();
    else leave(StackActions.replace('Receipt', { documentId }));
  });

  return {
    lines,
    chosen,
    choose: ({ itemIndex }, item) =>
      setItems((held) => held.filter((other) => other.itemIndex !== itemIndex).concat(item ?? [])),
    chooseAll: () =>
      setItems(
        lines.map((line) => returnOfQty(line, line.left.qty, chosen.get(line.itemIndex)?.reason)),
      ),
    mode,
    setMode,
    control,
    save,
  };
}
