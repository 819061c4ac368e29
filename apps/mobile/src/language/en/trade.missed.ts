export const missed = {
  count_one: '{{count, grouped}} record they sent is not in your book',
  count_other: '{{count, grouped}} records they sent are not in your book',
  stayed: 'It stayed in their book only. If it happened, add it to yours.',
  menuHint: 'See what only their book has from before the link.',
  tapToAdd: 'Tap one that you missed to add it to your book.',
  add: 'Add to my book',
  leaveOut: 'Leave it out',
  lookalike:
    'You may have written this already. If it is the same, adding it would count it twice.',
  lookalikePart:
    'You may have written this already, or a part of it. If it is the same, only what your book lacks is added.',
  tickSame: 'In your book: tick what is the same',
  same: 'Same, I have it',
  separate: 'Separate, add it',
  ifAdded: 'If you add it',
  keepsBalance: 'The balance that you both agreed stays as it is.',
  noGoods: 'Its goods were never sent to you, so your stock will not change.',
  noBill: 'Its bill is not in your book, so your stock will not change.',
  added: 'It is in your book now',
  gone: 'There is nothing here to add any more',
  offline: 'Seeing their book needs internet',
};
