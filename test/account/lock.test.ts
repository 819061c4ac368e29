import { expect, test, vi } from 'vitest';
import type { Biometrics } from '@/device/device';
import { Lock } from '@/services/account/lock';
import { savePreferences } from '@/services/account/preferences';
import { openMarket } from '../support/market';
import { launch } from './signed-in';

const market = openMarket();

async function lockedApp(lockEnabled = true) {
  const shop = await market.shop();
  await savePreferences(shop, { lockEnabled });
  const { account } = await launch(shop);
  const prompt = vi.fn<Biometrics['unlock']>().mockResolvedValue('unlocked');
  const lock = new Lock(account, { support: async () => 'face', unlock: prompt });
  let now = Date.now();
  shop.device.now = () => now;
  const pass = (ms: number) => (now += ms);

  function isLockedAfter(ms: number, status = 'background') {
    lock.onAppStateChange(status);
    pass(ms);
    lock.onAppStateChange('active');
    return lock.state.getState().isLocked;
  }
  return { account, lock, prompt, pass, isLockedAfter };
}

test('the app locks at launch, and stays locked until a prompt succeeds', async () => {
  const { lock, prompt } = await lockedApp();
  prompt.mockResolvedValueOnce('failed');
  await Promise.all([lock.unlock(''), lock.unlock('')]);
  expect(prompt).toHaveBeenCalledOnce();
  expect(lock.state.getState()).toMatchObject({ isLocked: true, wasOpened: false });
  await lock.unlock('');
  expect(lock.state.getState()).toMatchObject({ isLocked: false, wasOpened: true });
});

test('the app locks after 60 s in the background, or when the clock went back', async () => {
  const { lock, isLockedAfter } = await lockedApp();
  await lock.unlock('');
  expect(isLockedAfter(59_999)).toBe(false);
  expect(isLockedAfter(59_999)).toBe(false);
  expect(isLockedAfter(120_000, 'inactive')).toBe(false);
  expect(isLockedAfter(60_000)).toBe(true);
  expect(isLockedAfter(0)).toBe(true);
  await lock.unlock('');
  expect(isLockedAfter(-1)).toBe(true);
});

test('a slowly typed passcode does not lock the app again', async () => {
  const { lock, pass } = await lockedApp();
  lock.onAppStateChange('background');
  pass(90_000);
  await lock.unlock('');
  lock.onAppStateChange('active');
  expect(lock.state.getState()).toMatchObject({ isLocked: false, isCovered: false });
});

test('the lock does nothing while off, and only the owner can switch it', async () => {
  const { lock, prompt, isLockedAfter } = await lockedApp(false);
  for (const outcome of ['failed', 'impossible'] as const) {
    prompt.mockResolvedValueOnce(outcome);
    expect(await lock.setEnabled(true, '')).toBe(false);
  }
  expect(isLockedAfter(120_000)).toBe(false);
  await lock.setEnabled(true, '');
  prompt.mockResolvedValueOnce('failed');
  await lock.setEnabled(false, '');
  expect(isLockedAfter(120_000)).toBe(true);
});
