import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslation } from '@/providers/LanguageProvider';
import { useScheme } from '@/providers/ThemeProvider';
import { themedStyles } from '@/theme/styles';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface ChipsProps<Value> {
  /** What is being chosen, for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** One line that scrolls to the screen's edges, for filters. Otherwise the chips wrap. */
  scrolls?: boolean;
  /** A line that scrolls goes back to its start when this changes. */
  rewindsOn?: string;
}

const STYLES = themedStyles((colours) => ({
  chip: {
    textAlign: 'center',
    borderRadius: 9999,
    borderWidth: 1,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  chosen: { borderColor: colours.primary, backgroundColor: colours['primary-tint'] },
  other: { borderColor: colours.line, backgroundColor: colours.card },
}));

/** A choice of one. */
export function Chips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  scrolls,
  rewindsOn,
}: ChipsProps<Value>): ReactNode {
  // A new handler redraws no chip.
  const handler = useRef(onChange);
  useLayoutEffect(() => void (handler.current = onChange), [onChange]);
  const choose = (chosen: Value): void => handler.current(chosen);

  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-x-2 ${scrolls ? 'px-4' : 'flex-wrap'}`}
    >
      {options.map((option) => (
        <Chip key={option.value} {...option} isChosen={option.value === value} onChoose={choose} />
      ))}
    </View>
  );
  return scrolls ? <ScrollingLine rewindsOn={rewindsOn}>{group}</ScrollingLine> : group;
}

interface ChipProps<Value> {
  value: Value;
  label: string;
  isChosen: boolean;
  onChoose: (value: Value) => void;
}

function Chip<Value>({ value, label, isChosen, onChoose }: ChipProps<Value>): ReactNode {
  const { chip, chosen, other } = STYLES[useScheme()];
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      onPress={() => onChoose(value)}
      className="min-h-11 min-w-11 justify-center active:opacity-60"
    >
      <Text
        size="small"
        bold
        ink={isChosen ? 'primary' : 'quiet'}
        style={[chip, isChosen ? chosen : other]}
      >
        {label}
      </Text>
    </Tappable>
  );
}

function ScrollingLine({
  rewindsOn,
  children,
}: {
  rewindsOn?: string;
  children: ReactNode;
}): ReactNode {
  const line = useRef<ScrollView>(null);
  const offset = useRef(0);
  useLayoutEffect(() => {
    if (offset.current > 0) line.current?.scrollTo({ x: 0, animated: false });
  }, [rewindsOn]);

  return (
    <ScrollView
      ref={line}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.x)}
      className="-mx-4 shrink-0 grow-0"
    >
      {children}
    </ScrollView>
  );
}

/** The line of chips above a list, which chooses what it shows. */
export function FilterChips<Value extends string>(
  props: Omit<ChipsProps<Value>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return <Chips scrolls label={t('kit.show')} {...props} />;
}
