import { Refusal } from '@jorakhata/domain/sync/refusal';

interface Issue {
  message: string;
  path?: readonly (PropertyKey | { key: PropertyKey })[];
}

const MAX_NAMED_ISSUES = 5;

/** The refusal for input that failed a schema. It names the fields at fault. */
export function invalidInput(issues: readonly Issue[]): Refusal {
  const faults = issues.slice(0, MAX_NAMED_ISSUES).map(({ path = [], message }) => {
    const field = path.map((step) => String(typeof step === 'object' ? step.key : step)).join('.');
    return field ? `${field}: ${message}` : message;
  });
  return new Refusal('invalid', faults.join('; '));
}
