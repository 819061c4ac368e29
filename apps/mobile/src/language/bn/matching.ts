import type { matching as english } from '../en/matching';

export const matching: typeof english = {};
