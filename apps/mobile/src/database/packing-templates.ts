/** What many objects have in common: their fields' names, and some values. The others are null. */
export type Template = Record<string, string | number | boolean | null>;

/** An object as its template's key, and then the values that the template leaves open. */
export type Packed = [templateKey: string, ...values: unknown[]];

/** The largest prime that four digits of base 36 can hold. */
const KEY_COUNT = 1_679_609;

interface UsedTemplate {
  fields: string[];
  values: Template[string][];
  /** Empty until the template is placed. */
  key: string;
  /** The objects that wait for that key. */
  users: Packed[];
}

/** Packs the objects of one transaction. They are complete while it has no unplaced templates. */
export class Packer {
  private readonly families = new Map<string, UsedTemplate[]>();
  private unplaced: { used: UsedTemplate; json: string; hash: number }[] = [];

  get hasUnplaced(): boolean {
    return this.unplaced.length > 0;
  }

  /** Templates are looked for among objects of the same `family`, so each family must have few. */
  pack(object: object, family: string, sharedFields: ReadonlySet<string>): Packed {
    const candidates = this.families.get(family) ?? [];
    for (const used of candidates) {
      const packed = packIfItFits(object, used);
      if (!packed) continue;
      if (!used.key) used.users.push(packed);
      return packed;
    }
    const template = templateOf(object, sharedFields);
    const json = JSON.stringify(template);
    const used = {
      fields: Object.keys(template),
      values: Object.values(template),
      key: '',
      users: [],
    };
    this.unplaced.push({ used, json, hash: hashOf(json) });
    this.families.set(family, [...candidates, used]);
    return this.pack(object, family, sharedFields);
  }

  /** Finds each new template a key, which may hold it already. Gives those to store, as JSON by key. */
  async placeTemplates(
    readStored: (keys: string[]) => Promise<(string | undefined)[]>,
  ): Promise<Map<string, string>> {
    const added = new Map<string, string>();
    // A template whose key another one holds tries the next key.
    for (let step = 0; this.hasUnplaced; step++) {
      const keys = this.unplaced.map(({ hash }) => (hash + step).toString(36));
      const stored = await readStored(keys);
      this.unplaced = this.unplaced.filter(({ used, json }, index) => {
        const key = keys[index] ?? '';
        const holder = added.get(key) ?? stored[index];
        if (!holder) added.set(key, json);
        else if (holder !== json) return true;
        used.key = key;
        for (const packed of used.users.splice(0)) packed[0] = key;
        return false;
      });
    }
    return added;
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
  { key, fields, values }: UsedTemplate,
): Packed | undefined {
  const packed: Packed = [key];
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
