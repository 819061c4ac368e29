import { StyleSheet, type TextStyle } from 'react-native';
import { type Colours, coloursFor, type Scheme } from './colours';

/**
 * Styles that are worked out once, for the parts that every row repeats. NativeWind works a class
 * out again for each view that has it, so these parts turn it off with `cssInterop={false}`.
 */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  stylesIn: (colours: Colours) => Styles,
): Record<Scheme, Styles> {
  return {
    light: StyleSheet.create(stylesIn(coloursFor('light'))),
    dark: StyleSheet.create(stylesIn(coloursFor('dark'))),
  };
}

/** Centres one line of text in a square, with no view around it. */
export function textSquare(side: number): TextStyle {
  return { flexShrink: 0, width: side, height: side, lineHeight: side, textAlign: 'center' };
}

export const INK_STYLES = themedStyles((colours) => ({
  ink: { color: colours.ink },
  quiet: { color: colours.quiet },
  bright: { color: colours.bright },
  primary: { color: colours.primary },
  toward: { color: colours.toward },
  away: { color: colours.away },
  waiting: { color: colours.waiting },
}));

export const TINT_STYLES = themedStyles((colours) => ({
  primary: { backgroundColor: colours['primary-tint'] },
  toward: { backgroundColor: colours['toward-tint'] },
  away: { backgroundColor: colours['away-tint'] },
  waiting: { backgroundColor: colours['waiting-tint'] },
  quiet: { backgroundColor: colours.page },
}));
