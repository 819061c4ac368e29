import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useColours } from '@/providers/ThemeProvider';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface DayBar {
  value: number;
  /** A word or two under the bar. */
  label: string;
  /** The day and its figure, for a screen reader. */
  description: string;
}

interface DayBarChartProps {
  label: string;
  bars: readonly DayBar[];
  chosen: number;
  onChoose: (index: number) => void;
}

const HEIGHT = 84;
const GAP = 9;
/** A day with nothing still shows a stub. */
const LEAST_SHARE = 0.04;
/** An alpha for a palette colour. */
const FADED = '66';

/** A bar for each day. A tap anywhere in a day's column chooses it, however low its bar. */
export function DayBarChart({ label, bars, chosen, onChoose }: DayBarChartProps): ReactNode {
  const { primary } = useColours();
  const [width, setWidth] = useState(0);
  const highest = Math.max(1, ...bars.map(({ value }) => value));
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View aria-hidden className="absolute inset-0 overflow-hidden" style={{ left: GAP / 2 }}>
        {width > 0 && (
          <BarChart
            data={bars.map(({ value }, index) => ({
              value: Math.max(value / highest, LEAST_SHARE) * HEIGHT,
              frontColor: index === chosen ? primary : primary + FADED,
            }))}
            width={width}
            height={HEIGHT}
            maxValue={HEIGHT}
            barWidth={width / bars.length - GAP}
            barBorderRadius={6}
            spacing={GAP}
            initialSpacing={0}
            endSpacing={0}
            yAxisExtraHeight={0}
            yAxisLabelWidth={0}
            xAxisThickness={0}
            yAxisThickness={0}
            hideYAxisText
            hideRules
            disableScroll
            disablePress
          />
        )}
      </View>
      <View role="radiogroup" aria-label={label} className="flex-row">
        {bars.map((bar, index) => (
          <Tappable
            key={bar.label}
            role="radio"
            aria-checked={index === chosen}
            aria-label={bar.description}
            onPress={() => onChoose(index)}
            className="flex-1 items-center active:opacity-60"
          >
            <View style={{ height: HEIGHT + 4 }} />
            <Text
              size="caption"
              bold={index === chosen}
              ink={index === chosen ? 'primary' : 'quiet'}
              numberOfLines={1}
            >
              {bar.label}
            </Text>
          </Tappable>
        ))}
      </View>
    </View>
  );
}
