import type { buyer as english } from '../en/ledger.buyer';

export const buyer: typeof english = {
  title: 'দাম ও বাকির সীমা',
  retail: 'খুচরা',
  wholesale: 'পাইকারি',
  limit: 'বাকির সীমা (না দিলেও চলবে)',
  limitOf: 'বাকির সীমা {{limit}}',
  limitHint: 'এখন বাকি {{due}}। সীমা পার হওয়ার আগে আপনাকে জানানো হবে।',
  overLimit: '{{name}}-এর এখন বাকি {{due}}। এটা নিয়ে হবে {{after}}, কিন্তু সীমা {{limit}}।',
  overLimitWaiting:
    '{{name}}-এর এখন বাকি {{due}}। এটা আর অপেক্ষায় যা আছে তা নিয়ে হবে {{after}}, কিন্তু সীমা {{limit}}।',
  ownPrices: 'ওনার জন্য আলাদা দাম',
  add: 'আলাদা দাম দিন',
  remove: 'আলাদা দাম তুলে দিন',
  usually: 'এমনিতে {{price}}',
  keepOffer: '{{name}}-কে সবসময় {{price}}?',
  keep: 'রাখুন',
  kept: '{{name}}-এর দাম এখন {{price}}।',
  priceEnds: '{{name}}-এর জন্য আলাদা দাম আছে {{price}}। মাপ বদলালে সেই দাম আর থাকবে না।',
  repriced: '{{name}}-এর দামে মোট হলো {{total}}।',
};
