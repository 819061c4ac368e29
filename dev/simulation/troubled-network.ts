import { Refusal } from '@jorakhata/domain/sync/refusal';
import { setTimeout } from 'node:timers/promises';
import { z } from 'zod';
import { type Api, type ApiCall, encodeCall, Unreachable } from '@/services/api';
import type { Network } from '../stand-ins/node-phone';
import type { Surroundings } from './surroundings';

/** What a phone gets in place of the server's answer, while each of these lasts. */
const OUTAGES = {
  offline: () => Promise.reject(new Unreachable()),
  maintenance: () => Promise.resolve('<html><body>Back soon</body></html>'),
  busy: () => Promise.reject(new Refusal('tooManyRequests', 'Busy', { retryAfterSeconds: 30 })),
  outdated: () => Promise.reject(new Refusal('updateNeeded', 'Send a newer format')),
};

export type Spell = keyof typeof OUTAGES | 'slow';

/** 20 kbit/s with 2 seconds of latency, on a link that drops a long upload. */
const SLOW = { latencyMs: 2000, msPerByte: 0.4, mostBytes: 1500 };
const LONGEST_LIVE_DELAY_MS = 15;

/** One phone's way to the server, which loses, repeats and delays requests, and has bad spells. */
export class TroubledNetwork {
  hasGoodSignal = false;
  /** The time that the phone has spent waiting on a slow link. */
  waitedMs = 0;
  /** The paths that the outbox has tried to send, and that have not reached the server since. */
  readonly undelivered = new Set<string>();
  spell?: { kind: Spell; until: number };

  constructor(private readonly around: Surroundings) {}

  readonly carry: Network = async (call, deliver) => {
    const { dice, clock, count } = this.around;
    const isFromOutbox = call.method === 'POST' && 'checkpoint' in call;
    if (isFromOutbox) for (const path of pathsIn(call)) this.undelivered.add(path);
    if (this.hasGoodSignal) return this.send(call, deliver);
    if (!this.spell || clock.now >= this.spell.until) return this.carryUnreliably(call, deliver);
    const { kind } = this.spell;
    if (kind === 'slow') return this.carrySlowly(call, deliver);
    // Only some of the servers are affected, so an outage can begin at any call of a sync.
    if (kind !== 'offline' && dice.percent(50)) return this.send(call, deliver);
    count(`calls while ${kind}`);
    return OUTAGES[kind]();
  };

  private async carryUnreliably(call: ApiCall, deliver: Api): Promise<unknown> {
    const { dice, late } = this.around;
    const sendUnheard = (): Promise<unknown> =>
      this.send({ ...call, signal: undefined }, deliver).catch(ignoreRefusal);
    // A copy that lands after later edits is what shows whether a repeat is really ignored.
    if (call.method === 'POST' && dice.percent(25)) late.push(sendUnheard);
    if (dice.percent(call.method === 'POST' ? 76 : 85)) return this.send(call, deliver);

    const fate = call.method === 'POST' && dice.pick(['lost', 'unanswered', 'repeated', 'late']);
    if (fate === 'repeated') return sendUnheard().then(() => this.send(call, deliver));
    if (fate === 'unanswered') await sendUnheard();
    if (fate === 'late') late.push(sendUnheard);
    throw new Unreachable();
  }

  private async carrySlowly(call: ApiCall, deliver: Api): Promise<unknown> {
    const bytes = encodeCall(call).data?.byteLength ?? 0;
    this.around.count('calls while slow');
    this.wait(SLOW.latencyMs / 2 + Math.round(bytes * SLOW.msPerByte));
    if (bytes > SLOW.mostBytes) throw new Unreachable();
    return this.send(call, deliver).finally(() => this.wait(SLOW.latencyMs / 2));
  }

  private wait(ms: number): void {
    this.waitedMs += ms;
    this.around.clock.now += ms;
  }

  /** Loopback loses nothing, so a call that fails there uncancelled met a fault in the server. */
  private async send(call: ApiCall, deliver: Api): Promise<unknown> {
    await this.travel();
    for (const path of pathsIn(call)) this.undelivered.delete(path);
    try {
      return await deliver(call);
    } catch (cause) {
      if (cause instanceof Refusal) this.around.count(`refused as ${cause.code}`);
      const isFault = cause instanceof Unreachable && !call.signal?.aborted;
      throw isFault ? new Error(`${call.path} failed`, { cause }) : cause;
    } finally {
      await this.travel();
    }
  }

  private async travel(): Promise<void> {
    if (this.around.isLive) await setTimeout(this.around.dice.int(0, LONGEST_LIVE_DELAY_MS));
  }
}

const acceptancesSchema = z.object({ acceptances: z.array(z.object({ id: z.string() })) });

/** An acceptance that failed alone may next go together with others. */
function pathsIn({ path, body }: ApiCall): string[] {
  const { acceptances } = acceptancesSchema.safeParse(body).data ?? {};
  return acceptances?.map(({ id }) => `/links/orders/${id}/accept`) ?? [path];
}

function ignoreRefusal(error: unknown): void {
  if (!(error instanceof Refusal)) throw error;
}
