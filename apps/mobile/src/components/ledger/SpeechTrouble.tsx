import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SpeechProblem } from '@/device/device';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { PartySheet } from './PartySheet';

/** Says why nothing was heard, and offers the typed form. */
export function SpeechTrouble({ problem }: { problem: SpeechProblem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <View role="alert">
        <Notice text={t(`ledger.voice.${problem}`)} />
      </View>
      <Button
        look="outline"
        shape="compact"
        icon="create-outline"
        label={t('ledger.voice.typeEntry')}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <PartySheet
          type="customer"
          title={t('ledger.voice.chooseContact')}
          onClose={() => setChoosing(false)}
          onPick={({ id }) =>
            navigation.dispatch(
              StackActions.replace('NewEntry', { contactId: id, direction: 'gave' }),
            )
          }
        />
      )}
    </>
  );
}
