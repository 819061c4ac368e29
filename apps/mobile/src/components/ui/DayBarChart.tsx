import type { ReactNode } from 'react';
import { View } from 'react-native';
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
/** A day with nothing still shows a stub. */
const LEAST_SHARE = 0.04;
/** An alpha for a palette colour. */
const FADED = '66';

/** A bar for each day. A tap anywhere in a day's column chooses it, however low its bar. */
export function DayBarChart({ label, bars, chosen, onChoose }: DayBarChartProps): ReactNode {
  const highest = Math.max(1, ...bars.map(({ value }) => value));
  return (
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
          <Bar share={bar.value / highest} isChosen={index === chosen} />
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
  );
}

function Bar({ share, isChosen }: { share: number; isChosen: boolean }): ReactNode {
  const { primary } = useColours();
  const height = Math.max(share, LEAST_SHARE) * HEIGHT;
  return (
    <View
      className="mx-[4.5px] mb-1 self-stretch rounded-md"
      style={{
        height,
        marginTop: HEIGHT - height,
        backgroundColor: isChosen ? primary : primary + FADED,
      }}
    />
  );
}
