import type { ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTranslation } from '@/providers/LanguageProvider';
import { Body } from '../layout/Page';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { DeleteButton, type Deletion } from './DeleteButton';

interface FormScreenProps<Typed extends FieldValues, Saved> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Typed, unknown, Saved>;
  saveLabel?: string;
  /** Resolves to false if nothing was saved, and the form then stays open. */
  onSave: (saved: Saved) => Promise<unknown>;
  deletion?: Deletion;
  /** Stays in view above the Save button. */
  warning?: ReactNode;
  children: ReactNode;
}

/** A form that goes back once it is saved or deleted, and asks before any other way out. */
export function FormScreen<Typed extends FieldValues, Saved>({
  form: { control, handleSubmit },
  saveLabel,
  onSave,
  deletion,
  warning,
  children,
  ...naming
}: FormScreenProps<Typed, Saved>): ReactNode {
  const { t } = useTranslation();
  const leave = useLeaveGuard(useFormState({ control }).isDirty);
  const save = handleSubmit(async (saved) => (await onSave(saved)) !== false && leave());

  return (
    <Screen
      {...naming}
      actions={
        deletion && (
          <DeleteButton {...deletion} onDelete={() => deletion.onDelete().then(() => leave())} />
        )
      }
      footer={
        <>
          {warning}
          <Button label={saveLabel ?? t('kit.save')} onPress={save} />
        </>
      }
    >
      <Body>{children}</Body>
    </Screen>
  );
}
