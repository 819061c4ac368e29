import { expect, test } from 'vitest';
import { indexByCode } from './lookup';

const carton = { barcodes: ['18941100500399'] };
const oil = { barcodes: ['8941100500392', '08941100500392'], packs: [carton] };
const soap = { barcodes: ['8301100201024'], packs: [] };
const salt = { barcodes: ['8301100201024'], packs: [] };
const find = indexByCode([oil, soap, salt]);

test('a pack’s code gives that pack', () => {
  expect(find('18941100500399')).toEqual([{ product: oil, pack: carton }]);
});

test('two spellings on one product are one match', () => {
  expect(find('8941100500392')).toEqual([{ product: oil }]);
});

test('a code on two products gives both', () => {
  expect(find('8301100201024')).toEqual([{ product: soap }, { product: salt }]);
});

test('part of a code, or none, finds nothing', () => {
  expect([find('894110050039'), find('')]).toEqual([[], []]);
});
