import fc from 'fast-check';
import type { z } from 'zod';

const AWKWARD_CHARACTERS = fc.constantFrom(...'"\'\\{},% \n৳য়🙂');

/** Unbiased, so that two ids in one record are never the same. */
const FORMATTED_STRINGS = [
  fc.uuid(),
  fc.stringMatching(/^(19|2\d)\d\d-(0[1-9]|1[0-2])-[0-2][1-8]$/),
  fc.stringMatching(/^\+8801\d{9}$/),
  fc.stringMatching(/^\w{22}$/),
].map((strings) => fc.noBias(strings));

/**
 * Generates values of a zod schema's shape, so that a new field is covered with no change here.
 * It ignores rules that span several fields, and throws on a type that it cannot generate.
 */
export function arbitraryOf(schema) {
  const { def } = schema;
  switch (def.type) {
    case 'object': {
      const fields = Object.entries<z.ZodType>(def.shape);
      return fc.record(
        Object.fromEntries(fields.map(([key, field]) => [key, arbitraryOf(field)])),
        {
          requiredKeys: fields.filter(([, field]) => field.type !== 'optional').map(([key]) => key),
          noNullPrototype: true,
        },
      );
    }
    case 'array':
      return fc.array(arbitraryOf(def.element), {
        minLength: schema.safeParse([]).success ? 0 : 1,
        maxLength: 3,
      });
    case 'union':
      return fc.oneof(...def.options.map(arbitraryOf));
    case 'optional':
    case 'lazy':
      return arbitraryOf(schema.unwrap());
    case 'pipe':
      return arbitraryOf(def.out);
    case 'enum':
      return fc.constantFrom(...schema.options);
    case 'literal':
      return fc.constantFrom(...def.values);
    case 'boolean':
      return fc.boolean();
    case 'number':
      return fc.integer({ min: schema.minValue, max: schema.maxValue });
    case 'string':
      return stringsOf(schema);
    default:
      throw new Error(`No generator for a zod ${def.type}`);
  }
}

function stringsOf(schema: z.ZodString) {
  const freeText = fc.string({
    unit: fc.oneof(AWKWARD_CHARACTERS, fc.string({ minLength: 1, maxLength: 1 })),
    minLength: schema.minLength ?? 0,
  });
  const fitting = [freeText, ...FORMATTED_STRINGS].find((strings) =>
    fc.sample(strings, { seed: 1, numRuns: 10 }).every((text) => schema.safeParse(text).success),
  );
  if (!fitting)
    throw new Error('No generator for this format of string: add one to FORMATTED_STRINGS');
  return fitting;
}
