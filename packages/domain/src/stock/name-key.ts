import { oncePerObject } from '../collections';
import { matchKey } from '../text/search';
import type { Product } from './product';

/** The match key of a product's name, worked out once for all who go through every product. */
export const nameKeyOf = oncePerObject(({ name }: Product) => matchKey(name));
