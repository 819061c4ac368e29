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
  ['paid Haji Traders 900', 'Haji Traders', 'gave', 900],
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

  test.each([
    ['নাসির ট্রেডার্সকে ৫০০০ টাকা দিলাম', ['Nasir', 'Nasir Traders'], 'Nasir Traders'],
    ['নাসিরকে ৫০০০ টাকা দিলাম', ['Nasir', 'Nasir Traders'], 'Nasir'],
    ['মোহাম্মদ সেলিমকে ১০০ টাকা দিলাম', ['সেলিম', 'মোঃ সেলিম'], 'মোঃ সেলিম'],
    ['gave Md. Selim 100', ['সেলিম', 'মোঃ সেলিম'], 'মোঃ সেলিম'],
    ['করিম চাচাকে ১০০ দিলাম', ['Karim bhai', 'Karim chacha'], 'Karim chacha'],
    ['সুমন দুইকে ৫০০ টাকা দিলাম', ['Sumon', 'Sumon 2'], 'Sumon 2'],
    ['সুমন ২ কে ৫০০ টাকা দিলাম', ['Sumon', 'Sumon 2'], 'Sumon 2'],
    ['মামাকে ৫০ দিলাম', ['মামা', 'Karim'], 'মামা'],
  ])('"%s" among %j is %s', (sentence, names, contact) => {
    expect(hear(sentence, names)).toMatchObject({ contact, newName: undefined });
  });

  test.each([
    ['কমলকে ১০০ টাকা দিলাম', 'কামাল', 'কমল'],
    ['gave Bashir 400 taka', 'Nasir', 'Bashir'],
    ['gave Karima 50', 'Karim', 'Karima'],
    ['gave Shafiq 50', 'মোঃ শফিকুল ইসলাম', 'Shafiq'],
    ['gave Karim Hossain 50', 'Karim', 'Karim Hossain'],
    ['gave Nasir Store 50', 'Nasir Traders', 'Nasir Store'],
    ['gave Karim chacha 50', 'Karim bhai', 'Karim Chacha'],
    ['মনির ২০০ টাকা দিল', 'মনি', 'মনির'],
    ['বাবুলকে করিমের ২০০ টাকা দিলাম', 'করিম', 'বাবুল'],
  ])('"%s" only offers %s, beside the new contact %s', (sentence, name, newName) => {
    expect(hear(sentence, [name])).toMatchObject({
      contact: undefined,
      candidates: [name],
      newName,
    });
  });

  test.each(['gave Sumon 2 thousand taka', 'সুমন দুই হাজার টাকা নিল'])(
    '"%s" asks whose the 2 is',
    (sentence) => {
      const names = ['Sumon', 'Sumon 2'];
      expect(hear(sentence, names)).toEqual({ direction: 'gave', candidates: names });
      expect(hear(sentence, ['Sumon']).amountPaisa).toBe(200_000);
      expect(hear(sentence, ['Sumon 2']).amountPaisa).toBeUndefined();
    },
  );

  test.each(['দুপুরে', 'ভোরে', 'আজকে সকালে', 'বাজারে', 'শুক্রবারে'])('%s is not a name', (word) => {
    expect(hear(`${word} করিম ২০০ টাকা দিয়েছে`, ['করিম'])).toMatchObject({
      contact: 'করিম',
      direction: 'got',
      amountPaisa: 20_000,
    });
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

test.each([
  ['করিমকে ৭০ টাকা কেজি ২ কেজি চাল দিলাম', undefined],
  ['করিমকে ২ কেজি চাল দিলাম কেজি ৭০ টাকা', undefined],
  ['করিমকে ১২ টাকা করে ৪টা ডিম দিলাম', undefined],
  ['করিমকে ১০ টাকার ৫ প্যাকেট বিস্কুট দিলাম', undefined],
  ['gave Karim 2 kg rice at 70 taka', undefined],
  ['gave Karim 3 soaps 30 taka each', undefined],
  ['করিমকে চাল ২ কেজি ১৪০ টাকা দিলাম', 14_000],
])('the price of one unit is never the amount: "%s"', (sentence, amountPaisa) => {
  expect(hear(sentence)).toMatchObject({ contact: 'Karim', direction: 'gave', amountPaisa });
});

test.each([
  ['got 1000 from Salma by bKash yesterday', 'mobile', 1],
  ['গতকালকে সালমা বিকাশে ১০০০ টাকা দিল', 'mobile', 1],
  ['got 1000 cash from Salma the day before yesterday', 'cash', 2],
  ['সালমা তিন দিন আগে নগদ ১০০০ দিল', 'cash', 3],
  ['got 1000 from Salma on credit last night', 'none', 1],
  ['সালমা শুক্রবারে নগদে ১০০০ দিল', 'unclear', 'unclear'],
  ['got 1000 from Salma on the 5th by cash and bKash', 'unclear', 'unclear'],
  ['got 1000 from Salma 2 weeks ago', undefined, 'unclear'],
])('"%s" has the mode %s, and days ago %s', (sentence, mode, daysAgo) => {
  const usual = { contact: 'সালমা বেগম', direction: 'got', amountPaisa: 100_000, candidates: [] };
  expect(hear(sentence)).toEqual({ ...usual, mode, daysAgo });
});

test('a person called বিকাশ is not a way to pay', () => {
  expect(hear('বিকাশ ২০০ দিল', ['বিকাশ'])).toMatchObject({ contact: 'বিকাশ', mode: undefined });
  expect(hear('করিমকে ২০০ বিকাশ করে দিলাম')).toMatchObject({ contact: 'Karim', mode: 'mobile' });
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
