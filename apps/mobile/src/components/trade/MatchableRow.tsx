import { isPlainMatch } from '@jorakhata/domain/trade/plain-match';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useBooks } from '@/hooks/useBooks';
import { Row } from '../ui/Row';
import { MatchTargetButton } from './MatchTargetButton';

interface MatchableRowProps extends ComponentProps<typeof Row> {
  /** Absent where the line cannot be matched. */
  match: ComponentProps<typeof MatchTargetButton> | undefined;
  concerns?: ReactNode;
}

/** A partner's line over its match. A match of the same name and unit shows only on a tap. */
export function MatchableRow({ match, concerns, ...row }: MatchableRowProps): ReactNode {
  const [isAsked, setAsked] = useState(false);
  const product = useBooks((state) => state.product.get(match?.target?.productId ?? ''));
  const isPlain = match && isPlainMatch(match.goods, product, match.target);
  return (
    <>
      <Row {...row} onPress={isPlain ? () => setAsked(true) : undefined} />
      {concerns}
      {match && (isAsked || !isPlain) && <MatchTargetButton {...match} />}
    </>
  );
}
