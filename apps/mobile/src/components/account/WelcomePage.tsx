import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/providers/LanguageProvider';
import { Logo } from '../layout/Logo';
import { Masthead } from '../layout/Masthead';
import { Body, Page } from '../layout/Page';
import { Text } from '../ui/Text';
import { LanguageChips } from './LanguageChips';

/** The frame of the screens that come before the books. */
export function WelcomePage({
  children,
  footer,
}: {
  children: ReactNode;
  footer?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Page
      footer={footer}
      masthead={
        <Masthead
          title={t('account.welcome.appName')}
          leading={
            <View>
              <Logo size={48} />
            </View>
          }
        >
          <Text size="lead" ink="bright">
            {t('account.welcome.promise')}
          </Text>
        </Masthead>
      }
    >
      <Body>
        <LanguageChips />
        {children}
      </Body>
    </Page>
  );
}
