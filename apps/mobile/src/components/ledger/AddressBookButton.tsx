import { parsePhone } from '@jorakhata/domain/text/phone';
import { type ReactNode, useState } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useDevice } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

interface Picked {
  name: string;
  /** Written as the user would type it. */
  phone?: string;
}

export function AddressBookButton({ onPick }: { onPick: (picked: Picked) => void }): ReactNode {
  const { t } = useTranslation();
  const { addressBook } = useDevice();
  const format = useFormat();
  const [problem, setProblem] = useState<'contactsDenied' | 'noMobile'>();
  const [choices, setChoices] = useState<Required<Picked>[]>();

  async function pick(): Promise<void> {
    setProblem(undefined);
    const person = await addressBook.pick();
    if (!person) return;
    if (person === 'denied') return setProblem('contactsDenied');

    // An address book often holds one number several times, written in different ways.
    const mobiles = new Set(person.phones.flatMap((written) => parsePhone(written) ?? []));
    const found = [...mobiles].map((phone) => ({ name: person.name, phone: format.phone(phone) }));
    if (found.length > 1) setChoices(found);
    else onPick(found[0] ?? { name: person.name });
    if (found.length === 0) setProblem('noMobile');
  }

  return (
    <>
      <Button
        look="tinted"
        shape="compact"
        icon="people-outline"
        label={t('ledger.sharing.pickContact')}
        onPress={pick}
      />
      {problem && <Notice text={t(`ledger.sharing.${problem}`)} />}
      {choices && (
        <Sheet title={t('ledger.sharing.whichNumber')} onClose={() => setChoices(undefined)}>
          <Card>
            {choices.map((choice) => (
              <Row
                key={choice.phone}
                leading={<IconTile name="call-outline" />}
                title={choice.phone}
                subtitle={choice.name}
                onPress={() => {
                  setChoices(undefined);
                  onPick(choice);
                }}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
