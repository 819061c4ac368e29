import type { Contact } from '@jorakhata/domain/ledger/contact';
import { matchKey, wordMatcher } from '@jorakhata/domain/text/search';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/language/dotted';
import { unlinkedContacts } from '@/services/trade/invitations';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { Placeholder } from '../../ui/Placeholder';
import { Row } from '../../ui/Row';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';

const MOST_SHOWN = 20;

interface UnlinkedContactsSheetProps {
  title: string;
  /** Rows for someone who is not in the books yet. */
  children: ReactNode;
  onPick: (contact: Contact) => void;
  onClose: () => void;
}

export function UnlinkedContactsSheet({
  title,
  children,
  onPick,
  onClose,
}: UnlinkedContactsSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const contact = useBooks((state) => state.contact);
  const link = useBooks((state) => state.link);
  const keyed = useMemo(
    () =>
      unlinkedContacts({ contact, link }).map((each) => ({
        each,
        key: matchKey(`${each.name} ${each.phone ?? ''}`),
      })),
    [contact, link],
  );
  const matches = wordMatcher(query.replaceAll('-', ' '));
  const found = keyed.filter(({ key }) => matches(key)).slice(0, MOST_SHOWN);

  return (
    <Sheet title={title} onClose={onClose}>
      <Card>{children}</Card>
      {keyed.length > 0 && (
        <SearchField label={t('ledger.search')} value={query} onChangeText={setQuery} />
      )}
      <Card>
        {found.map(({ each }) => (
          <Row
            key={each.id}
            leading={<Avatar name={each.name} />}
            title={each.name}
            subtitle={dotted(t(`ledger.type.${each.type}`), each.phone && format.phone(each.phone))}
            onPress={() => onPick(each)}
          />
        ))}
      </Card>
      {keyed.length > 0 && found.length === 0 && (
        <Placeholder icon="search-outline" title={t('ledger.noMatch')} />
      )}
    </Sheet>
  );
}
