import { expect, test } from './support/test';

test('the dev drawer lists a notification as it is raised', async ({ open }) => {
  const { page } = await open();
  await page.getByText(/^Dev drawer/).click();
  await page.evaluate(() => window.standIns.notifier.notifyNow('Low stock', 'Only 2 left.'));
  await expect(page.getByRole('button', { name: 'Low stock: Only 2 left.' })).toBeVisible();
});
