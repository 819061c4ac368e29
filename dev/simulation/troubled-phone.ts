import type { Session } from '@jorakhata/domain/account/session';
import { HOUR_MS } from '@jorakhata/domain/calendar';
import type { BooksState } from '@/database/state';
import { DamagedStore } from '@/database/storage/damage';
import { StorageFailure } from '@/database/storage/row-store';
import { Unreachable } from '@/services/api';
import { tellTime } from '@/services/sync/check-clock';
import { startWatchers } from '@/services/watchers';
import { type NodeDevice, nodeDevice } from '../stand-ins/node-device';
import { type NodePhone, openNodePhone } from '../stand-ins/node-phone';
import type { Surroundings } from './surroundings';
import { TroubledNetwork } from './troubled-network';

const STOPPED = new Error('The app was stopped');

/** The app's real store and sync, on a phone with a bad network, a wrong clock and crashes. */
export class TroubledPhone {
  shop!: NodePhone<NodeDevice>;
  readonly network: TroubledNetwork;
  clockErrorMs = 0;
  /** What a backup tool last copied from this phone. */
  backup?: NodeDevice;
  private writesLeft = Infinity;
  private stopWork: (() => unknown)[] = [];

  private constructor(private readonly around: Surroundings) {
    this.network = new TroubledNetwork(around);
  }

  static async signIn(
    around: Surroundings,
    number: string,
    device = nodeDevice(around.server.url),
  ): Promise<TroubledPhone> {
    const phone = new TroubledPhone(around);
    await phone.open(device, await around.server.sessionFor(number));
    return phone;
  }

  get state(): BooksState {
    return this.shop.books.state.getState();
  }

  get isStopped(): boolean {
    return this.writesLeft < 0;
  }

  get isOffline(): boolean {
    return this.shop.sync.status.getState().connection === 'offline';
  }

  /** Books that must be fetched again stay behind a progress screen. */
  get isUsable(): boolean {
    return this.state.position.isRestored && !this.isStopped;
  }

  /** The question covers the app, so it comes before anything else. People know the hour roughly. */
  async answerDateQuestion(): Promise<void> {
    if (!this.isOffline || !this.shop.clock.read().isDateUnknown) return;
    const { clock, dice, count } = this.around;
    count('asked for the date');
    await tellTime(this.shop, clock.now + dice.int(-3, 3) * HOUR_MS);
  }

  /** From that write on nothing reaches storage, as if the app had been killed. */
  stopAfter(writes: number): void {
    if (!this.isStopped) this.writesLeft = writes;
  }

  async restart(): Promise<void> {
    await this.close();
    await this.open();
  }

  /** Lets the app finish its work. Rejects if it reported a fault that no trouble explains. */
  async close(): Promise<void> {
    for (const stop of this.stopWork.splice(0)) await stop();
    await this.shop.books.idle();
    const fault = this.shop.device.reported.splice(0).find(isUnexplained);
    if (fault) throw new Error('The app reported a fault', { cause: fault });
  }

  async open(stores = this.shop.device, session: Session = this.shop.session): Promise<void> {
    const { clock, dice, isLive } = this.around;
    const device = {
      ...stores,
      now: () => clock.now + this.clockErrorMs,
      // The town's time passes between turns, while all but live phones sleep.
      awakeMs: () => (isLive ? clock.now : this.network.waitedMs),
      randomUuid: () => dice.uuid(),
      randomBytes: (length: number) => Uint8Array.from({ length }, () => dice.int(0, 255)),
    };
    this.writesLeft = Infinity;
    device.storage.beforeWrite = () => {
      if (this.writesLeft-- <= 0) throw STOPPED;
    };
    device.files.beforeWrite = () => {
      if (this.isStopped) throw STOPPED;
    };
    const shop = await openNodePhone(device, session);
    shop.network = (call, deliver) =>
      this.isStopped ? Promise.reject(new Unreachable()) : this.network.carry(call, deliver);
    this.shop = shop;
    if (isLive) this.stopWork = [startWatchers(shop), shop.sync.start()];
    await shop.books.loadProducts();
  }
}

export async function syncOnGoodSignal(phones: readonly TroubledPhone[]): Promise<void> {
  for (const phone of phones) await onGoodSignal(phone, ({ sync }) => sync.once());
}

export function onGoodSignal<Result>(
  { shop, network }: TroubledPhone,
  work: (shop: TroubledPhone['shop']) => Promise<Result>,
): Promise<Result> {
  const { hasGoodSignal } = network;
  network.hasGoodSignal = true;
  return work(shop).finally(() => (network.hasGoodSignal = hasGoodSignal));
}

function isUnexplained(error: unknown): boolean {
  return error !== STOPPED && !(error instanceof StorageFailure || error instanceof DamagedStore);
}
