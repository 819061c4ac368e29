import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

/** Safe-area insets larger than any of the app's own padding, so that their use can be detected. */
const BARS = Object.assign(initialWindowMetrics.insets, { top: 200, bottom: 200 });

/** The phone's bars that the screen or sheet in front leaves room for. */
export function clearedBars() {
  const styles = screen.UNSAFE_root.findAll(
    (node) => node.type === 'View' && !isHiddenFromAccessibility(node),
  ).map(({ props }) => StyleSheet.flatten(props.style) ?? {});
  const clears = (bar, sides) => styles.some((style) => sides.some((side) => style[side] >= bar));
  return {
    top: clears(BARS.top, ['paddingTop']),
    bottom: clears(BARS.bottom, ['paddingBottom', 'marginBottom']),
  };
}
