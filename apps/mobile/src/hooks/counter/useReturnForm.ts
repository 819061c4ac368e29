import { returnDetailsFormSchema } from '@jorakhata/domain/counter/forms';
import type { ReturnContent } from '@jorakhata/domain/counter/returning';
import type { GoodsReturn } from '@jorakhata/domain/documents/goods-return';
import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useShop } from '@/providers/contexts';
import type { Versioned } from '@/services/sync/queue-edits';
import { useSavePartyDocument } from '../trade/useSavePartyDocument';
import { useLeaveGuard } from '../useLeaveGuard';
import { useSchemaForm } from '../useSchemaForm';

type Details = z.output<typeof returnDetailsFormSchema>;
type DetailsForm = UseFormReturn<z.input<typeof returnDetailsFormSchema>, unknown, Details>;

export interface ReturnFormState extends Pick<DetailsForm, 'control' | 'handleSubmit'> {
  id: string;
  /** The return that saving replaces, if any. */
  revised: Versioned<GoodsReturn> | undefined;
  /** Saves, and then goes back or shows a new return's receipt. */
  saveAndLeave: (content: ReturnContent, details: Details) => Promise<void>;
}

/** A return's date, note and saving, which are the same with a bill and without one. */
export function useReturnForm(
  source: Versioned<GoodsReturn> | undefined,
  areGoodsChanged: boolean,
): ReturnFormState {
  const { clock } = useShop();
  const savePartyDocument = useSavePartyDocument();
  // A rejected or voided return cannot be edited, so saving makes a new one.
  const [revised] = useState(source?.deleted ? undefined : source);
  const [id] = useState(() => revised?.id ?? clock.newId());
  const { control, handleSubmit, formState } = useSchemaForm(returnDetailsFormSchema, {
    date: source?.date ?? clock.today(),
    note: source?.note ?? '',
  });
  const leave = useLeaveGuard(areGoodsChanged || formState.isDirty);

  async function saveAndLeave(content: ReturnContent, details: Details): Promise<void> {
    const input = { ...revised, ...content, ...details, id, opened: revised };
    const documentId = await savePartyDocument(input);
    if (documentId === undefined) return;
    if (revised || documentId !== id) leave();
    else leave(StackActions.replace('Receipt', { documentId }));
  }

  return { id, revised, control, handleSubmit, saveAndLeave };
}
