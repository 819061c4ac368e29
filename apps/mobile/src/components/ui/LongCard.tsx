import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from '@/providers/LanguageProvider';
import { Button } from './Button';
import { Card } from './Card';

const STEP = 40;

interface LongCardProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  /** How many show before the user asks for more. */
  atFirst?: number;
  /** The row above the items. */
  header?: ReactNode;
  /** Rows below them. */
  children?: ReactNode;
}

/** A card inside a scrolling page. A trade can have a thousand lines, so it draws them in steps. */
export function LongCard<Item>({
  items,
  renderItem,
  atFirst = 20,
  header,
  children,
}: LongCardProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(atFirst);
  return (
    <Card>
      {header}
      {items.slice(0, limit).map(renderItem)}
      {items.length > limit && (
        <Button
          look="plain"
          label={t('trade.terms.showMore', { count: items.length - limit })}
          onPress={() => setLimit(limit + Math.max(STEP, limit))}
        />
      )}
      {children}
    </Card>
  );
}
