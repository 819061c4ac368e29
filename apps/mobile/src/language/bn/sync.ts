import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  notice_one: '{{count, grouped}}টি বদল খাতায় ওঠেনি',
  notice_other: '{{count, grouped}}টি বদল খাতায় ওঠেনি',
  open: 'দেখুন',
  title: 'যা খাতায় ওঠেনি',
  emptyTitle: 'দেখার মতো কিছু নেই',
  emptyBody: 'আপনার লেখা সবকিছু খাতায় উঠেছে।',
  conflict: 'দুটি ফোন থেকে এটি বদলানো হয়েছে। পরের বদলটি খাতায় আছে।',
  alreadyCorrected:
    'অন্য ফোন থেকে আগেই ফেরত বা সংশোধন লেখা হয়েছে, তাই এই বদলটি ধরা হয়নি। মূল লেনদেনটি খুলে দেখে নিন।',
  overReturned:
    'অন্য ফোন থেকে এই মাল আগেই ফেরত লেখা হয়েছে, তাই এই ফেরতটি ধরা হয়নি। আর কতটুকু আছে, মেমো খুলে দেখুন।',
  inBooks: 'খাতায় আছে',
  keptAside: 'খাতায় ওঠেনি',
  deleted: 'মুছে ফেলা',
  request: {
    share: 'আপনার পাঠানো একটি লিংক',
    revoke: 'পাঠানো লিংক বন্ধ করা',
    uploadPhoto: 'আপনার দেওয়া একটি ছবি',
    startingBalance: 'আপনার পাঠানো শুরুর হিসাব',
    other: 'আপনার পাঠানো একটি কাজ',
  },
  profile: 'আপনার নাম',
  use: 'খাতায় তুলুন',
  openBill: 'মেমো খুলুন',
  fix: 'ঠিক করুন',
  drop: 'বাদ দিন',
  dropTitle: 'এই বদলটি বাদ দেবেন?',
  dropBody: 'খাতা এখন যেমন আছে তেমনই থাকবে। এই লেখাটি আর ফেরত পাবেন না।',
};
