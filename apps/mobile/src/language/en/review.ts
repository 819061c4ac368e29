export const review = {
  notice_one: '{{count, digits}} change is not in your books',
  notice_other: '{{count, digits}} changes are not in your books',
  open: 'Review',
  title: 'Changes to review',
  emptyTitle: 'Nothing to review',
  emptyBody: 'All that you wrote is in your books.',
  conflict: 'Two phones changed this. The later change is in your books.',
  alreadyCorrected:
    'Another phone recorded a return or a correction first, so this change is not counted. Open the original and check it.',
  overReturned:
    'Another phone returned these goods first, so this return is not counted. Open the bill to see what is left.',
  inBooks: 'In your books',
  keptAside: 'Kept aside',
  deleted: 'Deleted',
  request: 'Something that you sent',
  profile: 'Your name',
  mapping: 'A partner’s product',
  use: 'Use this copy',
  fix: 'Fix',
  drop: 'Discard',
  dropTitle: 'Discard this change?',
  dropBody: 'Your books stay as they are now, and this copy is gone for good.',
};
