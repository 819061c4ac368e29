import type { SignedInPhone } from '@jorakhata/domain/account/access';
import { dayOf } from '@jorakhata/domain/calendar';
import { type ReactNode, useState } from 'react';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Placeholder, Spinner } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { toast } from '@/hooks/toast';
import { useFetched } from '@/hooks/trade/useFetched';
import { useAttempt } from '@/hooks/useAttempt';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useConfirm, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { fetchSignedInPhones, signOutOthers, signOutPhone } from '@/services/account/sign-out';

export function SignedInPhonesScreen(): ReactNode {
  const { t } = useTranslation();
  const fetched = useFetched(fetchSignedInPhones);
  return (
    <Screen title={t('account.access.phones.title')}>
      <Body>
        {fetched === 'loading' && <Spinner />}
        {typeof fetched === 'object' && <Phones phones={fetched.phones} />}
        {fetched === 'unavailable' && (
          <Placeholder
            icon="cloud-offline-outline"
            title={t('account.access.phones.offline')}
            body={t('account.access.phones.offlineBody')}
          />
        )}
      </Body>
    </Screen>
  );
}

function Phones({ phones }: { phones: SignedInPhone[] }): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const confirm = useConfirm();
  const [endedIds, setEndedIds] = useState<string[]>([]);
  const own = phones.find(({ isThisPhone }) => isThisPhone);
  const others = phones.filter((phone) => phone !== own && !endedIds.includes(phone.id));

  async function endOne({ id }: SignedInPhone): Promise<void> {
    const isSure = await confirm({
      title: t('account.access.phones.signOutTitle'),
      body: t('account.access.phones.signOutBody'),
      yes: t('account.settings.signOut'),
    });
    if (!isSure) return;
    await signOutPhone(shop, id);
    setEndedIds((ids) => [...ids, id]);
  }

  async function endOthers(): Promise<void> {
    const isSure = await confirm({
      title: t('account.settings.signOutOthersTitle'),
      body: t('account.settings.signOutOthersBody'),
      yes: t('account.settings.signOut'),
    });
    if (!isSure) return;
    await signOutOthers(shop);
    setEndedIds(phones.map(({ id }) => id));
    toast.done(t('account.settings.signedOutOthers'));
  }

  return (
    <>
      <Card>
        {own && <PhoneRow phone={own} />}
        {others.map((phone) => (
          <PhoneRow key={phone.id} phone={phone} onSignOut={() => endOne(phone)} />
        ))}
      </Card>
      <Text size="small" ink="quiet">
        {t('account.access.phones.unused')}
      </Text>
      {others.length > 0 && (
        <Button look="outline" label={t('account.settings.signOutOthers')} onPress={endOthers} />
      )}
    </>
  );
}

interface PhoneRowProps {
  phone: SignedInPhone;
  onSignOut?: () => Promise<void>;
}

function PhoneRow({ phone, onSignOut }: PhoneRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [attempt] = useAttempt();
  const name = phone.deviceName ?? t('account.access.phones.unnamed');
  return (
    <Row
      leading={<IconTile name="phone-portrait-outline" />}
      title={phone.isThisPhone ? t('account.settings.thisPhone') : name}
      subtitle={t('account.access.phones.dates', {
        used: format.day(dayOf(phone.lastUsedAt), today),
        signedIn: format.moment(phone.signedInAt, today),
      })}
      trailing={
        onSignOut && (
          <IconButton
            icon="log-out-outline"
            label={t('account.access.phones.signOut', { name })}
            onPress={() => attempt(onSignOut)}
          />
        )
      }
    />
  );
}
