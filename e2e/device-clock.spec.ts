import {
  expect,
  fillCloseForm,
  getButton,
  getTimeHoursAgo,
  goOffline,
  takePhoto,
  test,
  waitForCachedFloat,
} from './support';
import type { AppOptions } from './support/fixtures';

const SLOW_CLOCK: AppOptions = {
  beforeLoad: (page) => page.clock.install({ time: getTimeHoursAgo(2) }),
};

test('shows the real elapsed time on a phone that is two hours slow', async ({
  employee,
  openApp,
}) => {
  await employee.clockIn({ clock_in_at: getTimeHoursAgo(3.5) });
  const page = await openApp(employee, SLOW_CLOCK);

  await expect(page.getByText(/^3:3\d:\d\d$/)).toBeVisible();
});

test('takes an offline deposit off the float on a phone that is two hours slow', async ({
  owner,
  employee,
  openApp,
}) => {
  await owner.workShift({ balance_srd: '2500', counted_srd: '2500' });
  await employee.clockIn();
  const page = await openApp(employee, SLOW_CLOCK);
  await waitForCachedFloat(page);
  await goOffline(page);
  await page.getByRole('button', { name: 'Cash in or out' }).click();
  await page.getByRole('radio', { name: 'Bank deposit' }).click();
  await page.getByLabel('Amount').fill('2000,-');
  await getButton(page, 'Save').click();

  await fillCloseForm(page, { commission: '100', balance: '1 000', banknotes: { 500: 3 } });
  await takePhoto(page);

  await expect(page.getByText('Within tolerance (25.00)')).toBeVisible();
});
