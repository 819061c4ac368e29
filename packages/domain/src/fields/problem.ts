/** What can be wrong with one field. The app has a sentence for each, in both languages. */
const FIELD_PROBLEMS = [
  'required',
  'tooLong',
  'badCharacter',
  'badPhone',
  'badPin',
  'notANumber',
  'commaAsPoint',
  'tooManyDecimals',
  'negative',
  'notPositive',
  'amountTooLarge',
  'quantityTooLarge',
  'likeBarcode',
  'partyNeeded',
  'tooManyItems',
  'discountTooLarge',
  'repeated',
  'invalid',
] as const;

export type FieldProblem = (typeof FIELD_PROBLEMS)[number];

/** Makes a schema's check report one of our problems as its message. */
export function problem(name: FieldProblem): { error: FieldProblem } {
  return { error: name };
}

export function problemIn(message: string | undefined): FieldProblem {
  return FIELD_PROBLEMS.find((name) => name === message) ?? 'invalid';
}
