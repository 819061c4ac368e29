import { MAX_SENTENCE_LENGTH } from '@jorakhata/domain/ledger/voice/spoken-entry';
import { type Language, LANGUAGES } from '@jorakhata/domain/text/language';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { PartySheet } from '@/components/ledger/PartySheet';
import { SpokenEntryPreview } from '@/components/ledger/SpokenEntryPreview';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Placeholder } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import type { SpeechProblem } from '@/device/device';
import { type PreviewedEntry, useSpokenEntry } from '@/hooks/ledger/useSpokenEntry';
import { useSavePartyDocument } from '@/hooks/trade/useSavePartyDocument';
import { useFormat } from '@/hooks/useFormat';
import { translatorFor } from '@/language/i18n';
import { useDevice, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';

export function VoiceEntryScreen(): ReactNode {
  const { t } = useTranslation();
  const [language, setLanguage] = useState(useFormat().language);
  const { sentence, setSentence, entry, correct } = useSpokenEntry();
  const { problem, ...listening } = useListening(language, setSentence);
  const isTooLong = sentence.length > MAX_SENTENCE_LENGTH;
  const hasPreview = sentence.trim() !== '' && !isTooLong && !listening.isListening;

  return (
    <Screen
      title={t('ledger.byVoice')}
      footer={
        <>
          {hasPreview && <PreviewButtons entry={entry} />}
          <HoldToSpeak {...listening} isMain={!hasPreview} />
        </>
      }
    >
      <Body>
        {problem && <SpeechProblemNotice problem={problem} />}

        <Field
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          label={t('ledger.voice.sentence')}
          placeholder={listening.isListening ? t('ledger.voice.listening') : undefined}
          value={sentence}
          onChangeText={setSentence}
          error={isTooLong ? t('problems.field.tooLong') : undefined}
        />
        {hasPreview && <SpokenEntryPreview entry={entry} onCorrect={correct} />}
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text size="small" bold ink="quiet">
            {t('ledger.voice.spokenLanguage')}
          </Text>
          <Chips
            label={t('ledger.voice.spokenLanguage')}
            value={language}
            onChange={setLanguage}
            options={LANGUAGES.map((value) => ({ value, label: t(`ledger.voice.${value}`) }))}
          />
        </View>

        {!hasPreview && (
          <>
            <Placeholder
              icon="chatbubble-ellipses-outline"
              title={t('ledger.voice.tipTitle')}
              body={translatorFor(language)('ledger.voice.tipBody')}
            />
            <Text size="small" ink="quiet" className="text-center">
              {t('ledger.voice.privacy')}
            </Text>
          </>
        )}
      </Body>
    </Screen>
  );
}

interface HoldToSpeakProps {
  isListening: boolean;
  /** Whether this is the screen's main button. It is not once there is an entry to confirm. */
  isMain: boolean;
  start: () => void;
  stop: () => void;
}

function HoldToSpeak({ isListening, isMain, start, stop }: HoldToSpeakProps): ReactNode {
  const { t } = useTranslation();
  const ink = isMain ? 'bright' : 'primary';
  const wasPressedIn = useRef(false);

  function hold(): void {
    wasPressedIn.current = true;
    start();
  }

  /** A screen reader presses without holding, so its presses start and stop in turn. */
  function press(): void {
    if (wasPressedIn.current) wasPressedIn.current = false;
    else if (isListening) stop();
    else start();
  }

  return (
    <Pressable
      role="button"
      onPressIn={hold}
      onPressOut={stop}
      pressRetentionOffset={120}
      onPress={press}
      className="min-h-16 select-none flex-row items-center justify-center gap-2 overflow-hidden rounded-2xl bg-primary-tint px-3 active:opacity-80"
    >
      {isMain && <Gradient />}
      <Icon name={isListening ? 'pulse' : 'mic'} ink={ink} size={26} />
      <Text size="lead" bold ink={ink}>
        {t(isListening ? 'ledger.voice.listening' : 'ledger.voice.hold')}
      </Text>
    </Pressable>
  );
}

/** Shown once every question but the amount is answered. */
function PreviewButtons({ entry }: { entry: PreviewedEntry }): ReactNode {
  const { contact, direction, amountPaisa, mode, date } = entry;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useShop();
  const savePartyDocument = useSavePartyDocument();
  // The id is fixed while the preview shows, so that confirming twice makes one entry.
  const [id] = useState(() => clock.newId());
  if (!contact || !direction || !mode || !date) return null;
  const spoken = { contactId: contact.id, direction, mode, date, source: 'voice' } as const;

  const edit = (): void =>
    navigation.dispatch(StackActions.replace('NewEntry', { ...spoken, amountPaisa }));
  if (amountPaisa === undefined)
    return <Button label={t('ledger.voice.typeAmount')} onPress={edit} />;

  const confirm = async (): Promise<void> => {
    if (await savePartyDocument({ ...spoken, kind: 'entry', id, amountPaisa }))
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

/** Says why nothing was heard, and offers the typed form. */
function SpeechProblemNotice({ problem }: { problem: SpeechProblem }): ReactNode {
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

interface Listening {
  isListening: boolean;
  /** Why the last attempt to listen failed. */
  problem?: SpeechProblem;
  start: () => void;
  stop: () => void;
}

function useListening(language: Language, onTranscript: (text: string) => void): Listening {
  const { speech, crashes } = useDevice();
  const [state, setState] = useState<Pick<Listening, 'isListening' | 'problem'>>({
    isListening: false,
  });
  const isRunning = useRef(false);
  useEffect(() => () => speech.stop(), [speech]);

  function onEnd(problem?: SpeechProblem): void {
    isRunning.current = false;
    setState({ isListening: false, problem });
  }

  function start(): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isListening: true });
    speech.start(language, { onTranscript, onEnd }).catch((error: unknown) => {
      crashes.report(error);
      onEnd('unavailable');
    });
  }

  return { ...state, start, stop: () => speech.stop() };
}
