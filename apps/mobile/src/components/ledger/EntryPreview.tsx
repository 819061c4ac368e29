import type { Contact } from '@jorakhata/domain/ledger/contact';
import { DIRECTIONS, usualMode } from '@jorakhata/domain/ledger/direction';
import type { SpokenEntry } from '@jorakhata/domain/ledger/voice/spoken-entry';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { activeLinkOf } from '@/database/selectors';
import type { Correction } from '@/hooks/ledger/useSpokenEntry';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { Panel, Section } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { SpokenContact } from './SpokenContact';

const INKS = { gave: 'away', got: 'toward' } as const;

interface EntryPreviewProps {
  entry: SpokenEntry<Contact>;
  onCorrect: (correction: Correction) => void;
}

export function EntryPreview({ entry, onCorrect }: EntryPreviewProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isNarrow = useIsNarrow();
  const { contact, direction, amountPaisa } = entry;
  const isLinked = useBooks((state) => activeLinkOf(state, contact?.id) !== undefined);
  return (
    <Section title={t('ledger.voice.preview')}>
      <SpokenContact entry={entry} onPick={(contactId) => onCorrect({ contactId })} />
      <Panel>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Chips
            label={t('ledger.entry.direction')}
            value={direction}
            onChange={(chosen) => onCorrect({ direction: chosen })}
            options={DIRECTIONS.map((value) => ({ value, label: t(`ledger.${value}`) }))}
          />
          {amountPaisa !== undefined && (
            <Text size={isNarrow ? 'title' : 'figure'} bold ink={direction && INKS[direction]}>
              {format.money(amountPaisa)}
            </Text>
          )}
        </View>
        {!direction && <Notice text={t('ledger.voice.noDirection')} />}
        {amountPaisa === undefined && <Notice text={t('ledger.voice.noAmount')} />}
        {contact && direction && (
          <Text size="small" ink="quiet">
            {t(`ledger.entry.modeHint.${usualMode(contact.type, direction)}`)}
          </Text>
        )}
      </Panel>
      {isLinked && (
        <Notice
          tone="primary"
          icon="link-outline"
          text={t('ledger.voice.linked', { name: contact?.name })}
        />
      )}
    </Section>
  );
}
