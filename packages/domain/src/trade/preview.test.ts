import { expect, test } from 'vitest';
import type { ProposalView } from './duplicates';
import { balanceIfAccepted } from './preview';

const figures = { balancePaisa: -1300, agreedPaisa: -300 };
const theirSale = {
  role: 'receiver',
  terms: { kind: 'sale', totalPaisa: 700, paidPaisa: 200 },
} as ProposalView;
const myPayment = {
  role: 'author',
  terms: { kind: 'entry', direction: 'gave', amountPaisa: 50 },
} as ProposalView;
const start = (role: string, balancePaisa: number) =>
  ({ role, terms: { kind: 'startingBalance', balancePaisa } }) as ProposalView;

test('waiting proposals of both sides are added with the user’s signs', () => {
  expect(balanceIfAccepted(figures, [theirSale, myPayment])).toBe(-1750);
});

test('one starting figure takes the place of all that is not agreed', () => {
  expect(
    balanceIfAccepted(figures, [start('receiver', 1200), myPayment, start('author', -900)]),
  ).toBe(-1450);
});
