import type { Contact } from '@jorakhata/domain/ledger/contact';
import { entryRemovalOf } from '@jorakhata/domain/ledger/entry-move';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, use, useState } from 'react';
import { activeLinkOf } from '@/database/selectors';
import { toast } from '@/hooks/toast';
import { useCorrections } from '@/hooks/trade/useCorrections';
import { AskAboutDuplicateContext } from '@/hooks/trade/useSavePartyDocument';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useStored } from '@/hooks/useHistory';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { moveEntry } from '@/services/ledger/move-entry';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { PartySheet } from './PartySheet';

interface MoveEntryButtonProps {
  entryId: string;
  hasUnsavedEdits?: boolean;
}

/** Moves a saved entry to the right contact, and goes back. Hidden if the entry cannot move. */
export function MoveEntryButton({ entryId, hasUnsavedEdits }: MoveEntryButtonProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const navigation = useNavigation();
  const askAboutDuplicate = use(AskAboutDuplicateContext);
  const [isChoosing, setChoosing] = useState(false);
  const [to, setTo] = useState<Contact>();
  const stored = useStored('document', entryId);
  const entry = stored?.kind === 'entry' ? stored : undefined;
  const corrections = useCorrections(entryId);
  const from = useBooks((state) => state.contact.get(entry?.contactId ?? ''));
  const isFromLinked = useBooks((state) => activeLinkOf(state, from?.id) !== undefined);
  const isToLinked = useBooks((state) => activeLinkOf(state, to?.id) !== undefined);
  const removal = entry && corrections && entryRemovalOf(entry, corrections, isFromLinked);
  if (!removal || !from) return null;

  async function move({ id, name }: Contact): Promise<void> {
    setTo(undefined);
    if (!(await moveEntry(shop, entryId, id, askAboutDuplicate))) return;
    navigation.goBack();
    toast.done(t('ledger.entry.move.done', { to: name }));
  }

  const title = t('ledger.entry.move.title');
  return (
    <>
      <Button
        look="outline"
        shape="compact"
        icon="people-outline"
        label={title}
        onPress={() =>
          hasUnsavedEdits ? toast.problem(t('ledger.entry.move.saveFirst')) : setChoosing(true)
        }
      />
      {isChoosing && (
        <PartySheet
          type={from.type}
          title={title}
          onPick={(picked) => setTo(picked.id === from.id ? undefined : picked)}
          onClose={() => setChoosing(false)}
        />
      )}
      {to && (
        <Sheet
          title={t('ledger.entry.move.question', {
            amount: format.money(entry.amountPaisa),
            to: to.name,
          })}
          onClose={() => setTo(undefined)}
          footer={<Button label={t('ledger.entry.move.yes')} onPress={() => move(to)} />}
        >
          <Text ink="quiet">{t(`ledger.entry.move.${removal}`, { from: from.name })}</Text>
          {isToLinked && (
            <Notice
              tone="primary"
              icon="link-outline"
              text={t('ledger.entry.linked', { name: to.name })}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
