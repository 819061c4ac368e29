import type { Starter, TypedFigures } from '@jorakhata/domain/stock/import/starters';
import { FIXED_FACTORS } from '@jorakhata/domain/stock/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FigureProblems } from '@/hooks/stock/useStarterTicks';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/language/dotted';
import { Field } from '../../ui/Field';
import { Toggle } from '../../ui/Toggle';
import { packText } from '../wording';

interface StarterRowProps {
  starter: Starter;
  isOwned: boolean;
  /** What has been typed, once the row is ticked. */
  figures: TypedFigures | undefined;
  problems: FigureProblems;
  onChange: (figures: TypedFigures | undefined) => void;
  /** Only the row that was just ticked takes the keyboard, and not one that scrolls into view. */
  takesFocus: boolean;
}

const NOTHING_TYPED: TypedFigures = { salePricePaisa: '', costPaisa: '', stockQty: '' };

const FIELDS = [
  { name: 'salePricePaisa', text: 'price', kind: 'amount' },
  { name: 'costPaisa', text: 'cost', kind: 'amount' },
  { name: 'stockQty', text: 'stock', kind: 'quantity' },
] as const;

export function StarterRow({
  starter,
  isOwned,
  figures,
  problems,
  onChange,
  takesFocus,
}: StarterRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const title = starter.name[format.language];
  const measures = dotted(
    t('stock.import.starter.per', { unit: format.unit(starter.unit) }),
    ...starter.packs.map((pack) =>
      FIXED_FACTORS.has(pack.name)
        ? format.unit(pack.name)
        : packText(t, format, pack, starter.unit),
    ),
  );

  return (
    <>
      <Toggle
        role="checkbox"
        label={title}
        hint={isOwned ? t('stock.import.starter.owned') : measures}
        value={isOwned || figures !== undefined}
        disabled={isOwned}
        onChange={(isTicked) => onChange(isTicked ? NOTHING_TYPED : undefined)}
      />
      {figures && (
        <View key={title} className="flex-row gap-2 px-3.5 pb-3">
          {FIELDS.map(({ name, text, kind }) => (
            <View key={name} className={kind === 'amount' ? 'flex-[4]' : 'flex-[3]'}>
              <Field
                kind={kind}
                label={t(`stock.import.starter.${text}`)}
                aria-label={dotted(title, t(`stock.import.starter.${text}`))}
                autoFocus={takesFocus && text === 'price' && figures === NOTHING_TYPED}
                hint={kind === 'quantity' ? format.unit(starter.unit, 0) : undefined}
                value={figures[name]}
                error={problems[name] && t(`problems.field.${problems[name]}`)}
                onChangeText={(typed) => onChange({ ...figures, [name]: typed })}
              />
            </View>
          ))}
        </View>
      )}
    </>
  );
}
