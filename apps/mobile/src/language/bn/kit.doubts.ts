import type { doubts as english } from '../en/kit.doubts';

export const doubts: typeof english = {
  title: 'ঠিক লিখেছেন তো?',
  yes: 'হ্যাঁ, ঠিক আছে',
  no: 'বদলাবো',
  fraction: '{{name}}: {{qty}} তো ভাঙা সংখ্যা।',
  overStock: '{{name}}: বাদ যাচ্ছে {{qty}}, কিন্তু স্টকে আছে {{held}}।',
  underCost: '{{name}} বেচছেন {{price}}, কিন্তু কেনা পড়েছে {{usual}}।',
  farPrice: '{{name}}: দাম লিখেছেন {{price}}, সাধারণত থাকে {{usual}}।',
  farCount: 'গুনে লিখেছেন {{amount}}, কিন্তু খাতায় আছে {{held}}।',
  overdrawn: {
    cash: 'যাচ্ছে {{amount}}, কিন্তু হাতে নগদ আছে {{held}}।',
    mobile: 'যাচ্ছে {{amount}}, কিন্তু মোবাইলে আছে {{held}}।',
  },
  more: 'এমন আরও {{count, grouped}}টি আছে।',
};
