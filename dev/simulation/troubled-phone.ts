import type { Session } from '@jorakhata/domain/account/sign-in';
import type { Instant } from '@jorakhata/domain/calendar/day';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { BooksState } from '@/database/state';
import { StorageFailure } from '@/database/storage/row-store';
import { type Api, Unreachable } from '@/services/api';
import type { Dice } from '../acting/dice';
import { type NodeDevice, nodeDevice } from '../stand-ins/node-device';
import { type Network, type NodePhone, openNodePhone } from '../stand-ins/node-phone';

export interface Surroundings {
  apiUrl: string;
  dice: Dice;
  /** The true time, which the server keeps. */
  clock: { now: Instant };
  /** Requests that are still on their way, long after their senders gave up. */
  late: (() => Promise<unknown>)[];
}

const STOPPED = new Error('The app was stopped');

/** The app's real store and sync, on a phone to which everything bad happens. */
export class TroubledPhone {
  offlineUntil = 0;
  clockErrorMs = 0;
  hasGoodSignal = false;
  private writesLeft = Infinity;

  private constructor(
    public khata: NodePhone<NodeDevice>,
    private readonly around: Surroundings,
  ) {
    khata.network = this.network;
    khata.device.now = () => around.clock.now + this.clockErrorMs;
    khata.device.storage.beforeWrite = () => {
      if (this.writesLeft-- <= 0) throw STOPPED;
    };
  }

  static async open(around: Surroundings, session: Session): Promise<TroubledPhone> {
    const device = { ...nodeDevice(around.apiUrl), randomUuid: () => around.dice.uuid() };
    return new TroubledPhone(await openNodePhone(device, session), around);
  }

  get state(): BooksState {
    return this.khata.books.state.getState();
  }

  /** From that write on nothing reaches storage, as if the app had been killed. */
  stopAfter(writes: number): void {
    this.writesLeft = writes;
  }

  async restartIfStopped(): Promise<boolean> {
    await this.khata.books.idle();
    if (this.writesLeft >= 0) return false;
    await this.restart();
    return true;
  }

  async restart(): Promise<void> {
    const { books, device, session } = this.khata;
    await books.idle();
    const fault = device.reported
      .splice(0)
      .find((error) => error !== STOPPED && !(error instanceof StorageFailure));
    if (fault) throw new Error('The app reported a fault', { cause: fault });
    this.writesLeft = Infinity;
    this.khata = await openNodePhone(device, session);
    this.khata.network = this.network;
    await this.khata.books.loadShelf();
  }

  private readonly network: Network = async (call, deliver) => {
    const { dice, clock, late } = this.around;
    const send = (): Promise<unknown> => withoutFaults(deliver, call);
    const sendUnheard = (): Promise<unknown> => send().catch(ignoreRefusal);
    if (this.hasGoodSignal) return send();
    if (clock.now < this.offlineUntil || this.writesLeft < 0) throw new Unreachable();
    if (dice.percent(76)) return send();

    const fate = dice.pick(['lost', 'unanswered', 'repeated', 'late']);
    if (fate === 'repeated') return sendUnheard().then(send);
    if (fate === 'unanswered') await sendUnheard();
    if (fate === 'late') late.push(sendUnheard);
    throw new Unreachable();
  };
}

/** Loopback loses nothing, so a call that fails there met a fault in the server. */
function withoutFaults(deliver: Api, call: Parameters<Api>[0]): Promise<unknown> {
  return deliver(call).catch((cause: unknown) => {
    throw cause instanceof Unreachable ? new Error(`${call.path} failed`, { cause }) : cause;
  });
}

function ignoreRefusal(error: unknown): void {
  if (!(error instanceof Refusal)) throw error;
}
