/** The ways that money changes hands. */
export const MONEY_MODES = ['cash', 'mobile'] as const;
export type MoneyMode = (typeof MONEY_MODES)[number];
