import type { Language } from '@jorakhata/domain/text/language';
import type { ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useFormat } from '@/hooks/useFormat';
import { useAccount } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { chooseLanguage } from '@/services/account/profile';
import { Chips } from '../ui/Chips';

/** Each language by its own name, so that it can be found by someone who reads only that one. */
export const LANGUAGE_OPTIONS: readonly { value: Language; label: string }[] = [
  { value: 'bn', label: 'বাংলা' },
  { value: 'en', label: 'English' },
];

export function LanguageChips(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [attempt] = useAttempt();
  return (
    <Chips
      label={t('account.welcome.language')}
      options={LANGUAGE_OPTIONS}
      value={useFormat().language}
      onChange={(language) => attempt(() => chooseLanguage(account, language))}
    />
  );
}
