export const sync = {
  notice_one: '{{count, grouped}} change is not in your books',
  notice_other: '{{count, grouped}} changes are not in your books',
  open: 'Review',
  title: 'Changes to review',
  emptyTitle: 'Nothing to review',
  emptyBody: 'All that you wrote is in your books.',
  conflict: 'Two phones changed this. The later change is in your books.',
  overtaken: 'Two phones changed this. The change that arrived first is in your books.',
  alreadyCorrected:
    'Another phone recorded a return or a correction first, so this change is not counted. Open the original and check it.',
  overReturned:
    'Another phone returned these goods first, so this return is not counted. Open the bill to see what is left.',
  unreadablePhoto:
    'This phone could not read the photo. Try again, or discard it and take another.',
  updateNeeded: 'Update the app to sync. Until then, all you write is kept on this phone.',
  inBooks: 'In your books',
  notInBooks: 'No longer counted',
  keptAside: 'Left out',
  deleted: 'Deleted',
  request: {
    share: 'A link that you shared',
    revoke: 'Revoking a shared link',
    uploadPhoto: 'A photo that you added',
    startingBalance: 'Your starting balance',
    other: 'Something that you sent',
  },
  clock: {
    title: 'What is today’s date?',
    why: 'This phone’s date may be wrong, and there is no internet to check it. What you write next goes under the date you give here.',
    day: 'Today’s date',
    part: 'Time of day',
    morning: 'Morning',
    afternoon: 'Afternoon',
    evening: 'Evening',
    confirm: 'Use this date',
    advice: 'If the phone’s date is wrong, put it right in the phone’s settings too.',
  },
  damage: {
    repaired:
      'This phone’s storage had a fault. Your books have been repaired, and nothing was lost.',
    fetching:
      'This phone’s storage lost part of your books. All that you wrote is safe, and the missing part comes back over the internet.',
    unsentLost:
      'This phone’s storage had a fault. Something that you wrote without internet may be missing, so check your latest entries.',
    notNow: 'Part of your books could not be read. Connect to the internet and try again.',
    dismiss: 'OK',
  },
  profile: 'Your name',
  use: 'Use instead',
  openBill: 'Open the bill',
  fix: 'Fix',
  drop: 'Discard',
  dropTitle: 'Discard this change?',
  dropBody: 'Your books stay as they are now, and this copy is gone for good.',
};
