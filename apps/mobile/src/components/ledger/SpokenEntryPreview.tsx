import { CONTACT_TYPES } from '@jorakhata/domain/ledger/contact';
import { DIRECTIONS } from '@jorakhata/domain/ledger/direction';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { activeLinkOf } from '@/database/selectors';
import type { PreviewedEntry, SpokenEntryCorrection } from '@/hooks/ledger/useSpokenEntry';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useToday } from '@/hooks/useToday';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { addContact } from '@/services/ledger/contacts';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card, Panel, Section } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { DayField } from '../ui/DayField';
import { Menu } from '../ui/Menu';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { PartySheet } from './PartySheet';
import { entryModeOptions, typeAndPhone } from './wording';

const INKS = { gave: 'away', got: 'toward' } as const;

interface SpokenEntryPreviewProps {
  entry: PreviewedEntry;
  onCorrect: (correction: SpokenEntryCorrection) => void;
}

export function SpokenEntryPreview({ entry, onCorrect }: SpokenEntryPreviewProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const { contact, direction, amountPaisa, mode, date } = entry;
  const isLinked = useBooks((state) => activeLinkOf(state, contact?.id) !== undefined);
  // On a small phone the date field is out of view, so the title names any day but today.
  const otherDay = date !== undefined && date !== today && format.day(date, today);
  return (
    <Section title={joinWithDots(t('ledger.voice.preview'), otherDay)}>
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
          <View>
            <Chips
              label={t('ledger.entry.mode')}
              value={mode}
              onChange={(chosen) => onCorrect({ mode: chosen })}
              options={entryModeOptions(t, contact.type)}
            />
            {mode ? (
              <Text size="small" ink="quiet">
                {t(`ledger.entry.modeHint.${mode}`)}
              </Text>
            ) : (
              <Notice text={t('ledger.voice.noMode')} />
            )}
          </View>
        )}
        {contact && !date && (
          <Notice
            text={t('ledger.voice.noDate')}
            action={{ label: format.day(today, today), onPress: () => onCorrect({ date: today }) }}
          />
        )}
        {contact && (
          <DayField
            label={t('kit.date')}
            value={date ?? today}
            onChange={(chosen) => onCorrect({ date: chosen })}
          />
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

const MOST_CANDIDATES = 8;
const TYPE_ICONS = {
  customer: 'person-outline',
  supplier: 'storefront-outline',
  personal: 'people-outline',
} as const;

interface SpokenContactProps {
  entry: PreviewedEntry;
  onPick: (contactId: string) => void;
}

/** Shows the contact that a sentence names, or lets the user choose or create one. */
function SpokenContact({
  entry: { contact, candidates, newName },
  onPick,
}: SpokenContactProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const [isChoosing, setChoosing] = useState(false);
  const listed = contact ? [contact] : candidates.slice(0, MOST_CANDIDATES);

  return (
    <>
      {newName !== undefined && <Notice text={t('ledger.voice.unknownName', { name: newName })} />}
      {!contact && newName === undefined && (
        <Notice
          icon="help-circle-outline"
          text={t(listed.length > 0 ? 'ledger.voice.whichOne' : 'ledger.voice.noName')}
        />
      )}
      {listed.length > 0 && (
        <Card>
          {listed.map((each) => (
            <Row
              key={each.id}
              leading={<Avatar name={each.name} />}
              title={each.name}
              subtitle={joinWithDots(
                typeAndPhone(t, format, each),
                each.archived && t('ledger.filter.archived'),
              )}
              value={t(contact ? 'ledger.voice.change' : 'ledger.voice.choose')}
              valueInk="primary"
              onPress={() => (contact ? setChoosing(true) : onPick(each.id))}
            />
          ))}
        </Card>
      )}
      {newName !== undefined && (
        <Menu
          title={t('ledger.voice.createAs', { name: newName })}
          opener={(open) => (
            <Button
              look="tinted"
              shape="compact"
              icon="person-add-outline"
              label={t('ledger.voice.createContact')}
              onPress={open}
            />
          )}
          choices={CONTACT_TYPES.map((type) => ({
            icon: TYPE_ICONS[type],
            label: t(`ledger.type.${type}`),
            onPress: () => addContact(shop, { name: newName, type }).then(onPick),
          }))}
        />
      )}
      {!contact && (
        <Button
          look="outline"
          shape="compact"
          label={t(listed.length > 0 ? 'ledger.voice.someoneElse' : 'ledger.voice.chooseContact')}
          onPress={() => setChoosing(true)}
        />
      )}
      {isChoosing && (
        <PartySheet
          type="customer"
          title={t('ledger.voice.chooseContact')}
          onPick={({ id }) => onPick(id)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
