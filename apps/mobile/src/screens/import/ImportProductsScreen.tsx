import type { Table } from '@jorakhata/domain/import/layout';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportIntro } from '@/components/import/ImportIntro';
import { ImportPreview } from '@/components/import/ImportPreview';
import { SourceChoices } from '@/components/import/SourceChoices';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Placeholder, Spinner } from '@/components/ui/Placeholder';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useImportFile } from '@/hooks/import/useImportFile';
import { useImportPlan } from '@/hooks/import/useImportPlan';
import { toast } from '@/hooks/toast';
import { refusalText } from '@/services/import/problem-text';

export function ImportProductsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { file, pick, chooseTable, setLayout } = useImportFile();
  const { plan, replacesStock, setReplacesStock, progress, save } = useImportPlan(file?.layout);
  const count = plan?.steps.filter(({ result }) => result !== 'unchanged').length ?? 0;
  const naming = { title: t('importing.title'), subtitle: file?.name };

  function showTable(table: Table): void {
    const refusal = chooseTable(table);
    if (refusal) toast.problem(refusalText(t, refusal));
  }

  async function finish(): Promise<void> {
    await save();
    toast.done(t('importing.done', { count }));
    if (navigation.isFocused()) navigation.goBack();
  }

  if (progress !== undefined) {
    return (
      <Screen {...naming}>
        <Body>
          <Placeholder icon="cube-outline" title={t('importing.saving')} />
          <ProgressBar label={t('importing.saving')} fraction={progress} />
        </Body>
      </Screen>
    );
  }

  if (!file?.layout) {
    const refusal = file?.refusal && refusalText(t, file.refusal);
    const label = refusal ? t('importing.chooseAnother') : t('importing.choose');
    return (
      <Screen
        {...naming}
        footer={<Button icon="folder-open-outline" label={label} onPress={pick} />}
      >
        {file && !refusal ? <Spinner /> : <ImportIntro refusal={refusal} />}
      </Screen>
    );
  }

  const choices = (
    <SourceChoices
      tables={file.tables}
      layout={file.layout}
      onTable={showTable}
      onLayout={setLayout}
    />
  );
  return (
    <Screen
      {...naming}
      actions={
        <IconButton
          look="header"
          icon="folder-open-outline"
          label={t('importing.chooseAnother')}
          onPress={pick}
        />
      }
      footer={
        plan && (
          <Button
            label={count > 0 ? t('importing.start', { count }) : t('importing.nothing')}
            disabled={count === 0}
            onPress={finish}
          />
        )
      }
    >
      {plan ? (
        <ImportPreview plan={plan} replacesStock={replacesStock} onReplacesStock={setReplacesStock}>
          {choices}
        </ImportPreview>
      ) : (
        <Body>{choices}</Body>
      )}
    </Screen>
  );
}
