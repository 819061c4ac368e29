import type { Language } from '@jorakhata/domain/text/language';

/** "You" is the contact who opens the link, so the owner's Gave reads "You got". */
const en = {
  statement: 'Statement',
  receipt: 'Receipt',
  youOwe: 'Your due',
  youAreOwed: 'You will get',
  settled: 'Nothing due',
  youGot: 'You got',
  youGave: 'You gave',
  opening: 'Opening balance',
  startAgreed: 'Starting balance agreed',
  sale: 'You bought',
  purchase: 'You sold',
  saleReturn: 'You returned goods',
  purchaseReturn: 'Goods returned to you',
  reversal: 'Taken back in full',
  noEntries: 'No entries yet.',
  newer: 'Newer',
  older: 'Older',
  page: 'Page',
  free: 'free',
  discount: 'Discount',
  total: 'Total',
  paid: 'Paid',
  addedToDue: 'Added to your due',
  credited: 'Credited to you',
  reference: 'Reference',
  waiting: 'Not yet accepted by both sides.',
  reversed: 'This was later taken back in full.',
  inactive: 'This link is no longer active',
  inactiveAdvice:
    'Ask the sender for a new one. If it has only just arrived, their phone may be offline: try again later.',
  credit: 'Kept with Jorakhata',
};

const bn: typeof en = {
  statement: 'হিসাব',
  receipt: 'রসিদ',
  youOwe: 'আপনার বাকি',
  youAreOwed: 'আপনি পাবেন',
  settled: 'বাকি নেই',
  youGot: 'আপনি নিয়েছেন',
  youGave: 'আপনি দিয়েছেন',
  opening: 'আগের বাকি',
  startAgreed: 'শুরুর হিসাব মেলানো হলো',
  sale: 'আপনি কিনেছেন',
  purchase: 'আপনি বিক্রি করেছেন',
  saleReturn: 'আপনি মাল ফেরত দিয়েছেন',
  purchaseReturn: 'আপনি মাল ফেরত পেয়েছেন',
  reversal: 'পুরোটা বাতিল',
  noEntries: 'এখনো কোনো লেনদেন নেই।',
  newer: 'নতুন',
  older: 'পুরোনো',
  page: 'পাতা',
  free: 'ফ্রি',
  discount: 'ছাড়',
  total: 'মোট',
  paid: 'পরিশোধ',
  addedToDue: 'বাকিতে যোগ হলো',
  credited: 'আপনার নামে জমা',
  reference: 'রেফারেন্স',
  waiting: 'দুই পক্ষ এখনো মেনে নেয়নি।',
  reversed: 'এটি পরে পুরোটা বাতিল হয়েছে।',
  inactive: 'এই লিংকটি আর চালু নেই',
  inactiveAdvice:
    'যিনি পাঠিয়েছেন, তাঁর কাছে নতুন লিংক চান। এইমাত্র পেয়ে থাকলে তাঁর ফোনে হয়তো ইন্টারনেট নেই, একটু পরে আবার দেখুন।',
  credit: 'জোড়াখাতায় রাখা হিসাব',
};

export type Texts = typeof en;

export const TEXTS: Record<Language, Texts> = { en, bn };
