import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { ImportIntro } from '@/components/stock/import/ImportIntro';
import { ImportPreview } from '@/components/stock/import/ImportPreview';
import { ImportProgress } from '@/components/stock/import/ImportProgress';
import { SourceChoices } from '@/components/stock/import/SourceChoices';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useImportFile } from '@/hooks/stock/useImportFile';
import { useImportPlan } from '@/hooks/stock/useImportPlan';
import { toast } from '@/hooks/toast';
import { useAttempt } from '@/hooks/useAttempt';

export function ImportProductsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [attempt] = useAttempt();
  const { file, pick, chooseTable, setLayout } = useImportFile();
  const { plan, replacesStock, setReplacesStock, progress, save } = useImportPlan(file);
  const count = plan?.steps.filter(({ result }) => result !== 'unchanged').length ?? 0;
  const naming = { title: t('stock.import.title'), subtitle: file?.name };

  async function finish(): Promise<void> {
    await save();
    toast.done(t('stock.import.done', { count }));
    if (navigation.isFocused()) navigation.goBack();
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
        <ImportIntro refusal={file?.refusal} />
      </Screen>
    );
  }

  const choices = (
    <SourceChoices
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
        <ImportPreview plan={plan} replacesStock={replacesStock} onReplacesStock={setReplacesStock}>
          {choices}
        </ImportPreview>
      ) : (
        <Body>{choices}</Body>
      )}
    </Screen>
  );
}
