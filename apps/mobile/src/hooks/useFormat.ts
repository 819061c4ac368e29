import { type Format, formatFor } from '@/language/format';
import { useTranslation } from '@/providers/LanguageProvider';

export function useFormat(): Format {
  return formatFor(useTranslation().language);
}
