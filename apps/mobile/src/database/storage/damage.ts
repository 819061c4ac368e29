export class DamagedStore extends Error {}

export function skipDamaged(error: unknown): undefined {
  if (!(error instanceof DamagedStore)) throw error;
}

export function unlessDamaged<Value>(read: () => Value): Value | undefined {
  try {
    return read();
  } catch (error) {
    return skipDamaged(error);
  }
}

/** Reads back JSON that this store wrote. It was checked on the way in, so its type is trusted. */
export function parseStored<Value>(json: string): Value {
  try {
    return JSON.parse(json) as Value;
  } catch (cause) {
    throw new DamagedStore('A stored value is unreadable', { cause });
  }
}
