import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountSection } from '@/components/account/AccountSection';
import { BooksSection } from '@/components/account/BooksSection';
import { LanguageChips } from '@/components/account/LanguageChips';
import { LockToggle } from '@/components/account/LockToggle';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { ActionRow } from '@/components/ui/ActionRow';
import { Card, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { profileOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/language/dotted';
import { useShop } from '@/providers/contexts';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phone } = useShop();
  const format = useFormat();
  const profile = useBooks(profileOf);
  return (
    <Screen title={t('kit.settings')} subtitle={format.phone(phone)}>
      <Body>
        <Card>
          <ActionRow
            icon="storefront-outline"
            label={t('account.settings.names')}
            hint={dotted(profile?.name, profile?.businessName)}
            onPress={() => navigation.navigate('Names')}
          />
        </Card>
        <Section title={t('account.settings.thisPhone')}>
          <Card>
            <LockToggle />
            <Row
              title={t('account.welcome.language')}
              subtitle={t('account.settings.languageHint')}
            >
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
