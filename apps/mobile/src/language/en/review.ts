export const review = {
  notice_one: '{{count, digits}} change is not in your books',
  notice_other: '{{count, digits}} changes are not in your books',
  open: 'Review',
};
