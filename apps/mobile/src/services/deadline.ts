/** A signal that aborts when its time runs out, or when another signal does. */
export class Deadline {
  private readonly controller = new AbortController();
  private readonly abort = (): void => this.controller.abort();
  private timer?: ReturnType<typeof setTimeout>;
  readonly signal = this.controller.signal;

  constructor(
    delayMs: number,
    private readonly outer?: AbortSignal,
  ) {
    this.timer = setTimeout(this.abort, delayMs);
    outer?.addEventListener('abort', this.abort);
    if (outer?.aborted) this.abort();
  }

  /** Does nothing after `end`. */
  restart(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer &&= setTimeout(this.abort, delayMs);
  }

  end(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.outer?.removeEventListener('abort', this.abort);
  }
}
