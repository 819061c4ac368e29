import { setImmediate } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { vi } from 'vitest';
import { encodeCall, Unreachable } from '@/services/api';
import { type Phone, stateOf } from '../support/phones';

const MS_PER_BYTE = 8 / 20;
const LATENCY_MS = 2000;
const HEADER_BYTES = 400;

/**
 * Puts a phone behind 20 kbit/s, shared by both directions and all calls in order of arrival, with
 * 2 s of latency. Time is virtual. Sizes and timeouts are the app's own, and the server is real.
 * With `cutAfterMs`, the link also drops every call that lasts longer.
 */
export function onSlowLink(phone: Phone, { cutAfterMs = Infinity } = {}) {
  const link = { now: 0, timeouts: 0, calls: [] as string[], run };
  phone.device.now = () => Date.now() + Math.round(link.now);
  phone.device.awakeMs = () => performance.now() + link.now;

  const sleepers = [];
  let freeAt = 0;
  let atServer = 0;

  /** Rejects at the deadline if the bytes would take longer, having used the link until then. */
  async function carry(bytes: number, deadline: number) {
    const sentAt = Math.max(freeAt, link.now) + (HEADER_BYTES + bytes) * MS_PER_BYTE;
    const arrival = sentAt + LATENCY_MS / 2;
    freeAt = Math.max(freeAt, Math.min(sentAt, deadline));
    await new Promise((wake) => sleepers.push({ at: Math.min(arrival, deadline), wake }));
    if (arrival <= deadline) return;
    link.timeouts++;
    throw new Unreachable();
  }

  phone.network = async (call, deliver) => {
    const { data, timeoutMs } = encodeCall(call);
    const cutAt = link.now + cutAfterMs;
    link.calls.push(call.path.split('?')[0]);
    await carry(data?.byteLength ?? 0, Math.min(link.now + timeoutMs - LATENCY_MS / 2, cutAt));
    atServer++;
    const reply = await deliver(call).finally(() => atServer--);
    await carry(gzipSync(JSON.stringify(reply)).length, cutAt);
    return reply;
  };

  /** Moves time on whenever the phone and the server are both waiting, until the work ends. */
  async function run<Result>(work: Promise<Result>) {
    const ended = vi.fn();
    work.then(ended, ended);
    while (ended.mock.calls.length === 0) {
      // A restore waits for its next page within a transaction, and so is never idle.
      if (stateOf(phone).position.isRestored) await phone.books.idle();
      await setImmediate();
      if (atServer > 0 || ended.mock.calls.length > 0) continue;
      const next = sleepers.sort((a, b) => a.at - b.at).shift();
      link.now = Math.max(link.now, next?.at ?? 0);
      next?.wake();
    }
    return work;
  }

  return link;
}
