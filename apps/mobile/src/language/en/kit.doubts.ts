export const doubts = {
  title: 'Is this right?',
  yes: 'Yes, it is right',
  no: 'Change it',
  fraction: '{{name}}: {{qty}} is not a whole number.',
  overStock: '{{name}}: {{qty}} comes off, but the stock is {{held}}.',
  underCost: '{{name}} sells at {{price}}, but it cost {{usual}}.',
  farPrice: '{{name}} is at {{price}}, but it is usually {{usual}}.',
  farCount: 'You counted {{amount}}, but the books say {{held}}.',
  overdrawn: {
    cash: '{{amount}} goes out, but the cash in hand is {{held}}.',
    mobile: '{{amount}} goes out, but your mobile money is {{held}}.',
  },
  more: 'And {{count, grouped}} more.',
};
