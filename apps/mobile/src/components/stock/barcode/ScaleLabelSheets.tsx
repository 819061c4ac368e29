import { sampleLabelFormSchema } from '@jorakhata/domain/stock/barcode/sample-form';
import {
  patternLike,
  patternsFitting,
  readScaleLabel,
} from '@jorakhata/domain/stock/barcode/scale-label';
import type { Product } from '@jorakhata/domain/stock/product';
import { type ReactNode, useState } from 'react';
import { toast } from '@/hooks/toast';
import { useAttempt } from '@/hooks/useAttempt';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { assignCode } from '@/services/stock/barcode/assign-code';
import { scalePatternsOf, type ScannedGoods } from '@/services/stock/barcode/product-codes';
import { UnitSuffix } from '../../forms/UnitSuffix';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { ProductPickerSheet } from '../ProductPickerSheet';

interface ScaleLabelSheetsProps {
  code: string;
  onPick: (goods: ScannedGoods) => void;
  onClose: () => void;
}

/** Ties a scale's item to a product. The scale's first label also teaches its layout. */
export function ScaleLabelSheets({ code, onPick, onClose }: ScaleLabelSheetsProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const [attempt] = useAttempt();
  const [sampled, setSampled] = useState<Product>();

  async function keep(product: Product, pattern: string): Promise<void> {
    const reading = readScaleLabel(pattern, code, product.unit);
    if (reading) onPick({ ...(await assignCode(shop, { product }, pattern)), reading });
    else toast.problem(t('stock.scanner.scale.notWeighed', { name: product.name }));
  }

  function choose(product: Product): void {
    const known = scalePatternsOf(shop.books.state.getState().product).map((each) => each.pattern);
    const pattern = patternLike(known, code);
    if (pattern === undefined) setSampled(product);
    else attempt(() => keep(product, pattern));
  }

  return sampled ? (
    <SampleSheet
      code={code}
      onLearnt={(pattern) => keep(sampled, pattern)}
      onClose={() => setSampled(undefined)}
    />
  ) : (
    <ProductPickerSheet title={t('stock.scanner.scale.which')} onPick={choose} onClose={onClose} />
  );
}

interface SampleSheetProps {
  code: string;
  onLearnt: (pattern: string) => Promise<void>;
  onClose: () => void;
}

function SampleSheet({ code, onLearnt, onClose }: SampleSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useSchemaForm(sampleLabelFormSchema, {
    item: '',
    kg: '',
    totalPaisa: '',
  });
  const close = useCloseGuard(formState.isDirty, onClose);
  const [problem, setProblem] = useState<'noFit' | 'unclear'>();

  const save = handleSubmit(async (sample) => {
    const [pattern, another] = patternsFitting(code, sample);
    if (pattern && !another) await onLearnt(pattern);
    else setProblem(another ? 'unclear' : 'noFit');
  });

  return (
    <Sheet
      title={t('stock.scanner.scale.sample')}
      onClose={close}
      footer={
        <>
          {problem && <Notice tone="away" text={t(`stock.scanner.scale.${problem}`, { code })} />}
          <Button label={t('kit.save')} onPress={save} />
        </>
      }
    >
      <Text ink="quiet">{t('stock.scanner.scale.sampleBody')}</Text>
      <FormField
        control={control}
        name="item"
        kind="digits"
        autoFocus
        label={t('stock.scanner.scale.item')}
      />
      <FormField
        control={control}
        name="kg"
        kind="quantity"
        label={t('stock.scanner.scale.weight')}
        trailing={<UnitSuffix unit="kg" />}
      />
      <FormField
        control={control}
        name="totalPaisa"
        kind="amount"
        label={t('stock.scanner.scale.price')}
      />
    </Sheet>
  );
}
