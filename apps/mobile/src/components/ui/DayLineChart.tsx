import type { Day } from '@jorakhata/domain/calendar';
import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { useColours } from '@/providers/ThemeProvider';
import { Text } from './Text';

const HEIGHT = 96;
const MARGIN = 10;
const RULES = [0, HEIGHT / 2, HEIGHT];

interface DayLineChartProps {
  label: string;
  /** Oldest first. */
  points: readonly { day: Day; value: number }[];
  formatValue: (value: number) => string;
}

/** A line chart by day, with its range written out. Negative values are drawn as zero. */
export function DayLineChart({ label, points, formatValue }: DayLineChartProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const values = points.map(({ value }) => value);
  const highest = Math.max(...values);
  const axisDays = [0, points.length >> 1, -1].flatMap((index) => points.at(index)?.day ?? []);

  return (
    <View className="gap-1">
      <Text role="heading" bold>
        {label}
      </Text>
      <Text size="small" ink="quiet">
        {t('stock.page.range', {
          lowest: formatValue(Math.min(...values)),
          highest: formatValue(highest),
        })}
      </Text>
      <Area shares={values.map((value) => Math.max(value, 0) / Math.max(highest, 1))} />
      <View aria-hidden className="flex-row justify-between">
        {axisDays.map((day, index) => (
          <Text key={index} size="caption" ink="quiet">
            {format.date(day, 'd MMM')}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** Drawn one unit to a day and stretched to fit, so that it need not wait to be measured. */
function Area({ shares }: { shares: readonly number[] }): ReactNode {
  const { primary, line } = useColours();
  const fade = useId();
  const width = shares.length - 1;
  const course = `M${shares.map((share, day) => `${day} ${(1 - share) * HEIGHT}`).join('L')}`;
  const stroke = { fill: 'none', vectorEffect: 'non-scaling-stroke' } as const;
  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT + 2 * MARGIN}
      viewBox={`0 ${-MARGIN} ${width} ${HEIGHT + 2 * MARGIN}`}
      preserveAspectRatio="none"
    >
      <Defs>
        <LinearGradient id={fade} x2={0} y2={1}>
          <Stop offset={0} stopColor={primary} stopOpacity={0.3} />
          <Stop offset={1} stopColor={primary} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path {...stroke} d={RULES.map((y) => `M0 ${y}H${width}`).join('')} stroke={line} />
      <Path d={`${course}V${HEIGHT}H0Z`} fill={`url(#${fade})`} />
      <Path {...stroke} d={course} stroke={primary} strokeWidth={2} strokeLinejoin="round" />
    </Svg>
  );
}
