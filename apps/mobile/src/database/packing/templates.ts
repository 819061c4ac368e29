import type { Transaction } from '../transaction';

/** What many objects have in common: their fields' names, and some values. The others are null. */
export type Template = Record<string, string | number | boolean | null>;

/** An object as its template's key, and then the values that the template leaves open. */
export type Packed = [templateKey: string, ...values: unknown[]];

/** The largest prime that four digits of base 36 can hold. */
const KEY_COUNT = 1_679_609;

interface UsedTemplate {
  template: Template;
  /** Its key as a number: a hash at first, and then the next one while others have that key. */
  slot: number;
  users: Packed[];
}

/** Packs the objects of one transaction. They are complete once `storeTemplates` has resolved. */
export class Packer {
  private readonly used = new Map<string, UsedTemplate>();

  pack(object: object, sharedFields: ReadonlySet<string>): Packed {
    const fields: Partial<Record<string, unknown>> = object;
    const packed: Packed = [''];
    let signature = '';
    for (const field in fields) {
      const value = fields[field];
      if (value === undefined) continue;
      if (sharedFields.has(field) && isPlain(value)) {
        signature += `${field}=${typeof value === 'string' ? value.length : ''}:${value},`;
      } else {
        signature += `${field},`;
        packed.push(value);
      }
    }

    const known = this.used.get(signature);
    if (known) known.users.push(packed);
    else {
      const template = templateOf(object, sharedFields);
      this.used.set(signature, { template, slot: hashOf(signature), users: [packed] });
    }
    return packed;
  }

  /** Finds each template in the store or adds it, and gives its key to the objects that use it. */
  async storeTemplates(transaction: Transaction): Promise<void> {
    const added = transaction.changes('templates');
    for (let unplaced = [...this.used.values()]; unplaced.length > 0;) {
      const keys = unplaced.map((each) => (each.slot++).toString(36));
      const stored = await transaction.before('templates', keys);
      unplaced = unplaced.filter(({ template, users }, index) => {
        const key = keys[index] ?? '';
        const holder = added.get(key) ?? stored.get(key);
        if (!holder) added.set(key, template);
        else if (JSON.stringify(holder) !== JSON.stringify(template)) return true;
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

function isPlain(value: unknown): value is string | number | boolean {
  return typeof value !== 'object';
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
