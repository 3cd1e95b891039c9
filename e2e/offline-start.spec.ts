import { expect, goOffline, test } from './support';

test('starts signed in without a network', async ({ employee, openApp }) => {
  const page = await openApp(employee);
  const historyTab = page.getByRole('tab', { name: 'History' });
  await expect(historyTab).toBeVisible();
  await page.waitForFunction(
    (shopId) => Object.values(localStorage).some((value) => value.includes(shopId)),
    employee.shop.id,
  );

  await goOffline(page);
  await page.reload();

  await expect(historyTab).toBeVisible();
});
