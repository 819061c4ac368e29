/** The tag, such as `#12`, that a save wrote into one of the record's text fields. */
export function tagOf(record: object | undefined): string | undefined {
  return /#\d+/.exec(JSON.stringify({ ...record, unsent: undefined }))?.[0];
}

/** The saves that one user was told had succeeded. Each writes a unique tag into its record. */
export class SaveLog {
  /** The tags that the user still expects to find, and whether each is on a voided record. */
  readonly expected = new Map<string, { isVoid: boolean }>();

  constructor(private readonly nextTag: () => number) {}

  /** Runs a save and expects its tag. An edit stops expecting the tag of the copy that it replaces. */
  async record(
    save: (tag: string) => Promise<unknown>,
    { replaces, isVoid = false }: { replaces?: object; isVoid?: boolean } = {},
  ): Promise<void> {
    const tag = `#${this.nextTag()}`;
    await save(tag);
    this.release(replaces);
    this.expected.set(tag, { isVoid });
  }

  release(record: object | undefined): void {
    this.expected.delete(tagOf(record) ?? '');
  }
}
