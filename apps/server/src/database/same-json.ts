import { isDeepStrictEqual } from 'node:util';

/** Storage drops a field that is undefined, so both values are compared as they would be stored. */
export function isSameJson(a: object, b: object): boolean {
  return isDeepStrictEqual(JSON.parse(JSON.stringify(a)), JSON.parse(JSON.stringify(b)));
}
