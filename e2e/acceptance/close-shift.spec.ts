import {
  api,
  closeShiftInApp,
  expect,
  fillCloseForm,
  getButton,
  getTimeHoursAgo,
  goOffline,
  goOnline,
  submitClose,
  takePhoto,
  test,
  waitForCachedFloat,
  type ApiUser,
} from '../support';

const FIGURES = { commission: '150', balance: '2,000' };
const COUNT_OF_2510 = { ...FIGURES, banknotes: { 500: 4, 100: 5, 5: 1 }, coins: '5' };
const COUNT_OF_2400 = { ...FIGURES, banknotes: { 200: 12 } };

/** Gives the till a float of 500 and clocks `employee` in 8 hours ago. */
async function startShift(owner: ApiUser, employee: ApiUser): Promise<api.ShiftResponse> {
  await owner.createMovement({ amount_srd: '500', occurred_at: getTimeHoursAgo(9) });
  return employee.clockIn({ clock_in_at: getTimeHoursAgo(8) });
}

async function listShifts(user: ApiUser): Promise<api.ShiftResponse[]> {
  return (await api.listShifts({ client: user.client })).data.items;
}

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

test('check 5: Submit is disabled without a photo', async ({ owner, employee, openApp }) => {
  await startShift(owner, employee);
  const page = await openApp(employee);

  await fillCloseForm(page, COUNT_OF_2510);

  await expect(page.getByText('Step 4 of 4')).toBeVisible();
  await expect(getButton(page, 'Submit')).toBeDisabled();
  await expect(page.getByText('Take a photo of the sheet to continue.')).toBeVisible();
});

test('check 7: an offline close arrives once, with its photo', async ({
  owner,
  employee,
  openApp,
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
  await ownerPage.getByRole('tab', { name: 'Shifts' }).click();
  const ownerRow = ownerPage.getByRole('button', { name: /Priya.*\+10\.00/ });
  await expect(ownerRow).toHaveCount(1);
  await ownerRow.click();
  const thumbnail = ownerPage.getByRole('button', { name: /Commission sheet/ }).locator('img');
  await expect(thumbnail).not.toHaveJSProperty('naturalWidth', 0);
  expect(await listShifts(owner)).toHaveLength(1);
});
