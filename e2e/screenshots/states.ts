/** The first load, the error and the offline state of the screens whose own scenes lack them. */
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  expect,
  failRequests,
  getButton,
  goOffline,
  holdRequests,
  openTab,
  scene,
} from '../support';
import type { Endpoint } from '../support/network';

interface LoadedScreen {
  name: string;
  endpoint: Endpoint;
  openScreen(page: Page, t: TFunction): Promise<void>;
}

const SCREENS: LoadedScreen[] = [
  {
    name: 'staff',
    endpoint: 'GET /members',
    openScreen: (page, t) => openTab(page, t('common.tabs.Staff')),
  },
  {
    name: 'shift-detail',
    endpoint: 'GET /shifts/*',
    openScreen: (page, t) => page.getByText(t('dashboard.shop.flagged', { count: 1 })).click(),
  },
  {
    name: 'expense-detail',
    endpoint: 'GET /expenses/*',
    async openScreen(page, t) {
      await openTab(page, t('common.tabs.Expenses'));
      await page.getByText('Bonrollen').click();
    },
  },
  {
    name: 'staff-report',
    endpoint: 'GET /reports/staff',
    async openScreen(page, t) {
      await openTab(page, t('common.tabs.Reports'));
      await page.getByRole('button', { name: t('reports.staff.title') }).click();
    },
  },
];

for (const { name, endpoint, openScreen } of SCREENS) {
  scene(`${name} without data`, async ({ owner, employee, openApp, capture, t }) => {
    await employee.workShift({ balance_srd: '2500', counted_srd: '2400' });
    await owner.createExpense({ note: 'Bonrollen' });
    let release = async (): Promise<void> => undefined;
    const page = await openApp(owner, {
      async beforeLoad(page) {
        await failRequests(page, endpoint);
        release = await holdRequests(page, endpoint);
      },
    });
    await openScreen(page, t);
    await capture(page, `${name}-loading`);

    await release();
    await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
    await capture(page, `${name}-error`);

    await page.unrouteAll();
    await goOffline(page);
    await getButton(page, t('common.actions.retry')).click();
    await expect(page.getByText(t('common.states.errorTitle'))).toBeHidden();
    await capture(page, `${name}-offline`);
  });
}

scene('staff report without shifts', async ({ owner, openApp, capture, t }) => {
  const page = await openApp(owner);
  await openTab(page, t('common.tabs.Reports'));
  await page.getByRole('button', { name: t('reports.staff.title') }).click();
  await expect(page.getByText(t('reports.staff.emptyTitle'))).toBeVisible();
  await capture(page, 'staff-report-empty');
});

scene('failed refresh', async ({ owner, employee, openApp, capture, t }) => {
  const page = await openApp(owner);
  await expect(page.getByText(t('dashboard.live'), { exact: true })).toBeVisible();
  await failRequests(page, 'GET /dashboard');
  await employee.clockIn();
  await expect(page.getByText(t('common.states.refreshFailed'))).toBeVisible();
  await capture(page, 'dashboard-refresh-failed');
});

scene('own timesheet', async ({ employee, openApp, capture, t }) => {
  const page = await openApp(employee);
  await openTab(page, t('common.tabs.History'));
  await getButton(page, t('employee.history.timesheet')).click();
  await expect(page.getByText(t('exports.timesheetDescription'))).toBeVisible();
  await capture(page, 'exports-own-timesheet');
});
