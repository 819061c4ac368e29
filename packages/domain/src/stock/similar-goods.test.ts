import { expect, test } from 'vitest';
import { goodsLike } from './similar-goods';

const GOODS = [
  'তীর সয়াবিন তেল ৫০০ মিলি',
  'তীর সরিষার তেল ১ লিটার',
  'তীর সরিষার তেল ৫০০ মিলি',
  'চিনি',
  'লাইফবয় হ্যান্ডওয়াশ ২০০ মিলি',
  'ম্যাগি নুডলস ৮ পিস',
  'ম্যাগি নুডলস ৪ পিস',
].map((name) => ({ name }));

test.each([
  ['Teer Mustard Oil 500 ml', ['তীর সরিষার তেল ৫০০ মিলি', 'তীর সয়াবিন তেল ৫০০ মিলি']],
  ['Teer Mustard Oil 1000ml', ['তীর সরিষার তেল ১ লিটার']],
  ['Teer Mustard Oil 5 L', []],
  ['Fresh Refined Sugar 1 kg', ['চিনি']],
  ['Lifebuoy Hand Wash', ['লাইফবয় হ্যান্ডওয়াশ ২০০ মিলি']],
  ['Maggi Noodles 4 pcs', ['ম্যাগি নুডলস ৪ পিস']],
  ['Pencil', []],
])('"%s" suggests %j', (name, names) => {
  expect(goodsLike(name, GOODS).map((goods) => goods.name)).toEqual(names);
});
