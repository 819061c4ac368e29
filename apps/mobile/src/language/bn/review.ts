import type { review as english } from '../en/review';

export const review: typeof english = {
  notice_one: '{{count, digits}}টি বদল খাতায় ওঠেনি',
  notice_other: '{{count, digits}}টি বদল খাতায় ওঠেনি',
  open: 'দেখুন',
};
