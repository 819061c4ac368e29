import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExportProducts } from '@/hooks/useExportProducts';
import { Body } from '../layout/Page';
import { ActionRow } from '../lists/ActionRow';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Placeholder } from '../ui/Placeholder';
import { Row } from '../ui/Row';

/** Says what kind of file to choose, or why the chosen one would not do. */
export function ImportIntro({ refusal }: { refusal?: string }): ReactNode {
  const { t } = useTranslation();
  const shareProducts = useExportProducts();
  return (
    <Body>
      <Placeholder
        icon={refusal ? 'alert-circle-outline' : 'document-text-outline'}
        title={refusal ? t('importing.refused') : t('importing.intro.title')}
        body={refusal ?? t('importing.intro.body')}
      />
      <Card>
        <Row
          leading={<IconTile name="pricetag-outline" />}
          title={t('importing.intro.columns')}
          subtitle={t('importing.intro.columnsHint')}
        />
        <Row
          leading={<IconTile name="repeat-outline" />}
          title={t('importing.intro.again')}
          subtitle={t('importing.intro.againHint')}
        />
      </Card>
      <Card>
        <ActionRow
          icon="download-outline"
          label={t('importing.intro.template')}
          hint={t('importing.intro.templateHint')}
          onPress={shareProducts}
        />
      </Card>
    </Body>
  );
}
