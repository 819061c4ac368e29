import { CHOOSABLE_ROLES } from '@jorakhata/domain/stock/import/headings';
import {
  assignColumnRole,
  type Layout,
  type Table,
  TOP_ROWS,
} from '@jorakhata/domain/stock/import/layout';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/providers/LanguageProvider';
import { columnTitle, unusedColumnsText } from '@/services/stock/import/problem-text';
import { ActionRow } from '../ui/ActionRow';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Labelled } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Placeholder } from '../ui/Placeholder';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface ImportSourceChoicesProps {
  tables: readonly Table[];
  layout: Layout;
  onTable: (table: Table) => void;
  onLayout: (layout: Layout) => void;
}

/** Which sheet is read, and what its columns hold. */
export function ImportSourceChoices({
  tables,
  layout,
  onTable,
  onLayout,
}: ImportSourceChoicesProps): ReactNode {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const choose = (): void => setChoosing(true);
  const roles = [...new Set(layout.roles)];
  const unused = useMemo(() => unusedColumnsText(t, layout), [t, layout]);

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
            subtitle={joinWithDots(
              ...roles.map((role) => role && t(`stock.import.column.${role}`)),
            )}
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
      {unused && roles.includes('name') && (
        <Notice text={unused} action={{ label: t('stock.import.columns.use'), onPress: choose }} />
      )}
      <StockOrSizeQuestion layout={layout} onLayout={onLayout} />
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

const UNUSED = 'unused';
const SAMPLES = 2;

function samplesOf({ table, firstRow }: Layout, column: number): string {
  const cells = table.rows.slice(firstRow, firstRow + TOP_ROWS).map((row) => row[column]);
  return joinWithDots(...[...new Set(cells)].filter(Boolean).slice(0, SAMPLES));
}

const UNCLEAR_COLUMN_ROLES = ['option', 'stock'] as const;

function StockOrSizeQuestion({
  layout,
  onLayout,
}: Pick<ImportSourceChoicesProps, 'layout' | 'onLayout'>): ReactNode {
  const { t } = useTranslation();
  const column = layout.unclearColumn;
  if (column === undefined) return null;
  return (
    <>
      <View className="gap-1 px-1">
        <Text size="lead" bold>
          {t('stock.import.stockOrSize.ask', { column: columnTitle(t, layout, column) })}
        </Text>
        <Text ink="quiet">{samplesOf(layout, column)}</Text>
      </View>
      <Card>
        {UNCLEAR_COLUMN_ROLES.map((role) => (
          <ActionRow
            key={role}
            icon={role === 'stock' ? 'cube-outline' : 'pricetag-outline'}
            label={t(`stock.import.stockOrSize.${role}`)}
            hint={t(`stock.import.stockOrSize.${role}Hint`)}
            onPress={() => onLayout(assignColumnRole(layout, column, role))}
          />
        ))}
      </Card>
    </>
  );
}

interface ColumnsSheetProps {
  layout: Layout;
  onClose: (chosen: Layout) => void;
}

/** Lets the user say what each column holds. The file is read again only once, when it closes. */
function ColumnsSheet({ layout: given, onClose }: ColumnsSheetProps): ReactNode {
  const { t } = useTranslation();
  const [layout, setLayout] = useState(given);
  const [openColumn, setOpenColumn] = useState<number>();
  const close = (): void => onClose(layout);

  return (
    <Sheet
      title={t('stock.import.columns.title')}
      onClose={close}
      footer={<Button label={t('kit.done')} onPress={close} />}
    >
      <Text ink="quiet">{t('stock.import.columns.askHint')}</Text>
      <Card>
        {layout.roles.map((role, column) => {
          const title = columnTitle(t, layout, column);
          const offered = new Set([...CHOOSABLE_ROLES, given.roles[column], undefined]);
          const labelOf = (each: typeof role): string =>
            each ? t(`stock.import.column.${each}`) : t('stock.import.columns.unused');
          return (
            <View key={column}>
              <Row
                title={title}
                subtitle={samplesOf(layout, column)}
                trailing={
                  <Pill
                    tone={role ? 'primary' : 'quiet'}
                    icon={column === openColumn ? 'chevron-up' : 'chevron-down'}
                    label={labelOf(role)}
                  />
                }
                onPress={() => setOpenColumn(column === openColumn ? undefined : column)}
              />
              {column === openColumn && (
                <View className="px-3.5 pb-2">
                  <Chips
                    label={title}
                    options={[...offered].map((each) => ({
                      value: each ?? UNUSED,
                      label: labelOf(each),
                    }))}
                    value={role ?? UNUSED}
                    onChange={(chosen) => {
                      const chosenRole = [...offered].find((each) => each === chosen);
                      setLayout(assignColumnRole(layout, column, chosenRole));
                      setOpenColumn(undefined);
                    }}
                  />
                </View>
              )}
            </View>
          );
        })}
      </Card>
    </Sheet>
  );
}
