import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { AccountNotices } from '@/components/account/AccountNotices';
import { ExportSheet } from '@/components/account/ExportSheet';
import { LanguageChips } from '@/components/account/LanguageChips';
import { DeleteAccountSheet, SignOutSheet } from '@/components/account/LeavingSheets';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { ActionRow } from '@/components/ui/ActionRow';
import { Card, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Toggle } from '@/components/ui/Toggle';
import { profileOf } from '@/database/selectors';
import type { Biometrics } from '@/device/device';
import { useExportBooks } from '@/hooks/account/useExportBooks';
import { useLock } from '@/hooks/account/useLock';
import { useOwnNumber } from '@/hooks/account/useOwnNumber';
import { toast } from '@/hooks/toast';
import { useFetched } from '@/hooks/trade/useFetched';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useAccount, useDevice, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { fetchEarlierBooks } from '@/services/account/own-number';
import { publishCatalog } from '@/services/trade/catalogs';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phone = useOwnNumber();
  const format = useFormat();
  const profile = useBooks(profileOf);
  return (
    <Screen title={t('kit.settings')} subtitle={format.phone(phone ?? '')}>
      <Body>
        <AccountNotices />
        <Card>
          <ActionRow
            icon="storefront-outline"
            label={t('account.settings.names')}
            hint={joinWithDots(profile?.name, profile?.businessName)}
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

function LockToggle(): ReactNode {
  const { t } = useTranslation();
  const lock = useLock();
  const support = useBiometricSupport();
  const isEnabled = useStore(useAccount().preferences, ({ lockEnabled }) => lockEnabled);
  const isReady = support === 'face' || support === 'fingerprint';

  async function change(isOn: boolean): Promise<void> {
    const wasSwitched = await lock.setEnabled(isOn, t('account.settings.unlockPrompt'));
    if (!wasSwitched) toast.problem(t('account.settings.lockUnchanged'));
  }

  return (
    <Toggle
      label={t(isReady ? `account.settings.${support}Lock` : 'account.settings.anyLock')}
      hint={t(
        !support || isReady || isEnabled
          ? 'account.settings.lockHint'
          : `account.settings.${support}`,
      )}
      value={isEnabled}
      // A lock that is on still opens by passcode, so it can always be switched off.
      disabled={!isReady && !isEnabled}
      onChange={change}
    />
  );
}

type Support = Awaited<ReturnType<Biometrics['support']>>;

/** Asks again on a resume, as the user may have been to the phone's settings to set it up. */
function useBiometricSupport(): Support | undefined {
  const { biometrics, crashes } = useDevice();
  const [support, setSupport] = useState<Support>();
  useEffect(() => {
    const check = (): void => {
      biometrics.support().then(setSupport, (error: unknown) => crashes.report(error));
    };
    check();
    const resumes = AppState.addEventListener('change', check);
    return () => resumes.remove();
  }, [biometrics, crashes]);
  return support;
}

function BooksSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shop = useShop();
  const isExporting = useExportBooks().percent !== undefined;
  const [isExportOpen, setExportOpen] = useState(false);
  const isPublished = useBooks((state) => profileOf(state)?.catalogPublished === true);

  async function publish(isOn: boolean): Promise<void> {
    await publishCatalog(shop, isOn);
    if (isOn) navigation.navigate('PublishCatalog');
  }

  return (
    <Section title={t('account.settings.books')}>
      <Card>
        <Toggle
          label={t('trade.publish.title')}
          hint={t('account.settings.publishHint')}
          value={isPublished}
          onChange={publish}
        />
        {isPublished && (
          <ActionRow
            icon="list-outline"
            label={t('account.settings.chooseProducts')}
            onPress={() => navigation.navigate('PublishCatalog')}
          />
        )}
        <ActionRow
          icon="link-outline"
          label={t('ledger.sharing.links')}
          hint={t('ledger.sharing.linksHint')}
          onPress={() => navigation.navigate('SharedLinks')}
        />
        <ActionRow
          icon="download-outline"
          label={t('account.settings.export')}
          hint={t(isExporting ? 'account.settings.exporting' : 'account.settings.exportHint')}
          onPress={() => setExportOpen(true)}
        />
      </Card>
      {isExportOpen && <ExportSheet onClose={() => setExportOpen(false)} />}
    </Section>
  );
}

function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasNumber = useOwnNumber() !== null;
  const earlier = useFetched(fetchEarlierBooks);
  const [sheet, setSheet] = useState<'signOut' | 'delete'>();

  return (
    <Section title={t('account.settings.account')}>
      <Card>
        <ActionRow
          icon="call-outline"
          label={t('account.access.change.title')}
          hint={t('account.access.change.hint')}
          onPress={() => navigation.navigate('ChangeNumber')}
        />
        <ActionRow
          icon="phone-portrait-outline"
          label={t('account.access.phones.title')}
          hint={t('account.access.phones.hint')}
          onPress={() => navigation.navigate('SignedInPhones')}
        />
        <ActionRow
          icon="log-out-outline"
          label={t('account.settings.signOut')}
          onPress={() =>
            hasNumber ? setSheet('signOut') : toast.problem(t('account.access.numberFirst'))
          }
        />
        <ActionRow
          icon="trash-outline"
          tone="away"
          label={t('account.settings.delete')}
          onPress={() => setSheet('delete')}
        />
      </Card>
      {typeof earlier === 'object' && earlier.hasEarlierBooks && (
        <Card>
          <ActionRow
            icon="book-outline"
            label={t('account.access.earlier.title')}
            hint={t('account.access.earlier.hint')}
            onPress={() => navigation.navigate('EarlierBooks')}
          />
        </Card>
      )}
      {sheet === 'signOut' && <SignOutSheet onClose={() => setSheet(undefined)} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={() => setSheet(undefined)} />}
    </Section>
  );
}
