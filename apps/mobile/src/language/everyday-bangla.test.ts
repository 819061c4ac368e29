import { TEXTS } from '@jorakhata/domain/ledger/pages/texts';
import { expect, test } from 'vitest';
import permissionTexts from '../../permission-texts/bn.json';
import { bn } from './bn';

const textsIn = (texts) =>
  typeof texts === 'string' ? [texts.normalize()] : Object.values(texts).flatMap(textsIn);

test.each([
  ['ঐচ্ছিক', 'না দিলেও চলবে'],
  ['সমন্বয়', 'মেলানো'],
  ['রেফারেন্স', 'মেমো বা লেনদেন নং'],
  ['সিঙ্ক', 'নেটে যাওয়া'],
  ['অফলাইন', 'নেট নেই'],
  ['সংযোগ', 'নেট'],
  ['মেনে ন', 'রাজি'],
  ['সম্মতি', 'রাজি'],
  ['মানছি না', 'না করে দিন'],
  ['মানেননি', 'না করেছেন'],
  ['প্রত্যাখ্যান', 'না করা'],
  ['টাকা লেনদেন হয়নি', 'বাকিতে মাল'],
  ['আমন্ত্র', 'রিকোয়েস্ট'],
  ['পরিশোধ', 'শোধ'],
  ['গণনা', 'গোনা'],
  ['সংরক্ষণ', 'সেভ'],
  ['কার্যকর', 'ধরা'],
  ['সর্বোচ্চ', 'পর্যন্ত'],
  ['সর্বনিম্ন', 'সবচেয়ে কম'],
  ['অনুযায়ী', 'ধরে'],
  ['অনুসারে', 'ধরে'],
  ['মূল্য', 'দাম'],
  ['ক্রয়', 'কেনা, বিক্রি'],
])('no text says %s, where a shopkeeper says %s', (bookish) => {
  const texts = textsIn([bn, TEXTS.bn, permissionTexts]);
  expect(texts.filter((text) => text.includes(bookish.normalize()))).toEqual([]);
});
