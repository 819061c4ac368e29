export const attention = {
  title: 'Needs a look',
  hint: 'What is low, or is not selling',
  open: 'See',
  filter: { low: 'Low', expiring: 'Expiring', idle: 'Not selling' },
  expiring_one: '{{count, grouped}} product is near or past its date',
  expiring_other: '{{count, grouped}} products are near or past their date',
  atCost: '{{amount}} at cost',
  tiedUp: 'No sale in {{days, digits}} days · {{amount}} tied up',
  idleSince: 'No sale since {{day}}',
  noneExpiring: 'Nothing is near its date',
  noneIdle: 'Nothing has sat unsold for {{days, digits}} days',
};
