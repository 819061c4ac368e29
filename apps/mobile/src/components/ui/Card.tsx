import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** Rows, with a line between each. */
export function Card({ children }: { children: ReactNode }): ReactNode {
  const [first] = Children.map(children, (child, index) => (child ? index : null)) ?? [];
  return (
    <View className="overflow-hidden rounded-2xl bg-card">
      {Children.map(children, (child, index) =>
        child ? (
          <View className={index === first ? '' : 'border-t border-line'}>{child}</View>
        ) : null,
      )}
    </View>
  );
}

/** A padded card, for fields and free content. */
export function Panel({ children }: { children: ReactNode }): ReactNode {
  return <View className="gap-3 rounded-2xl bg-card p-4">{children}</View>;
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" size="small" bold ink="quiet">
      {children}
    </Text>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      <SectionTitle>{title}</SectionTitle>
      {children}
    </View>
  );
}
