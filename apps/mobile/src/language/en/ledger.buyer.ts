export const buyer = {
  title: 'Prices and credit',
  retail: 'Retail',
  wholesale: 'Wholesale',
  limit: 'Credit limit (optional)',
  limitOf: 'Credit limit {{limit}}',
  limitHint: 'They owe {{due}} now. You are warned before their due passes the limit.',
  overLimit: '{{name}} owes {{due}} now. With this it is {{after}}, over their limit of {{limit}}.',
  overLimitWaiting:
    '{{name}} owes {{due}} now. With this and what is waiting it is {{after}}, over their limit of {{limit}}.',
  ownPrices: 'Their own prices',
  add: 'Add a price',
  remove: 'Back to the usual price',
  usually: 'Usually {{price}}',
  keepOffer: 'Always {{price}} for {{name}}?',
  keep: 'Keep',
  kept: '{{name}} now pays {{price}}.',
  repriced: 'At the prices of {{name}}, it comes to {{total}}.',
};
