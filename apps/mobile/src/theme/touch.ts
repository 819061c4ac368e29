/** A second tap on one spot within this time is a slip. Nobody reads a new screen that quickly. */
export const DOUBLE_TAP_MS = 400;
