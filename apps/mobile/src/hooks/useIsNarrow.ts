import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 360;

/** Whether the screen is too narrow for a row to show an avatar or icon beside its text. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < ROOMY_WIDTH;
}
