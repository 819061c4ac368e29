import type { trade as english } from '../en/trade';

export const trade: typeof english = {};
