import type { PartyDocument } from '@jorakhata/domain/documents/document';
import { termsOf } from '@jorakhata/domain/trade/disclosure';
import { termsTotal } from '@jorakhata/domain/trade/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { useToday } from '@/hooks/useToday';
import { proposalText } from '@/services/trade/wording';
import { Card, Section } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Row } from '../ui/Row';

interface OriginalCardProps {
  original: PartyDocument;
  isReversed: boolean;
}

/** The user's own record that a counter-entry points to. */
export function OriginalCard({ original, isReversed }: OriginalCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const openDocument = useOpenDocument();
  const terms = termsOf(original, new Map());
  return (
    <Section title={t(isReversed ? 'trade.terms.reverses' : 'trade.terms.corrects')}>
      <Card>
        <Row
          leading={<IconTile name="document-text-outline" />}
          title={proposalText(t, { terms, role: 'author' })}
          subtitle={format.day(terms.date, today)}
          value={format.money(termsTotal(terms))}
          onPress={() => openDocument(original)}
        />
      </Card>
    </Section>
  );
}
