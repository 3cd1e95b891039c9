import {
  closeShiftInApp,
  expect,
  goOffline,
  goOnline,
  openAllShifts,
  test,
  waitForCachedFloat,
} from '../support';
import { COUNT_OF_2510, listShifts, startShift } from './closeFixtures';

test('check 7: an offline close arrives once, with its photo', async ({
  owner,
  employee,
  openApp,
  t,
}) => {
  await startShift(owner, employee);
  const page = await openApp(employee);
  await waitForCachedFloat(page);
  await goOffline(page);

  await closeShiftInApp(page, COUNT_OF_2510);
  const queuedRow = page.getByRole('button', { name: /Centrum.*\+10\.00.*Pending sync/ });
  await expect(queuedRow).toBeVisible();
  await page.reload();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(queuedRow).toBeVisible();
  await goOnline(page);

  await expect(page.getByRole('button', { name: /Centrum.*Closed/ })).toBeVisible();
  const ownerPage = await openApp(owner);
  await openAllShifts(ownerPage, t);
  const ownerRow = ownerPage.getByRole('button', { name: /Priya.*\+10\.00/ });
  await expect(ownerRow).toHaveCount(1);
  await ownerRow.click();
  const thumbnail = ownerPage.getByRole('button', { name: /Commission sheet/ }).locator('img');
  await expect(thumbnail).not.toHaveJSProperty('naturalWidth', 0);
  expect(await listShifts(owner)).toHaveLength(1);
});
