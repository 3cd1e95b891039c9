import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  api,
  expect,
  getDateDaysAgo,
  getTimeHoursAgo,
  openAllShifts,
  openLatestShift,
  openOwnShift,
  test,
} from './support';

const MISTYPED_CLOSE = { commission_srd: '5250', balance_srd: '2500', counted_srd: '2500' };

async function pickValue(page: Page, fieldLabel: string, value: string): Promise<void> {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  await page.getByTestId('picker-input').fill(value);
  await page.getByTestId('picker-confirm').click();
}

async function requestCommissionCorrection(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Ask for a correction' }).click();
  await page.getByRole('radio', { name: 'Commission' }).click();
  await page.getByLabel('Correct amount').fill('525');
  await page.getByLabel('Reason').fill('Typed a zero too many');
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByTestId('correction-request')).toContainText('Waiting');
}

test('force-closes a forgotten shift at the entered time', async ({ owner, employee, openApp }) => {
  const clockInAt = `${getDateDaysAgo(3)}T20:00:00-03:00`;
  const shift = await employee.clockIn({ clock_in_at: clockInAt });
  const page = await openApp(owner);
  await page.getByRole('button', { name: '1 shift needs a look' }).click();
  await page.getByRole('button', { name: /^Open for over 12 hours/ }).click();

  await page.getByRole('button', { name: 'Force-close' }).click();
  await pickValue(page, 'Date', getDateDaysAgo(2));
  await pickValue(page, 'Time', '01:30');
  await page.getByRole('dialog').getByRole('button', { name: 'Force-close' }).click();

  await expect(page.getByText('Not counted', { exact: true })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Labor cost 275.00' })).toBeVisible();
  const { data } = await api.getShift({ client: owner.client, path: { shift_id: shift.id } });
  expect(data).toMatchObject({ force_closed: true, hours: '5.50', difference_srd: null });
});

test('shows the employee an approved correction', async ({ owner, employee, openApp, t }) => {
  await employee.workShift(MISTYPED_CLOSE);
  const ownerPage = await openApp(owner);
  const employeePage = await openApp(employee);
  await openOwnShift(employeePage, t);
  await requestCommissionCorrection(employeePage);

  await ownerPage.getByRole('button', { name: '1 item needs a look' }).click();
  await ownerPage.getByRole('button', { name: /^Correction requested/ }).click();
  await expect(ownerPage.getByText('From SRD 5,250.00 to SRD 525.00')).toBeVisible();
  await ownerPage.getByRole('button', { name: 'Approve' }).click();
  await ownerPage.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();

  await expect(employeePage.getByTestId('correction-request')).toContainText('Approved');
  await expect(employeePage.getByText('525.00', { exact: true })).toBeVisible();
  await expect(employeePage.getByText('Originally 5,250.00')).toBeVisible();
});

test('shows the employee why a correction was rejected', async ({
  manager,
  employee,
  openApp,
  t,
}) => {
  await employee.workShift(MISTYPED_CLOSE);
  const employeePage = await openApp(employee);
  await openOwnShift(employeePage, t);
  await requestCommissionCorrection(employeePage);

  const managerPage = await openApp(manager);
  await openLatestShift(managerPage, t, 'Priya');
  await managerPage.getByRole('button', { name: 'Reject' }).click();
  await managerPage.getByLabel('Reason').fill('The sheet says 5,250');
  await managerPage.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();

  await expect(employeePage.getByTestId('correction-request')).toContainText('Rejected');
  await expect(employeePage.getByText('Reason for rejecting: The sheet says 5,250')).toBeVisible();
  await expect(employeePage.getByRole('group', { name: 'Commission 5,250.00' })).toBeVisible();
});

test.describe('the takings of an uncounted shift', () => {
  let forgottenShift: api.ShiftResponse;

  test.beforeEach(async ({ owner, employee }) => {
    forgottenShift = await employee.clockIn({ clock_in_at: getTimeHoursAgo(60) });
    await api.forceCloseShift({
      client: owner.client,
      path: { shift_id: forgottenShift.id },
      body: { clock_out_at: getTimeHoursAgo(52) },
    });
    await employee.workShift({
      clock_in_at: getTimeHoursAgo(36),
      clock_out_at: getTimeHoursAgo(28),
      balance_srd: '1000',
      counted_srd: '1500',
    });
  });

  async function recordTakings(page: Page, t: TFunction): Promise<void> {
    await page.getByRole('button', { name: '1 flagged at Centrum' }).click();
    await page.getByRole('button', { name: t('shifts.detail.recordTakings') }).click();
    await page.getByLabel('Amount').fill('500');
    await page.getByRole('button', { name: 'Save', exact: true }).click();
  }

  test('explain the overage of the next shift', async ({ owner, openApp, t }) => {
    const page = await openApp(owner);

    await recordTakings(page, t);

    await expect(page.getByText(t('shifts.notices.explained'))).toBeVisible();
  });

  test('count once when that shift is closed after all', async ({
    owner,
    employee,
    openApp,
    t,
  }) => {
    const page = await openApp(owner);
    await recordTakings(page, t);
    await page.getByText(t('shifts.notices.explained')).waitFor();

    await employee.closeShift(forgottenShift, {
      clock_out_at: getTimeHoursAgo(52),
      balance_srd: '500',
      counted_srd: '500',
    });

    const { data } = await api.listShifts({ client: owner.client });
    expect(data.items.map((shift) => shift.adjusted_difference_srd)).toEqual(['0.00', '0.00']);
  });
});

test('points to an earlier open shift until its late count explains the overage', async ({
  owner,
  manager,
  employee,
  openApp,
  t,
}) => {
  const earlierShift = await manager.clockIn({ clock_in_at: getTimeHoursAgo(10) });
  await employee.workShift({
    clock_in_at: getTimeHoursAgo(4),
    balance_srd: '1000',
    counted_srd: '3000',
  });
  const page = await openApp(owner);
  await page.getByRole('button', { name: '1 flagged at Centrum' }).click();
  const notice = page.getByText(t('shifts.detail.earlierShiftOpen', { name: 'Carmen' }));
  await expect(notice).toBeVisible();

  await manager.closeShift(earlierShift, {
    clock_out_at: getTimeHoursAgo(4),
    balance_srd: '2000',
    counted_srd: '2000',
  });

  await expect(page.getByText(t('shifts.notices.explained'))).toBeVisible();
  await expect(notice).toBeHidden();
});

test('lists an explained shift under Explained and not under Flagged', async ({
  owner,
  employee,
  openApp,
  t,
}) => {
  await employee.workShift({ clock_in_at: getTimeHoursAgo(4), counted_srd: '500' });
  await owner.createMovement({ occurred_at: getTimeHoursAgo(5) });
  const page = await openApp(owner);
  await openAllShifts(page, t);

  await page.getByRole('button', { name: 'Status:' }).click();
  await page.getByRole('radio', { name: 'Flagged' }).click();
  await expect(page.getByText(t('shifts.list.noMatchTitle'))).toBeVisible();

  await page.getByRole('button', { name: 'Status:' }).click();
  await page.getByRole('radio', { name: 'Explained' }).click();
  await expect(page.getByRole('button', { name: /Priya.*Explained/ })).toBeVisible();
});
