import type { Day } from '@jorakhata/domain/calendar';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { useColours } from '@/providers/ThemeProvider';
import { Text } from './Text';

const HEIGHT = 96;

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
  const { primary, line } = useColours();
  const [width, setWidth] = useState(0);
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
      <View
        aria-hidden
        pointerEvents="none"
        className="h-[116px] overflow-hidden pt-2"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <LineChart
            areaChart
            adjustToWidth
            disableScroll
            hideDataPoints
            hideYAxisText
            data={values.map((value) => ({ value: Math.max(value, 0) }))}
            width={width}
            height={HEIGHT}
            maxValue={Math.max(highest, 1)}
            noOfSections={2}
            initialSpacing={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisColor={line}
            rulesColor={line}
            color={primary}
            startFillColor={primary}
            endFillColor={primary}
            startOpacity={0.3}
            endOpacity={0.02}
          />
        )}
      </View>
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
