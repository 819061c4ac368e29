import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { ActionRow } from '@/components/lists/ActionRow';
import { AccountSection } from '@/components/settings/AccountSection';
import { BooksSection } from '@/components/settings/BooksSection';
import { LockToggle } from '@/components/settings/LockToggle';
import { Card, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { LanguageChips } from '@/components/welcome/LanguageChips';
import { profileOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/language/dotted';
import { useKhata } from '@/providers/contexts';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phone } = useKhata();
  const format = useFormat();
  const profile = useBooks(profileOf);
  return (
    <Screen title={t('kit.settings')} subtitle={format.phone(phone)}>
      <Body>
        <Card>
          <ActionRow
            icon="storefront-outline"
            label={t('settings.names')}
            hint={dotted(profile?.name, profile?.businessName)}
            onPress={() => navigation.navigate('Names')}
          />
        </Card>
        <Section title={t('settings.thisPhone')}>
          <Card>
            <LockToggle />
            <Row title={t('welcome.language')} subtitle={t('settings.languageHint')}>
              <LanguageChips />
            </Row>
          </Card>
        </Section>
        <BooksSection />
        <AccountSection />
      </Body>
    </Screen>
  );
}
