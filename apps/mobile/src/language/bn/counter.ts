import type { counter as english } from '../en/counter';

export const counter: typeof english = {};
