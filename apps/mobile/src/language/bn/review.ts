import type { review as english } from '../en/review';

export const review: typeof english = {
  notice_one: '{{count, digits}}টি বদল খাতায় ওঠেনি',
  notice_other: '{{count, digits}}টি বদল খাতায় ওঠেনি',
  open: 'দেখুন',
  title: 'যে বদলগুলো দেখা দরকার',
  emptyTitle: 'দেখার মতো কিছু নেই',
  emptyBody: 'আপনার লেখা সবকিছু খাতায় উঠেছে।',
  conflict: 'দুটি ফোন থেকে এটি বদলানো হয়েছে। পরের বদলটি খাতায় আছে।',
  inBooks: 'খাতায় যা আছে',
  keptAside: 'আলাদা করে রাখা',
  deleted: 'মুছে ফেলা',
  archived: 'তুলে রাখা',
  request: 'আপনার পাঠানো একটি কাজ',
  profile: 'আপনার নাম',
  mapping: 'অন্য দোকানের পণ্য',
  use: 'এটিই রাখুন',
  fix: 'ঠিক করুন',
  drop: 'বাদ দিন',
  dropTitle: 'এই বদলটি বাদ দেবেন?',
  dropBody: 'খাতা এখন যেমন আছে তেমনই থাকবে। এই লেখাটি আর ফেরত পাবেন না।',
};
