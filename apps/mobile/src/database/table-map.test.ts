import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TableMap } from './table-map';

const KEYS = Array.from({ length: 120 }, (_, index) => String(index));
const change = fc.tuple(fc.constantFrom(...KEYS), fc.option(fc.nat(3), { nil: undefined }));
const step = fc.record({ changes: fc.array(change, { maxLength: 12 }), isListed: fc.nat(15) });

test('every copy reads as a map of its own would, whatever is done to later ones', () =>
  fc.assert(
    fc.property(fc.array(step, { minLength: 40, maxLength: 60 }), (steps) => {
      const copies = [{ table: new Map(), model: new Map() }];
      for (const { changes, isListed } of steps) {
        const last = copies.at(-1);
        const table = TableMap.after(last.table, new Map(changes));
        const all = new Map([...last.model, ...changes]);
        const model = new Map([...all].filter(([, value]) => value !== undefined));
        if (isListed === 7) expect(new Map(table)).toEqual(model);

        for (const earlier of [last, copies[copies.length >> 1]]) {
          const differing = KEYS.filter((key) => earlier.model.get(key) !== model.get(key));
          expect(TableMap.changedKeys(earlier.table, table).sort()).toEqual(differing.sort());
        }
        copies.push({ table, model });
      }

      for (const { table, model } of copies) {
        expect(KEYS.map((key) => table.get(key))).toEqual(KEYS.map((key) => model.get(key)));
        expect(table.size).toBe(model.size);
        expect([...table].sort()).toEqual([...model].sort());
      }
    }),
    { seed: 3, numRuns: 10 },
  ));
