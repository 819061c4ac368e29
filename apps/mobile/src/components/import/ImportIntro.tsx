import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '@/hooks/useAttempt';
import { useShareWorkbook } from '@/hooks/useShareWorkbook';
import { exportProducts } from '@/services/export/exports';
import { Body } from '../layout/Page';
import { Card } from '../ui/Card';
import { Icon, IconTile } from '../ui/Icon';
import { Placeholder } from '../ui/Placeholder';
import { Row } from '../ui/Row';

/** Says what kind of file to choose, or why the chosen one would not do. */
export function ImportIntro({ refusal }: { refusal?: string }): ReactNode {
  const { t } = useTranslation();
  const [attempt] = useAttempt();
  const shareProducts = useShareWorkbook(exportProducts);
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
        <Row
          leading={<IconTile name="download-outline" />}
          title={t('importing.intro.template')}
          subtitle={t('importing.intro.templateHint')}
          trailing={<Icon name="chevron-forward" />}
          onPress={() => attempt(shareProducts)}
        />
      </Card>
    </Body>
  );
}
