import type { WebSocketRoute } from '@playwright/test';

import { expect, getTimeHoursAgo, openAllShifts, test } from './support';

const SHORT_CLOSE = { balance_srd: '2500', counted_srd: '2400' };

test('reconnects and refetches after the live connection drops', async ({
  owner,
  employee,
  openApp,
}) => {
  const sockets: WebSocketRoute[] = [];
  let isRefusing = false;
  const page = await openApp(owner, {
    beforeLoad: (page) =>
      page.routeWebSocket('**/events', async (socket) => {
        if (isRefusing) return socket.close();
        sockets.push(socket);
        socket.connectToServer();
      }),
  });
  const liveIndicator = page.getByText('Live', { exact: true });
  await expect(liveIndicator).toBeVisible();

  isRefusing = true;
  await Promise.all(sockets.map((socket) => socket.close()));
  await expect(page.getByText(/^Updated /).first()).toBeVisible();
  await employee.workShift(SHORT_CLOSE);
  await expect(page.getByText('Nothing needs a look')).toBeVisible();
  isRefusing = false;

  await expect(liveIndicator).toBeVisible({ timeout: 40_000 });
  await expect(page.getByRole('button', { name: '1 flagged at Centrum' })).toBeVisible();
});

test('turns only the real shortage red on a day with a deposit and a handover', async ({
  owner,
  employee: morningCashier,
  openApp,
  t,
}) => {
  const afternoonCashier = await owner.addMember({ display_name: 'Dylan' });
  const eveningCashier = await owner.addMember({ display_name: 'Naomi' });
  await owner.createMovement({ amount_srd: '500', occurred_at: getTimeHoursAgo(11) });
  const page = await openApp(owner);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();

  // Handover: the afternoon shift starts before the morning shift is counted.
  const morningShift = await morningCashier.clockIn({ clock_in_at: getTimeHoursAgo(10) });
  const afternoonShift = await afternoonCashier.clockIn({ clock_in_at: getTimeHoursAgo(7.2) });
  await morningCashier.closeShift(morningShift, {
    clock_out_at: getTimeHoursAgo(7),
    balance_srd: '2000',
    counted_srd: '2510',
  });
  await owner.createMovement({
    movement_type: 'bank_deposit',
    amount_srd: '2000',
    occurred_at: getTimeHoursAgo(5),
  });
  await afternoonCashier.closeShift(afternoonShift, {
    clock_out_at: getTimeHoursAgo(3),
    balance_srd: '1000',
    counted_srd: '1510',
  });
  await expect(page.getByText(/^Last count 1,510.00/)).toBeVisible();
  await expect(page.getByText('Nothing needs a look')).toBeVisible();

  await eveningCashier.workShift({
    clock_in_at: getTimeHoursAgo(3),
    balance_srd: '800',
    counted_srd: '2210',
  });
  await expect(page.getByRole('button', { name: '1 flagged at Centrum' })).toBeVisible();
  await expect(page.getByText('Naomi · Centrum · SRD 100.00 short')).toBeVisible();
  await openAllShifts(page, t);
  await expect(page.getByRole('button', { name: /Priya|Dylan|Naomi/ })).toHaveText([
    /Naomi.*−100\.00.*Flagged/,
    /Dylan.* h0\.00.*Closed/,
    /Priya.*\+10\.00.*Closed/,
  ]);
});

test('opens the cash book from anywhere on a shop card', async ({ owner, openApp }) => {
  await owner.createMovement();
  const page = await openApp(owner);
  await page.getByTestId('shop-card-Centrum').click();
  await expect(page.getByRole('button', { name: 'Record cash' })).toBeVisible();
});

test('clears the review queue with one tap between items', async ({ owner, employee, openApp }) => {
  const shift = await employee.clockIn({ clock_in_at: getTimeHoursAgo(4) });
  await employee.createMovement({ amount_srd: '200', occurred_at: getTimeHoursAgo(3) });
  await employee.closeShift(shift, { ...SHORT_CLOSE, clock_out_at: getTimeHoursAgo(2) });
  await employee.workShift({ ...SHORT_CLOSE, clock_in_at: getTimeHoursAgo(1) });
  const page = await openApp(owner);
  await expect(page.getByRole('tab', { name: 'Shifts, 3 to look at' })).toBeVisible();

  await page.getByRole('button', { name: '2 flagged at Centrum' }).click();
  await page.getByRole('button', { name: 'Mark reviewed' }).click();
  await page.getByRole('button', { name: 'Next item' }).click();
  await page.getByRole('button', { name: 'Confirm', exact: true }).click();
  await page.getByRole('button', { name: 'SRD 300.00 short' }).click();
  await page.getByRole('button', { name: 'Mark reviewed' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('heading', { name: 'Nothing needs a look' })).toBeVisible();
});
