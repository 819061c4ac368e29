import type { Language } from '@jorakhata/domain/text/language';
import type { TFunction } from 'i18next';
import { createContext, type ReactNode, use, useMemo } from 'react';
import { useTranslation as useI18next } from 'react-i18next';
import { i18n, languageOf, translatorFor } from '@/language/i18n';

interface Translation {
  t: TFunction;
  language: Language;
}

const TranslationContext = createContext<Translation>({ t: translatorFor('en'), language: 'en' });

export function useTranslation(): Translation {
  return use(TranslationContext);
}

/** Follows i18next once for the whole app. Its own hook copies the instance for each caller. */
export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const [t, { language }] = useI18next(undefined, { i18n });
  const translation = useMemo(() => ({ t, language: languageOf(language) }), [t, language]);
  return <TranslationContext value={translation}>{children}</TranslationContext>;
}
