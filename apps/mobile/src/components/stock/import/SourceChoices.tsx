import type { Layout, Table } from '@jorakhata/domain/stock/import/layout';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/language/dotted';
import { Card } from '../../ui/Card';
import { Chips } from '../../ui/Chips';
import { Labelled } from '../../ui/Field';
import { Placeholder } from '../../ui/Placeholder';
import { Row } from '../../ui/Row';
import { ColumnsSheet } from './ColumnsSheet';

interface SourceChoicesProps {
  tables: readonly Table[];
  layout: Layout;
  onTable: (table: Table) => void;
  onLayout: (layout: Layout) => void;
}

/** Which sheet is read, and what its columns hold. */
export function SourceChoices({
  tables,
  layout,
  onTable,
  onLayout,
}: SourceChoicesProps): ReactNode {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const choose = (): void => setChoosing(true);
  const roles = [...new Set(layout.roles)];

  return (
    <>
      {tables.length > 1 && (
        <Labelled label={t('stock.import.sheets')}>
          <Chips
            scrolls
            label={t('stock.import.sheets')}
            options={tables.map(({ name }, index) => ({ value: index, label: name }))}
            value={tables.indexOf(layout.table)}
            onChange={(index) => onTable(tables[index] ?? layout.table)}
          />
        </Labelled>
      )}
      {roles.includes('name') ? (
        <Card>
          <Row
            title={t('stock.import.columns.title')}
            subtitle={dotted(...roles.map((role) => role && t(`stock.import.column.${role}`)))}
            value={t('kit.change')}
            valueInk="primary"
            onPress={choose}
          />
        </Card>
      ) : (
        <Placeholder
          icon="grid-outline"
          title={t('stock.import.columns.ask')}
          body={t('stock.import.columns.askWhy')}
          action={{ label: t('stock.import.columns.pick'), onPress: choose }}
        />
      )}
      {isChoosing && (
        <ColumnsSheet
          layout={layout}
          onClose={(chosen) => {
            setChoosing(false);
            onLayout(chosen);
          }}
        />
      )}
    </>
  );
}
