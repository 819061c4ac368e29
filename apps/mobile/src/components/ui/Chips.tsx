import { type ReactNode, useEffect, useRef } from 'react';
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
  const { chip, chosen, other } = STYLES[useScheme()];
  const line = useRef<ScrollView>(null);
  useEffect(() => {
    if (rewindsOn !== undefined) line.current?.scrollTo({ x: 0, animated: false });
  }, [rewindsOn]);

  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-x-2 ${scrolls ? 'px-4' : 'flex-wrap'}`}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 justify-center active:opacity-60"
          >
            <Text
              size="small"
              bold
              ink={isChosen ? 'primary' : 'quiet'}
              style={[chip, isChosen ? chosen : other]}
            >
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
  if (!scrolls) return group;
  return (
    <ScrollView
      ref={line}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
    >
      {group}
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
