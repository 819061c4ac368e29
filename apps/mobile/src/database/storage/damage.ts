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
