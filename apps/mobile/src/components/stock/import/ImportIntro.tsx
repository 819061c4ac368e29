import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExportProducts } from '@/hooks/stock/useExportProducts';
import { Body } from '../../layout/Page';
import { ActionRow } from '../../ui/ActionRow';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Placeholder } from '../../ui/Placeholder';
import { Row } from '../../ui/Row';

/** Says what kind of file to choose, or why the chosen one would not do. */
export function ImportIntro({ refusal }: { refusal?: string }): ReactNode {
  const { t } = useTranslation();
  const shareProducts = useExportProducts();
  return (
    <Body>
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
