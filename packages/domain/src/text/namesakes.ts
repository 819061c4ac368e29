import { compareText } from './order';
import { matchKey } from './search';

export function isNameAmong(name: string, others: readonly string[]): boolean {
  const key = matchKey(name);
  return key !== '' && others.some((other) => matchKey(other) === key);
}

/** The same people in the order of their ids, with later namesakes numbered: "Karim (2)". */
export function withDistinctNames<Person extends { id: string; name: string }>(
  people: Iterable<Person>,
): Person[] {
  const inOrder = [...people].sort((a, b) => compareText(a.id, b.id));
  const givenKeys = new Set(inOrder.map(({ name }) => matchKey(name)));
  const lastNumbers = new Map<string, number>();
  return inOrder.map((person) => {
    const key = matchKey(person.name);
    let number = (lastNumbers.get(key) ?? 0) + 1;
    while (number > 1 && givenKeys.has(`${key} (${number})`)) number++;
    lastNumbers.set(key, number);
    return number === 1 ? person : { ...person, name: `${person.name} (${number})` };
  });
}
