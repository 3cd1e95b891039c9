import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { randomUUID } from 'node:crypto';

import {
  api,
  createLongValueBusiness,
  expect,
  failRequests,
  getButton,
  getTimeHoursAgo,
  goOffline,
  holdRequests,
  scene,
  signInDemoUser,
} from '../support';

function openHistory(page: Page, t: TFunction): Promise<void> {
  return page.getByRole('tab', { name: t('common.tabs.History') }).click();
}

scene('shift and history', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInDemoUser('employee'));
  await expect(page.getByText(t('common.dates.lastWeek'))).toBeVisible();
  await capture(page, 'shift-clock-in');

  const restore = await holdRequests(page, 'GET /shifts');
  await openHistory(page, t);
  await capture(page, 'history-loading');
  await restore();
  await expect(page.getByText(t('employee.corrections.open'))).toBeVisible();
  await capture(page, 'history');

  await page.getByRole('button', { name: /\d+ shifts?/ }).click();
  await capture(page, 'history-hours-months');
  await page.getByRole('radio', { name: t('common.periods.week') }).click();
  await capture(page, 'history-hours-weeks');
});

scene('open shift', async ({ owner, employee, openApp, capture, t }) => {
  const shift = await employee.workShift({
    clock_in_at: getTimeHoursAgo(40),
    clock_out_at: getTimeHoursAgo(32),
  });
  const { data: request } = await api.createCorrectionRequest({
    client: employee.client,
    path: { shift_id: shift.id },
    body: { client_id: randomUUID(), adjustment_type: 'hours', hours: '0.50', reason: 'Later weg' },
  });
  await api.approveCorrectionRequest({
    client: owner.client,
    path: { request_id: request.id },
    body: {},
  });
  await employee.clockIn({ clock_in_at: getTimeHoursAgo(7.7) });
  await employee.createMovement({ movement_type: 'bank_deposit', amount_srd: '2000' });
  const page = await openApp(employee);
  await expect(page.getByText(t('employee.corrections.approved'))).toBeVisible();
  await capture(page, 'shift-open');
});

scene('offline shift', async ({ employee, openApp, capture, t }) => {
  const page = await openApp(employee);
  await expect(page.getByText(t('common.dates.lastWeek'))).toBeVisible();
  await goOffline(page);
  await openHistory(page, t);
  await expect(page.getByText(t('employee.history.offlineTitle'))).toBeVisible();
  await capture(page, 'history-offline');

  await page.getByRole('tab', { name: t('common.tabs.Shift'), exact: true }).click();
  await getButton(page, t('employee.clockInAt', { shopName: 'Centrum' })).click();
  await expect(page.getByText(t('common.syncStatuses.pending')).first()).toBeVisible();
  await expect(page.getByText(t('employee.clockedInAt', { shopName: 'Centrum' }))).toBeHidden();
  await capture(page, 'shift-pending');
});

scene('refused clock-in', async ({ employee, openApp, capture, t }) => {
  const page = await openApp(employee);
  await failRequests(page, 'POST /shifts', 422, 'shop_inactive');
  await getButton(page, t('employee.clockInAt', { shopName: 'Centrum' })).click();
  await expect(page.getByText(t('common.syncStatuses.failed')).first()).toBeVisible();
  await capture(page, 'shift-failed');
});

scene('overdue shift', async ({ employee, openApp, capture, t }) => {
  await employee.clockIn({ clock_in_at: getTimeHoursAgo(26) });
  const page = await openApp(employee);
  await expect(page.getByText(t('employee.overdueTitle'))).toBeVisible();
  await capture(page, 'shift-overdue');
});

scene('new employee', async ({ owner, openApp, capture, t }) => {
  const page = await openApp(await owner.addMember({ shop_ids: [] }));
  await expect(page.getByText(t('employee.noShop.title'))).toBeVisible();
  await capture(page, 'shift-no-shop');
  await openHistory(page, t);
  await expect(page.getByText(t('employee.history.emptyTitle'))).toBeVisible();
  await capture(page, 'history-empty');
});

scene('load errors', async ({ employee, openApp, capture, t }) => {
  const page = await openApp(employee, {
    async beforeLoad(page) {
      await failRequests(page, 'GET /me/hours');
      await failRequests(page, 'GET /shifts');
    },
  });
  await expect(page.getByText(t('employee.hours.unavailable'))).toBeVisible();
  await capture(page, 'shift-hours-error');
  await openHistory(page, t);
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await capture(page, 'history-error');
});

scene('owner with many shops', async ({ owner, openApp, capture, t }) => {
  for (const name of ['Blauwgrond', 'Lelydorp', 'Nickerie', 'Noord']) await owner.createShop(name);
  await owner.workShift();
  const page = await openApp(owner);
  await page.getByRole('button', { name: t('dashboard.myShift.title') }).click();
  await expect(page.getByText(t('common.dates.lastWeek'))).toBeVisible();
  await capture(page, 'my-shift');
  await getButton(page, t('employee.otherShop')).click();
  await capture(page, 'my-shift-shops');
});

scene('long values', async ({ openApp, capture, t }) => {
  const { employee } = await createLongValueBusiness();
  const page = await openApp(employee);
  await expect(page.getByText(t('common.dates.lastWeek'))).toBeVisible();
  await capture(page, 'shift-clock-in-long');
  await employee.clockIn();
  await expect(page.getByText(t('employee.cashMovement.title'))).toBeVisible();
  await capture(page, 'shift-open-long');
  await openHistory(page, t);
  await expect(page.getByText(t('common.shiftStatuses.flagged'))).toBeVisible();
  await capture(page, 'history-long');
});
