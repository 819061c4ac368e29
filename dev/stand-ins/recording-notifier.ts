import type { Notifier, Unsubscribe } from '@/device/device';

export interface Notification {
  title: string;
  body: string;
  path?: string;
}

export class RecordingNotifier implements Notifier {
  shown: Notification[] = [];
  scheduled: (Notification & { id: string; at: number })[] = [];
  isAllowed = true;
  timesAsked = 0;
  private readonly listeners = new Set<(path: string) => void>();

  constructor(private readonly onChange: () => void = () => undefined) {}

  requestPermission(): Promise<boolean> {
    this.timesAsked++;
    return Promise.resolve(this.isAllowed);
  }

  schedule(id: string, at: number, title: string, body: string, path?: string): Promise<void> {
    this.scheduled = [
      ...this.scheduled.filter((each) => each.id !== id),
      { id, at, title, body, path },
    ];
    return Promise.resolve(this.onChange());
  }

  cancel(id: string): Promise<void> {
    this.scheduled = this.scheduled.filter((each) => each.id !== id);
    return Promise.resolve(this.onChange());
  }

  notifyNow(title: string, body: string, path?: string): Promise<void> {
    if (this.isAllowed) this.shown = [...this.shown, { title, body, path }];
    return Promise.resolve(this.onChange());
  }

  scheduledIds(): Promise<string[]> {
    return Promise.resolve(this.scheduled.map(({ id }) => id));
  }

  onOpen(listener: (path: string) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  tap({ path }: Notification): void {
    if (path) this.listeners.forEach((listener) => listener(path));
  }
}
