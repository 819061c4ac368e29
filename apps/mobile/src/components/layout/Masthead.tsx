import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../ui/Gradient';
import { Text } from '../ui/Text';

export interface MastheadProps {
  title: string;
  subtitle?: string;
  /** A field in the title's place. The title is then for screen readers alone. */
  titleField?: ReactNode;
  leading: ReactNode;
  /** Header buttons at the end of the title's line. */
  actions?: ReactNode;
  /** Figures or a search field under the title. */
  children?: ReactNode;
  /** Takes as little height as it can, which leaves more for a list. */
  isDense?: boolean;
}

const LONGEST_LARGE_TITLE = 24;

/** The gradient header with its rounded foot. */
export function Masthead({
  title,
  subtitle,
  titleField,
  leading,
  actions,
  children,
  isDense = false,
}: MastheadProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View
      className={`overflow-hidden rounded-b-3xl bg-sky px-4 ${isDense ? 'gap-2 pb-3' : 'gap-3 pb-4'}`}
      style={{ paddingTop: top + (isDense ? 8 : 16) }}
    >
      <Gradient />
      <View className="flex-row items-center gap-3">
        {leading}
        <View className="flex-1">
          <Text
            role="heading"
            size={isDense || title.length > LONGEST_LARGE_TITLE ? 'lead' : 'title'}
            bold
            ink="bright"
            numberOfLines={2}
            className={titleField ? 'absolute left-4 top-4 h-px w-px overflow-hidden' : ''}
          >
            {title}
          </Text>
          {titleField}
          {subtitle !== undefined && (
            <Text size="small" ink="bright" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

/** Figures side by side in the masthead. Crore amounts on a narrow phone take smaller type. */
export function MastheadFigures({
  figures,
}: {
  figures: readonly { label: string; value: string }[];
}): ReactNode {
  const room = Math.min(useWindowDimensions().width, 430) / figures.length - 44;
  const pointsPerCharacter = room / Math.max(...figures.map(({ value }) => value.length));
  const smaller = pointsPerCharacter >= 8.5 ? 'body' : 'caption';
  return (
    <View className="flex-row gap-2">
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          className="flex-1 rounded-2xl bg-shade px-3 py-2.5"
        >
          <Text size="small" ink="bright">
            {label}
          </Text>
          <Text size={pointsPerCharacter >= 11.5 ? 'title' : smaller} bold ink="bright">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** One large figure in the masthead, with room for a pill beside it. */
export function MastheadTotal({
  label,
  value,
  children,
}: {
  label?: string;
  value: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View accessible role="group" aria-label={label ? `${label} ${value}` : value}>
        {label !== undefined && (
          <Text size="small" ink="bright">
            {label}
          </Text>
        )}
        <Text size="figure" bold ink="bright">
          {value}
        </Text>
      </View>
      {children}
    </View>
  );
}
