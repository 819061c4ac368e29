import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 360;

/** On a narrow phone, a row's words need the room that its ornament would take. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < ROOMY_WIDTH;
}
