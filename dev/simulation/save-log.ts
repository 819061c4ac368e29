/** The mark that a record carries, wherever in its text that is. */
export function markOf(record: object | undefined): string | undefined {
  return /#\d+/.exec(JSON.stringify({ ...record, unsent: undefined }))?.[0];
}

/** What one user was told had been saved. Each save writes a mark of its own into its record. */
export class SaveLog {
  /** The marks that the user still expects to find, and whether each stands on a void. */
  readonly expected = new Map<string, { isVoid: boolean }>();

  constructor(private readonly nextMark: () => number) {}

  /** An edit releases the mark of the copy that the user had before them, and of no other. */
  async record(
    save: (mark: string) => Promise<unknown>,
    { replaces, isVoid = false }: { replaces?: object; isVoid?: boolean } = {},
  ): Promise<void> {
    const mark = `#${this.nextMark()}`;
    await save(mark);
    this.release(replaces);
    this.expected.set(mark, { isVoid });
  }

  release(record: object | undefined): void {
    this.expected.delete(markOf(record) ?? '');
  }
}
