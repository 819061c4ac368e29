import assert from 'node:assert/strict';
import type { Books } from '@/database/books';
import { type Figures, TruePeriod } from './model/figures';
import { sum } from './model/prices';
import type { TrueShop } from './model/true-shop';
import { daysInBooks, figuresNow, figuresOn } from './read-books';

/** The books round these at each move, and the model never does. All other figures must be equal. */
const AT_COST = /^(profit|gains|losses|value of)/;
const WORTH = /^(cash|mobile|due from|value of)/;

/** A phone's books equal the truth, and lose no taka, on each day and at the end. */
export async function compareWithTruth(books: Books, truth: TrueShop): Promise<void> {
  const findings: string[] = [];
  for (const day of new Set([...truth.days.keys(), ...(await daysInBooks(books))])) {
    const period = truth.days.get(day) ?? new TruePeriod();
    findings.push(...findingsIn(day, await figuresOn(books, day), period));
  }
  expectNoFindings([...findings, ...findingsIn('At the end', figuresNow(books), truth.allTime)]);
}

export function expectNoFindings(findings: readonly string[]): void {
  assert.ok(findings.length === 0, ['The books differ from the truth', ...findings].join('\n'));
}

export function findingsIn(when: string, shown: Figures, truth: TruePeriod): string[] {
  const findings = [...new Set([...truth.keys(), ...shown.keys()])].flatMap((figure) => {
    const [inBooks, inTruth] = [shown.of(figure), Math.round(truth.of(figure))];
    const isRight = Math.abs(inBooks - inTruth) <= (AT_COST.test(figure) ? truth.moves : 0);
    return isRight ? [] : `${when}: ${figure} is ${inBooks} in the books, and ${inTruth} in truth`;
  });

  const worth = sum([...shown].map(([figure, change]) => (WORTH.test(figure) ? change : 0)));
  const earned = shown.of('profit') + shown.of('gains') - shown.of('losses');
  const missing = Math.round(earned + truth.fromOutside - worth);
  if (Math.abs(missing) > truth.moves) findings.push(`${when}: ${missing} paisa went missing`);
  return findings;
}
