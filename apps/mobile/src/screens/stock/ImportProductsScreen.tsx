import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { ImportPreview } from '@/components/stock/ImportPreview';
import { ImportSourceChoices } from '@/components/stock/ImportSourceChoices';
import { UndoImportCard } from '@/components/stock/UndoImportCard';
import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { Card, Panel } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Placeholder, Spinner } from '@/components/ui/Placeholder';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useExportProducts } from '@/hooks/stock/useExportProducts';
import { useImportFile } from '@/hooks/stock/useImportFile';
import { useImportPlan } from '@/hooks/stock/useImportPlan';
import { toast } from '@/hooks/toast';
import { useAttempt } from '@/hooks/useAttempt';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useTranslation } from '@/providers/LanguageProvider';

export function ImportProductsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [attempt] = useAttempt();
  const { file, pick, chooseTable, setLayout } = useImportFile();
  const { plan, replacing, setReplacing, progress, save } = useImportPlan(file);
  const count = plan?.steps.filter(({ result }) => result !== 'unchanged').length ?? 0;
  const naming = { title: t('stock.import.title'), subtitle: file?.name };

  function leave(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  async function finish(): Promise<void> {
    await save();
    toast.done(t('stock.import.done', { count }));
    leave();
  }

  const fraction = progress ?? file?.progress;
  if (fraction !== undefined) {
    const label = t(progress === undefined ? 'stock.import.reading' : 'stock.import.saving');
    return (
      <Screen {...naming}>
        <ImportProgress label={label} fraction={fraction} />
      </Screen>
    );
  }

  if (!file?.layout) {
    const label = t(file ? 'stock.import.chooseAnother' : 'stock.import.choose');
    return (
      <Screen
        {...naming}
        footer={<Button icon="folder-open-outline" label={label} onPress={pick} />}
      >
        <ImportIntro refusal={file?.refusal} onUndone={leave} />
      </Screen>
    );
  }

  const choices = (
    <ImportSourceChoices
      tables={file.tables}
      layout={file.layout}
      onTable={(table) => attempt(() => chooseTable(table))}
      onLayout={(layout) => attempt(() => setLayout(layout))}
    />
  );
  return (
    <Screen
      {...naming}
      actions={
        <IconButton
          look="header"
          icon="folder-open-outline"
          label={t('stock.import.chooseAnother')}
          onPress={pick}
        />
      }
      footer={
        plan && (
          <Button
            label={count > 0 ? t('stock.import.start', { count }) : t('stock.import.nothing')}
            disabled={count === 0}
            onPress={finish}
          />
        )
      }
    >
      {plan ? (
        <ImportPreview plan={plan} replacing={replacing} onReplacing={setReplacing}>
          {choices}
        </ImportPreview>
      ) : (
        <Body>{choices}</Body>
      )}
    </Screen>
  );
}

/** Says what kind of file to choose, or why the chosen one would not do. */
function ImportIntro({ refusal, onUndone }: { refusal?: string; onUndone: () => void }): ReactNode {
  const { t } = useTranslation();
  const shareProducts = useExportProducts();
  return (
    <Body>
      {!refusal && <UndoImportCard onUndone={onUndone} />}
      <Placeholder
        icon={refusal ? 'alert-circle-outline' : 'document-text-outline'}
        title={refusal ? t('stock.import.refused') : t('stock.import.intro.title')}
        body={refusal ?? t('stock.import.intro.body')}
      />
      <Card>
        <Row
          leading={<IconTile name="pricetag-outline" />}
          title={t('stock.import.intro.columns')}
          subtitle={t('stock.import.intro.columnsHint')}
        />
        <Row
          leading={<IconTile name="repeat-outline" />}
          title={t('stock.import.intro.again')}
          subtitle={t('stock.import.intro.againHint')}
        />
      </Card>
      <Card>
        <ActionRow
          icon="download-outline"
          label={t('stock.import.intro.template')}
          hint={t('stock.import.intro.templateHint')}
          onPress={shareProducts}
        />
      </Card>
    </Body>
  );
}

/** The spinner is native, so it keeps turning while parsing or a commit blocks the bar. */
function ImportProgress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  useKeepAwake();
  return (
    <Body>
      <Panel>
        <Spinner atOnce />
        <Text size="lead" bold className="text-center">
          {label}
        </Text>
        <ProgressBar label={label} fraction={fraction} />
      </Panel>
    </Body>
  );
}
