import type { Transaction } from './transaction';

/** What many objects have in common: their fields' names, and some values. The others are null. */
export type Template = Record<string, string | number | boolean | null>;

/** An object as its template's key, and then the values that the template leaves open. */
export type Packed = [templateKey: string, ...values: unknown[]];

/** The largest prime that four digits of base 36 can hold. */
const KEY_COUNT = 1_679_609;

interface UsedTemplate {
  template: Template;
  fields: string[];
  values: Template[string][];
  users: Packed[];
}

/** Packs the objects of one transaction. They are complete once `storeTemplates` has resolved. */
export class Packer {
  private readonly families = new Map<string, UsedTemplate[]>();

  /** Templates are looked for among objects of the same `family`, so each family must have few. */
  pack(object: object, family: string, sharedFields: ReadonlySet<string>): Packed {
    const candidates = this.families.get(family) ?? [];
    for (const used of candidates) {
      const packed = packIfItFits(object, used);
      if (!packed) continue;
      used.users.push(packed);
      return packed;
    }
    const template = templateOf(object, sharedFields);
    const [fields, values] = [Object.keys(template), Object.values(template)];
    this.families.set(family, [...candidates, { template, fields, values, users: [] }]);
    return this.pack(object, family, sharedFields);
  }

  /** Finds each template in the store or adds it, and gives its key to the objects that use it. */
  async storeTemplates(transaction: Transaction): Promise<void> {
    const added = transaction.changes('templates');
    let unplaced = [...this.families.values()].flat().map(({ template, users }) => {
      const json = JSON.stringify(template);
      return { template, users, json, hash: hashOf(json) };
    });
    // A template whose key another one holds tries the next key.
    for (let step = 0; unplaced.length > 0; step++) {
      const keys = unplaced.map(({ hash }) => (hash + step).toString(36));
      const stored = await transaction.before('templates', keys);
      unplaced = unplaced.filter(({ template, users, json }, index) => {
        const key = keys[index] ?? '';
        const holder = added.get(key) ?? stored.get(key);
        if (!holder) added.set(key, template);
        else if (JSON.stringify(holder) !== json) return true;
        for (const packed of users) packed[0] = key;
        return false;
      });
    }
  }
}

/** Unpacks objects. A stored template never changes, so each is read once. */
export class Unpacker {
  private readonly known = new Map<string, { template: Template; openFields: string[] }>();

  constructor(private readonly read: (keys: string[]) => Promise<(Template | undefined)[]>) {}

  async loadTemplates(objects: readonly Packed[]): Promise<void> {
    const unknown = objects.filter((packed) => !this.known.has(packed[0]));
    if (unknown.length === 0) return;
    const keys = [...new Set(unknown.map(([key]) => key))];
    (await this.read(keys)).forEach((template, index) => {
      if (!template) return;
      const openFields = Object.keys(template).filter((field) => template[field] === null);
      this.known.set(keys[index] ?? '', { template, openFields });
    });
  }

  /** Undefined if `loadTemplates` did not find its template. */
  unpack(packed: Packed): Record<string, unknown> | undefined {
    const known = this.known.get(packed[0]);
    if (!known) return undefined;
    const object: Record<string, unknown> = { ...known.template };
    known.openFields.forEach((field, index) => (object[field] = packed[index + 1]));
    return object;
  }
}

function packIfItFits(
  object: Partial<Record<string, unknown>>,
  { fields, values }: UsedTemplate,
): Packed | undefined {
  const packed: Packed = [''];
  let count = 0;
  for (const field in object) {
    const value = object[field];
    if (value === undefined) continue;
    if (field !== fields[count]) return undefined;
    const shared = values[count++];
    if (shared === null) packed.push(value);
    else if (shared !== value) return undefined;
  }
  return count === fields.length ? packed : undefined;
}

function isPlain(value: unknown): value is string | number | boolean {
  return typeof value === 'string' || typeof value === 'boolean' || Number.isFinite(value);
}

function templateOf(object: object, sharedFields: ReadonlySet<string>): Template {
  const template: Template = {};
  for (const [field, value] of Object.entries(object)) {
    if (value !== undefined)
      template[field] = sharedFields.has(field) && isPlain(value) ? value : null;
  }
  return template;
}

function hashOf(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++)
    hash = (hash * 1009 + text.charCodeAt(index)) % KEY_COUNT;
  return hash;
}
