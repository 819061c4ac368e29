import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { explainError } from '@/services/errors';
import { readLocal, writeLocal } from '@/services/local-values';
import { toast } from './toast';

interface KeptInput<Input> {
  /** One for each form, so that only its latest input is kept. */
  key: string;
  /** What the form was opened on. Input for anything else is not given back. */
  subject: string;
  schema: z.ZodType<Input>;
  /** Undefined while nothing is changed. */
  input: Input | undefined;
  onRestore: (input: Input) => void;
}

/** Keeps a form's input until its screen closes, and gives it back if the app was stopped first. */
export function useKeptInput<Input>({
  key,
  subject,
  schema,
  input,
  onRestore,
}: KeptInput<Input>): void {
  const { t } = useTranslation();
  const shop = useShop();
  const report = (error: unknown): void => toast.problem(explainError(t, error));
  const restore = useEffectEvent(() => {
    readLocal(shop, key, z.object({ subject: z.string(), input: z.unknown() }))
      .then((kept) => kept?.subject === subject && onRestore(schema.parse(kept.input)))
      .catch(report);
  });
  const keep = useEffectEvent(() => void writeLocal(shop, key, { subject, input }).catch(report));
  const forget = useEffectEvent(() => void writeLocal(shop, key, undefined).catch(report));
  const [text, hasInput] = [JSON.stringify(input), input !== undefined];

  useEffect(() => restore(), []);
  useEffect(() => {
    if (text) keep();
  }, [text]);
  useEffect(() => (hasInput ? () => forget() : undefined), [hasInput]);
}
