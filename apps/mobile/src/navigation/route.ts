/** A screen and its link. The screen's module, and all that it imports, runs when it is first opened. */
export function route<Screen, Linking>(
  load: () => Screen,
  linking: Linking,
): { screen: Screen; linking: Linking } {
  return {
    get screen() {
      return load();
    },
    linking,
  };
}
