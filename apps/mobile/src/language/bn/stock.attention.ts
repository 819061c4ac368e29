import type { attention as english } from '../en/stock.attention';

export const attention: typeof english = {
  title: 'নজর দিন',
  hint: 'কোন মাল কম, কোনটা চলছে না',
  open: 'দেখুন',
  filter: { low: 'কম', expiring: 'মেয়াদ', idle: 'চলছে না' },
  expiring_one: '{{count, grouped}}টি পণ্যের মেয়াদ শেষ বা শেষের পথে',
  expiring_other: '{{count, grouped}}টি পণ্যের মেয়াদ শেষ বা শেষের পথে',
  atCost: 'কেনা দামে {{amount}}',
  tiedUp: '{{days, digits}} দিনে বিক্রি নেই · {{amount}} আটকে আছে',
  idleSince: '{{day}} থেকে বিক্রি নেই',
  noneExpiring: 'কোনো মালের মেয়াদ শেষের পথে নেই',
  noneIdle: 'কোনো মাল {{days, digits}} দিন ধরে পড়ে নেই',
};
