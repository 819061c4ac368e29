import type { Contact } from '@jorakhata/domain/ledger/contact';
import { type Direction, usualMode } from '@jorakhata/domain/ledger/direction';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSaveDealing } from '@/hooks/trade/useSaveDealing';
import { useShop } from '@/providers/contexts';
import { Button } from '../ui/Button';

interface PreviewButtonsProps {
  contact: Contact;
  direction: Direction;
  amountPaisa?: Paisa;
}

export function PreviewButtons({
  contact,
  direction,
  amountPaisa,
}: PreviewButtonsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useShop();
  const saveDealing = useSaveDealing();
  // One id for as long as the preview stands, so that confirming twice makes one entry.
  const [id] = useState(() => clock.newId());
  const spoken = { contactId: contact.id, direction, source: 'voice' } as const;

  const edit = (): void =>
    navigation.dispatch(StackActions.replace('NewEntry', { ...spoken, amountPaisa }));
  if (amountPaisa === undefined)
    return <Button label={t('ledger.voice.typeAmount')} onPress={edit} />;

  const confirm = async (): Promise<void> => {
    const mode = usualMode(contact.type, direction);
    if (await saveDealing({ ...spoken, kind: 'entry', id, amountPaisa, mode, date: clock.today() }))
      navigation.dispatch(StackActions.replace('ContactLedger', { contactId: contact.id }));
  };

  return (
    <View className="flex-row gap-2.5">
      <Button look="outline" className="flex-1" label={t('kit.edit')} onPress={edit} />
      <Button
        className="flex-1"
        icon="checkmark"
        label={t('ledger.voice.confirm')}
        onPress={confirm}
      />
    </View>
  );
}
