import { closeShiftInApp, expect, test } from '../support';
import { COUNT_OF_2400, listShifts, startShift } from './closeFixtures';

test('check 4: a flagged close turns the open Dashboard red', async ({
  owner,
  employee,
  openApp,
}) => {
  await startShift(owner, employee);
  const ownerPage = await openApp(owner);
  await expect(ownerPage.getByText('Live', { exact: true })).toBeVisible();
  await expect(ownerPage.getByText('1 flagged')).toBeHidden();
  const page = await openApp(employee);

  await closeShiftInApp(page, COUNT_OF_2400);

  await expect(ownerPage.getByText('1 flagged')).toHaveCSS('color', 'rgb(179, 38, 30)');
  await expect(page.getByRole('button', { name: /Centrum.*−100\.00.*Flagged/ })).toBeVisible();
  expect(await listShifts(owner)).toMatchObject([{ difference_srd: '-100.00', status: 'flagged' }]);
});
