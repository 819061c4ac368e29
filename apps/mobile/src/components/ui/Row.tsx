import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ink } from '@/theme/colours';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface RowProps {
  title: string;
  subtitle?: string;
  /** An avatar or an icon tile. */
  leading?: ReactNode;
  /** Pills or warnings under the subtitle. */
  children?: ReactNode;
  value?: string;
  valueInk?: Ink;
  caption?: string;
  /** A pill or a control under the value, or in its place. */
  trailing?: ReactNode;
  /** Less padding, for a list that must show many rows at once. */
  isDense?: boolean;
  onPress?: () => void;
}

const styles = StyleSheet.create({
  middle: { flex: 1, alignItems: 'flex-start', gap: 2 },
  end: { maxWidth: '60%', alignItems: 'flex-end', gap: 2 },
  endText: { textAlign: 'right' },
});

export function Row({
  title,
  subtitle,
  leading,
  children,
  value,
  valueInk,
  caption,
  trailing,
  isDense,
  onPress,
}: RowProps): ReactNode {
  const frame = `min-h-14 flex-row items-center gap-3 px-3.5 ${isDense ? 'py-1.5' : 'py-2.5'}`;
  const hasEnd = Boolean(value || caption || trailing);
  const content = (
    <>
      {leading}
      <View cssInterop={false} style={styles.middle}>
        <Text bold numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text size="small" ink="quiet" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {hasEnd && (
        <View cssInterop={false} style={styles.end}>
          {value !== undefined && (
            <Text bold ink={valueInk} style={styles.endText}>
              {value}
            </Text>
          )}
          {caption !== undefined && (
            <Text size="small" ink="quiet" style={styles.endText}>
              {caption}
            </Text>
          )}
          {trailing}
        </View>
      )}
    </>
  );
  if (!onPress) return <View className={frame}>{content}</View>;
  return (
    <Tappable role="button" onPress={onPress} className={`${frame} active:bg-line`}>
      {content}
    </Tappable>
  );
}

/** A labelled figure. With `from`, it shows what the figure changes from. */
export function FigureRow({
  label,
  value,
  from,
  ink,
}: {
  label: string;
  value: string;
  from?: string;
  ink?: Ink;
}): ReactNode {
  return (
    <View className="min-h-11 flex-row flex-wrap items-center gap-x-2 px-3.5 py-2.5">
      <Text className="shrink">{label}</Text>
      {from === undefined ? (
        <Text bold ink={ink} className="ml-auto shrink">
          {value}
        </Text>
      ) : (
        <View className="ml-auto shrink flex-row flex-wrap items-center justify-end gap-x-2">
          <Text size="small" ink="quiet">{`${from} →`}</Text>
          <Text bold ink={ink}>
            {value}
          </Text>
        </View>
      )}
    </View>
  );
}
