import { expect, test } from 'vitest';
import { StorageFailure } from '@/database/storage/row-store';
import { addCustomer, due, enter, offlinePhone, restart } from '../support/phones';

test('20,000 entries of ৳10 survive a restart, which reads next to none of them', async () => {
  const phone = await offlinePhone();
  const karim = await addCustomer(phone);
  for (let count = 0; count < 20_000; count++) await enter(phone, karim, 'gave', 10);

  await phone.books.idle();
  phone.device.storage.bytesRead = 0;
  expect(due(await restart(phone), karim)).toBe(200_000);
  expect(phone.device.storage.bytesRead).toBeLessThan(100_000);
});

test('a full phone refuses the save, changes nothing, and takes it once there is room', async () => {
  const phone = await offlinePhone();
  const { storage } = phone.device;
  const karim = await addCustomer(phone);
  await enter(phone, karim, 'gave', 500);

  storage.capacityBytes = storage.bytesStored;
  await expect(enter(phone, karim, 'got', 200)).rejects.toThrow(StorageFailure);
  expect(due(phone, karim)).toBe(500);
  expect(due(await restart(phone), karim)).toBe(500);

  storage.capacityBytes = Infinity;
  await enter(phone, karim, 'got', 200);
  expect(due(await restart(phone), karim)).toBe(300);
});

test('a phone too full to compact its journal still keeps every save that it confirmed', async () => {
  const phone = await offlinePhone();
  const karim = await addCustomer(phone);
  phone.device.storage.capacityBytes = 300_000;

  let confirmed = 0;
  const saving = async () => {
    for (; ; confirmed++) await enter(phone, karim, 'gave', 1);
  };
  await expect(saving()).rejects.toThrow(StorageFailure);
  expect(confirmed).toBeGreaterThan(100);
  expect(due(await restart(phone), karim)).toBe(confirmed);
});
