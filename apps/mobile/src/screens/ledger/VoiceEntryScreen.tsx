import { MAX_SENTENCE_LENGTH } from '@jorakhata/domain/ledger/voice/spoken-entry';
import { LANGUAGES } from '@jorakhata/domain/text/language';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { EntryPreview } from '@/components/ledger/EntryPreview';
import { HoldToSpeak } from '@/components/ledger/HoldToSpeak';
import { PreviewButtons } from '@/components/ledger/PreviewButtons';
import { SpeechTrouble } from '@/components/ledger/SpeechTrouble';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Placeholder } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import { useListening } from '@/hooks/ledger/useListening';
import { useSpokenEntry } from '@/hooks/ledger/useSpokenEntry';
import { useFormat } from '@/hooks/useFormat';
import { translatorFor } from '@/language/i18n';

export function VoiceEntryScreen(): ReactNode {
  const { t } = useTranslation();
  const [language, setLanguage] = useState(useFormat().language);
  const { sentence, setSentence, entry, correct } = useSpokenEntry();
  const { problem, ...listening } = useListening(language, setSentence);
  const { contact, direction, amountPaisa } = entry;
  const isTooLong = sentence.length > MAX_SENTENCE_LENGTH;
  const hasPreview = sentence.trim() !== '' && !isTooLong && !listening.isListening;

  return (
    <Screen
      title={t('ledger.byVoice')}
      footer={
        <>
          {hasPreview && contact && direction && (
            <PreviewButtons contact={contact} direction={direction} amountPaisa={amountPaisa} />
          )}
          <HoldToSpeak {...listening} isMain={!hasPreview} />
        </>
      }
    >
      <Body>
        {problem && <SpeechTrouble problem={problem} />}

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
        {hasPreview && <EntryPreview entry={entry} onCorrect={correct} />}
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
