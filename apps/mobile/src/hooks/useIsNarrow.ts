import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 360;

/** Whether the screen is too narrow for an avatar or icon beside the text of a row or field. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < ROOMY_WIDTH;
}
