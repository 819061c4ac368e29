import { typedBarcode } from '@jorakhata/domain/stock/barcode/code';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { explain } from '@/services/explain';
import { Field } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';

/** Takes code after code from a keypad, or from a hardware scanner, which ends each with Enter. */
export function TypedCode({
  onCode,
  autoFocus,
}: {
  onCode: (code: string) => void;
  autoFocus: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string>();

  function submit(typed: string): void {
    const { data: code, error } = typedBarcode.safeParse(typed);
    setProblem(error && explain(t, error));
    if (code === undefined) return;
    setText('');
    onCode(code);
  }

  return (
    <Field
      label={t('stock.scanner.code')}
      placeholder={t('stock.scanner.codeHint')}
      error={problem}
      value={text}
      onChangeText={setText}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="characters"
      enterKeyHint="go"
      blurOnSubmit={false}
      // A scanner types faster than the screen is drawn, so the state may be behind the event.
      onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
      trailing={
        <IconButton
          icon="arrow-forward"
          label={t('stock.scanner.useCode')}
          onPress={() => submit(text)}
        />
      }
    />
  );
}
