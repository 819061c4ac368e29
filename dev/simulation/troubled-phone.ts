import type { Instant } from '@jorakhata/domain/calendar';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { BooksState } from '@/database/state';
import { StorageFailure } from '@/database/storage/row-store';
import { type Api, type ApiCall, Unreachable } from '@/services/api';
import type { Dice } from '../acting/dice';
import type { DevServer } from '../server/dev-server';
import { type NodeDevice, nodeDevice } from '../stand-ins/node-device';
import { type Network, type NodePhone, openNodePhone } from '../stand-ins/node-phone';

export interface Surroundings {
  server: DevServer;
  dice: Dice;
  /** The true time, which the server keeps. */
  clock: { now: Instant };
  /** Requests that are still on their way, long after their senders gave up. */
  late: (() => Promise<unknown>)[];
  /** Adds one event to the tally. */
  count: (event: string) => void;
}

const STOPPED = new Error('The app was stopped');

/** The app's real store and sync, on a phone with a bad network, a wrong clock and crashes. */
export class TroubledPhone {
  offlineUntil = 0;
  clockErrorMs = 0;
  hasGoodSignal = false;
  private writesLeft = Infinity;

  private constructor(
    public shop: NodePhone<NodeDevice>,
    private readonly around: Surroundings,
  ) {
    shop.network = this.network;
    shop.device.now = () => around.clock.now + this.clockErrorMs;
    shop.device.storage.beforeWrite = () => {
      if (this.writesLeft-- <= 0) throw STOPPED;
    };
  }

  static async signIn(around: Surroundings, number: string): Promise<TroubledPhone> {
    const { server, dice } = around;
    const device = {
      ...nodeDevice(server.url),
      now: () => around.clock.now,
      // The town's time passes between turns, while its phones sleep.
      awakeMs: () => 0,
      randomUuid: () => dice.uuid(),
    };
    return new TroubledPhone(await openNodePhone(device, await server.sessionFor(number)), around);
  }

  get state(): BooksState {
    return this.shop.books.state.getState();
  }

  /** From that write on nothing reaches storage, as if the app had been killed. */
  stopAfter(writes: number): void {
    this.writesLeft = writes;
  }

  async restartIfStopped(): Promise<boolean> {
    await this.shop.books.idle();
    if (this.writesLeft >= 0) return false;
    await this.restart();
    return true;
  }

  async restart(): Promise<void> {
    const { books, device, session } = this.shop;
    await books.idle();
    const fault = device.reported
      .splice(0)
      .find((error) => error !== STOPPED && !(error instanceof StorageFailure));
    if (fault) throw new Error('The app reported a fault', { cause: fault });
    this.writesLeft = Infinity;
    this.shop = await openNodePhone(device, session);
    this.shop.network = this.network;
    await this.shop.books.loadProducts();
  }

  private readonly network: Network = async (call, deliver) => {
    const { dice, clock, late } = this.around;
    const send = (): Promise<unknown> => withoutFaults(deliver, call, this.around);
    const sendUnheard = (): Promise<unknown> => send().catch(ignoreRefusal);
    if (this.hasGoodSignal) return send();
    if (clock.now < this.offlineUntil || this.writesLeft < 0) throw new Unreachable();
    // A copy that lands after later edits is what shows whether a repeat is really ignored.
    if (call.method === 'POST' && dice.percent(25)) late.push(sendUnheard);
    if (dice.percent(76)) return send();

    const fate = dice.pick(['lost', 'unanswered', 'repeated', 'late']);
    if (fate === 'repeated') return sendUnheard().then(send);
    if (fate === 'unanswered') await sendUnheard();
    if (fate === 'late') late.push(sendUnheard);
    throw new Unreachable();
  };
}

/** Loopback loses nothing, so a call that fails there met a fault in the server. */
function withoutFaults(deliver: Api, call: ApiCall, { count }: Surroundings): Promise<unknown> {
  return deliver(call).catch((cause: unknown) => {
    if (cause instanceof Refusal) count(`refused as ${cause.code}`);
    throw cause instanceof Unreachable ? new Error(`${call.path} failed`, { cause }) : cause;
  });
}

function ignoreRefusal(error: unknown): void {
  if (!(error instanceof Refusal)) throw error;
}
