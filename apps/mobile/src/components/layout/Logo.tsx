import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColours } from '@/providers/ThemeProvider';

/** Two facing ledger pages, joined by a tick. */
export function Logo({ size }: { size: number }): ReactNode {
  const { bright, sky } = useColours();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path
        fill={bright}
        d="M4 9c7-2 14-1 19 3v29c-5-4-12-5-19-3zM44 9c-7-2-14-1-19 3v29c5-4 12-5 19-3z"
      />
      <Path
        fill="none"
        stroke={sky}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
        d="M12 24l7 7 17-14"
      />
    </Svg>
  );
}
