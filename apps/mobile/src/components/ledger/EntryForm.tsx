import type { Entry } from '@jorakhata/domain/documents/entry';
import { DIRECTIONS } from '@jorakhata/domain/ledger/direction';
import { entryFormSchema } from '@jorakhata/domain/ledger/forms';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useSaveCorrection } from '@/hooks/trade/useCorrections';
import { useSavePartyDocument } from '@/hooks/trade/useSavePartyDocument';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/providers/LanguageProvider';
import type { DocumentInput } from '@/services/action';
import { linkForSave } from '@/services/trade/proposal-call';
import { AmountField } from '../forms/AmountField';
import type { Deletion } from '../forms/DeleteButton';
import { FormScreen } from '../forms/FormScreen';
import { PhotoField } from '../forms/PhotoField';
import { Panel } from '../ui/Card';
import { FormChips, FormDay, FormField } from '../ui/FormField';
import { Notice } from '../ui/Notice';
import { MoveEntryButton } from './MoveEntryButton';
import { entryModeOptions } from './wording';

export type EntryDraft = Omit<DocumentInput<Entry>, 'amountPaisa'> &
  Partial<Pick<Entry, 'amountPaisa'>>;

interface EntryFormProps {
  entry: EntryDraft;
  isNew: boolean;
  /** The entry is agreed, so saving sends a correction, and the note is its reason. */
  isCorrection?: boolean;
  deletion?: Deletion;
  /** Whether to offer moving the saved entry to another contact. */
  canMove?: boolean;
  /** Runs once the entry is saved, before the form closes. */
  onSaved?: () => Promise<void>;
}

export function EntryForm({
  entry,
  isNew,
  isCorrection,
  deletion,
  canMove,
  onSaved,
}: EntryFormProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const savePartyDocument = useSavePartyDocument();
  const saveCorrection = useSaveCorrection();
  const save = isCorrection ? saveCorrection : savePartyDocument;
  const title = isNew ? 'ledger.entry.new' : 'ledger.entry.edit';
  const name = useContactName(entry.contactId);
  const contactType = useBooks((state) => state.contact.get(entry.contactId)?.type);
  const edited = isNew ? undefined : entry;
  const goesToPartner = useBooks(
    (state) => linkForSave(state, entry.contactId, edited) !== undefined,
  );

  const { direction, mode, date, note = '', reference = '', photoId = '' } = entry;
  const form = useSchemaForm(entryFormSchema, {
    amountPaisa: format.moneyAsTyped(entry.amountPaisa),
    direction,
    mode,
    mobilePaisa: format.moneyAsTyped(entry.mobilePaisa),
    date,
    note,
    reference,
    photoId,
  });
  const { control } = form;
  const chosenMode = useWatch({ control, name: 'mode' });
  const isSplit = chosenMode === 'mobile' && entry.mobilePaisa !== undefined;

  return (
    <FormScreen
      title={t(isCorrection ? 'trade.matching.correct.formTitle' : title)}
      subtitle={name}
      form={form}
      saveLabel={t(goesToPartner ? 'ledger.entry.send' : 'kit.save')}
      onSave={async (filled) => ((await save({ ...entry, ...filled })) ? onSaved?.() : false)}
      deletion={deletion}
    >
      {goesToPartner && (
        <Notice
          tone="primary"
          icon="link-outline"
          text={t(isCorrection ? 'trade.matching.correct.linked' : 'ledger.entry.linked', { name })}
        />
      )}
      <Panel>
        <AmountField control={control} name="amountPaisa" autoFocus={isNew} />
        <FormChips
          control={control}
          name="direction"
          label={t('ledger.entry.direction')}
          options={DIRECTIONS.map((value) => ({ value, label: t(`ledger.${value}`) }))}
        />
        <FormChips
          control={control}
          name="mode"
          label={t('ledger.entry.mode')}
          hint={isSplit ? undefined : t(`ledger.entry.modeHint.${chosenMode}`)}
          options={entryModeOptions(t, contactType)}
        />
        {isSplit && (
          <AmountField
            control={control}
            name="mobilePaisa"
            large={false}
            label={t('trade.matching.mobilePart')}
            hint={t('trade.matching.mobilePartHint')}
          />
        )}
        {(chosenMode === 'mobile' || goesToPartner || reference !== '') && (
          <FormField
            control={control}
            name="reference"
            autoCapitalize="characters"
            label={t('ledger.entry.reference')}
            hint={t('ledger.entry.referenceHint')}
          />
        )}
      </Panel>
      <Panel>
        <FormField
          control={control}
          name="note"
          label={t(isCorrection ? 'trade.matching.correct.why' : 'kit.description')}
        />
        <FormDay control={control} name="date" label={t('kit.date')} followsToday={isNew} />
        {!isCorrection && <PhotoField control={control} name="photoId" />}
      </Panel>
      {canMove && <MoveEntryButton entryId={entry.id} hasUnsavedEdits={form.formState.isDirty} />}
    </FormScreen>
  );
}
