import { expect, test } from 'vitest';
import { correctedFigure, counterEntryFor, type FigureToCorrect } from './amount-correction';

const sale = { kind: 'sale', totalPaisa: 1000, paidPaisa: 400 };
const purchase = { ...sale, kind: 'purchase' };
const payment = { kind: 'entry', direction: 'gave', amountPaisa: 1000, mode: 'mobile' };

test.for([
  [payment, 'total', 900, 'got', 'mobile'],
  [{ ...payment, direction: 'got' }, 'total', 1100, 'got', 'mobile'],
  [sale, 'total', 900, 'got', 'none'],
  [purchase, 'total', 900, 'gave', 'none'],
  [sale, 'paid', 500, 'got', 'cash'],
  [purchase, 'paid', 500, 'gave', 'cash'],
] as const)('%o: a %s of %i takes a %s, once', ([original, part, rightPaisa, direction, mode]) => {
  const figure = { original, part, corrections: [] } as FigureToCorrect;
  const counter = counterEntryFor(figure, rightPaisa, 'cash');
  expect(counter).toEqual({ direction, mode, amountPaisa: 100 });
  expect(
    correctedFigure({ ...figure, corrections: [{ kind: 'entry', ...counter }] } as FigureToCorrect),
  ).toBe(rightPaisa);
});

test('a reversed correction, or one of the other figure, does not count', () => {
  const corrections = [payment, { ...payment, mode: 'none', reversedById: 'a' }];
  expect(correctedFigure({ original: sale, part: 'total', corrections } as FigureToCorrect)).toBe(
    1000,
  );
});
