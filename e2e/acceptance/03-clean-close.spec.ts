import { expect, fillCloseForm, submitClose, takePhoto, test } from '../support';
import { COUNT_OF_2510, listShifts, startShift } from './closeFixtures';

test('check 3: a clean close', async ({ owner, employee, openApp }) => {
  const { clock_in_at } = await startShift(owner, employee);
  // The phone's time stands still, so that the test's own duration adds no hours.
  const clockOutAt = Date.parse(clock_in_at) + 8 * 3_600_000;
  const page = await openApp(employee, {
    beforeLoad: (page) => page.clock.setFixedTime(clockOutAt),
  });

  await fillCloseForm(page, COUNT_OF_2510);
  await takePhoto(page);
  await expect(page.getByText('SRD +10.00')).toBeVisible();
  await expect(page.getByText('Within tolerance (25.00)')).toBeVisible();
  await submitClose(page);

  await expect(
    page.getByRole('button', { name: /Centrum.*8\.00\sh.*\+10\.00.*Closed/ }),
  ).toBeVisible();
  expect(await listShifts(owner)).toMatchObject([
    { difference_srd: '10.00', status: 'closed', hours: '8.00', labor_cost_srd: '400.00' },
  ]);
});
