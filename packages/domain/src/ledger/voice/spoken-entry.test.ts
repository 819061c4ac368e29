import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MAX_PAISA } from '../../money/amount';
import { NameMatcher } from './name-matcher';
import { parseSpokenEntry } from './spoken-entry';

const USUAL = ['Karim', 'সালমা বেগম', 'Rahim Uddin', 'Five Star Traders', 'তাহের', 'Haji Traders'];

function hear(sentence, names = USUAL) {
  const heard = parseSpokenEntry(sentence, new NameMatcher(names.map((name) => ({ name }))));
  return {
    ...heard,
    contact: heard.contact?.name,
    candidates: heard.candidates.map(({ name }) => name),
  };
}

test.each([
  ['gave Karim 250 taka', 'Karim', 'gave', 250],
  ['I paid 2k to Kareem for rice.', 'Karim', 'gave', 2000],
  ['received five hundred from Salma', 'সালমা বেগম', 'got', 500],
  ['Karim 250 gave', 'Karim', 'gave', 250],
  ['Karim gave me 200', 'Karim', 'got', 200],
  ['Karim has paid 200', 'Karim', 'got', 200],
  ['200 paid by Karim', 'Karim', 'got', 200],
  ['Karim took 200 from me', 'Karim', 'gave', 200],
  ['gave Five Star Traders 900', 'Five Star Traders', 'gave', 900],
  ['paid Haji Traders 900 by bKash', 'Haji Traders', 'gave', 900],
  ['করিমকে ২৫০ টাকা দিলাম', 'Karim', 'gave', 250],
  ['করিমের কাছ থেকে দেড় হাজার টাকা পেলাম', 'Karim', 'got', 1500],
  ['সালমার থেকে আড়াইশো নিলাম', 'সালমা বেগম', 'got', 250],
  ['করিম আমাকে পাঁচশো টাকা দিল', 'Karim', 'got', 500],
  ['তাহের সাড়ে তিনশো টাকার মাল বাকি নিয়েছে', 'তাহের', 'gave', 350],
  ['রহিম ভাইয়ের কাছ থেকে ১০০ পাইছি', 'Rahim Uddin', 'got', 100],
  ['করিমরে ২ কেজি চাল বাবদ ১৫০ দিছি', 'Karim', 'gave', 150],
  ['Karim-কে 300 taka দিলাম', 'Karim', 'gave', 300],
  ['Karim ke 5 hajar taka dilam', 'Karim', 'gave', 5000],
])('"%s" is %s, %s, ৳%d', (sentence, contact, direction, taka) => {
  expect(hear(sentence)).toEqual({ contact, direction, amountPaisa: taka * 100, candidates: [] });
});

test.each([
  ['করিমকে', 'দুইশো টাকা', 'দিলাম', 'gave'],
  ['from Karim', '200', 'got', 'got'],
  ['করিমের কাছ থেকে', '200 taka', 'received', 'got'],
])('"%s", "%s" and "%s" mean the same in every order', (a, b, c, direction) => {
  for (const parts of [
    [a, b, c],
    [a, c, b],
    [b, a, c],
    [b, c, a],
    [c, a, b],
    [c, b, a],
  ]) {
    expect(hear(parts.join(' '))).toMatchObject({
      contact: 'Karim',
      direction,
      amountPaisa: 20_000,
    });
  }
});

describe('names', () => {
  test.each([
    ['gave Karim 50', ['Karim Mia', 'Abdul Karim']],
    ['gave Karim 50', ['Karim', 'করিম']],
    ['gave Karin 50', ['Karim', 'Karina']],
    ['gave Karim and Salma 50', ['Karim', 'Salma']],
  ])('"%s" asks between %j', (sentence, names) => {
    expect(hear(sentence, [...names, 'Jamal'])).toMatchObject({
      contact: undefined,
      candidates: names,
    });
  });

  test('a name said exactly beats longer and similar ones', () => {
    const names = ['Karima', 'Karim Mia', 'Karim', 'Karim 2'];
    expect(hear('gave Karim 50', names).contact).toBe('Karim');
    expect(hear('করিম মিয়াকে ৫০ দিলাম', names).contact).toBe('Karim Mia');
    expect(hear('gave Karim 2 50', names)).toMatchObject({ contact: 'Karim 2', amountPaisa: 5000 });
  });

  test('a name that is one sound off or cut short is matched, and can still be made a contact', () => {
    expect(hear('gave Karima 50')).toMatchObject({ contact: 'Karim', newName: 'Karima' });
    expect(hear('gave Shafiq 50', ['মোঃ শফিকুল ইসলাম']).contact).toBe('মোঃ শফিকুল ইসলাম');
  });

  test('a contact who shares half the name is only a candidate', () => {
    expect(hear('gave Jamal Uddin 50')).toMatchObject({
      contact: undefined,
      candidates: ['Rahim Uddin'],
      newName: 'Jamal Uddin',
    });
  });

  test.each([
    ['gave babul 50 for rice', 'Babul'],
    ['বাবুলকে চাল দিলাম ৫০ টাকার', 'বাবুল'],
    ['বাবুল ভাইয়ের কাছ থেকে ৫০ পেলাম', 'বাবুল ভাই'],
    ['রুমার কাছ থেকে ৫০ পেলাম', 'রুমা'],
    ['নাসের ৫০ দিল', 'নাসের'],
  ])('"%s" offers the new contact %s', (sentence, newName) => {
    expect(hear(sentence)).toMatchObject({ contact: undefined, candidates: [], newName });
  });
});

test.each([
  'Karim 200',
  'Karim gave 200',
  'Karim 200 paid',
  'gave and got Karim 200',
  'করিমকে ২০০ দিলাম না',
  'করিমকে ২০০ দিল',
])('"%s" leaves the direction to the user', (sentence) => {
  expect(hear(sentence)).toMatchObject({
    contact: 'Karim',
    direction: undefined,
    amountPaisa: 20_000,
  });
});

test('a missing amount leaves the rest', () => {
  expect(hear('gave Karim')).toEqual({ contact: 'Karim', direction: 'gave', candidates: [] });
});

test('a sentence past the length limit gives an empty entry', () => {
  expect(hear(`gave Karim 250 ${'taka '.repeat(40)}`)).toEqual({ candidates: [] });
});

test('no text makes the parser throw, or gives an amount that cannot be saved', () => {
  const word = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.string({
      unit: fc.integer({ min: 0x980, max: 0x9ff }).map(String.fromCharCode),
      maxLength: 6,
    }),
    fc.double().map(String),
    fc.constantFrom(
      ...'gave me to Karim সালমার থেকে সাড়ে পৌনে দেড় শো কোটি half paisa ৳ constructor'.split(' '),
    ),
  );
  fc.assert(
    fc.property(fc.array(word), fc.array(word, { maxLength: 3 }), (words, names) => {
      const { amountPaisa = 1 } = hear(words.join(' '), [...USUAL, ...names]);
      expect(Number.isInteger(amountPaisa) && amountPaisa > 0 && amountPaisa <= MAX_PAISA).toBe(
        true,
      );
    }),
    { seed: 7, numRuns: 500 },
  );
});
