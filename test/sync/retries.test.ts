import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { noNetwork, offlinePhone } from '../support/phones';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function phoneWithNoServer() {
  const phone = await offlinePhone();
  const tries: number[] = [];
  let reconnect;
  phone.device.connectivity = { onChange: (listener) => ((reconnect = listener), () => undefined) };
  phone.network = (...call) => (tries.push(Date.now()), noNetwork(...call));
  const stop = phone.sync.start();
  const waits = () => tries.slice(1).map((at, index) => (at - tries[index]) / 1000);
  return { phone, waits, reconnect, stop };
}

test('retries back off from 2 seconds to 5 minutes', async () => {
  const { phone, waits, stop } = await phoneWithNoServer();
  await vi.advanceTimersByTimeAsync(1_110_000);
  expect(waits()).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  expect(phone.sync.status.getState().connection).toBe('offline');
  await stop();
});

test('a change of network tries at once, and starts the back-off again', async () => {
  const { waits, reconnect, stop } = await phoneWithNoServer();
  await vi.advanceTimersByTimeAsync(15_000);
  reconnect();
  await vi.advanceTimersByTimeAsync(6000);
  expect(waits()).toEqual([2, 4, 8, 1, 2, 4]);
  await stop();
});
