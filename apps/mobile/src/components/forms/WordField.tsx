import { problemIn } from '@jorakhata/domain/fields/problem';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { useTranslation } from '@/providers/LanguageProvider';
import { Chips } from '../ui/Chips';
import { Field, Labelled } from '../ui/Field';
import type { FieldBinding } from '../ui/FormField';

interface WordFieldProps<Values extends FieldValues, Saved> extends FieldBinding<Values, Saved> {
  label: string;
  /** The chip that opens a box for a word of the user's own. */
  ownChip?: string;
  /** Labels that box. */
  ownLabel: string;
  words: readonly string[];
  show: (word: string) => string;
  onChosen?: (word: string) => void;
}

const OWN = -1;

/** A form's choice among the usual words, such as units, with room for one of the user's own. */
export function WordField<Values extends FieldValues, Saved>({
  control,
  name,
  label,
  ownChip,
  ownLabel,
  words,
  show,
  onChosen,
}: WordFieldProps<Values, Saved>): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isTyping, setTyping] = useState(false);
  const chosen = isTyping ? OWN : words.indexOf(value);
  const problem = error && t(`problems.field.${problemIn(error.message)}`);

  return (
    <View className="gap-2">
      <Labelled label={label} error={chosen === OWN ? undefined : problem}>
        <Chips
          label={label}
          value={chosen}
          options={[
            ...words.map((word, index) => ({ value: index, label: show(word) })),
            { value: OWN, label: ownChip ?? t('stock.form.other') },
          ]}
          onChange={(index) => {
            setTyping(index === OWN);
            if (index === chosen) return;
            const word = words[index] ?? '';
            onChange(word);
            onChosen?.(word);
          }}
        />
      </Labelled>
      {chosen === OWN && (
        <Field
          ref={ref}
          label={ownLabel}
          autoFocus={isTyping}
          value={value}
          onFocus={() => setTyping(true)}
          onChangeText={onChange}
          error={problem}
        />
      )}
    </View>
  );
}
