import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  createLongValueBusiness,
  expect,
  failRequests,
  goOffline,
  holdRequests,
  scene,
  signInDemoUser,
} from '../support';

async function openReports(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.Reports') }).click();
  await expect(page.getByTestId('net-result')).toBeVisible();
}

scene('reports', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInDemoUser('owner'));
  await openReports(page, t);
  await capture(page, 'reports');
  await capture(page, 'reports-end', { isScrolledToEnd: true });

  await page.getByRole('button', { name: t('reports.previous.month') }).click();
  await page.getByRole('button', { name: t('reports.measure') }).click();
  await capture(page, 'reports-measures');
  await page.getByRole('radio', { name: t('common.figures.netResult') }).click();
  await capture(page, 'reports-negative-bars');

  await page.getByRole('radio', { name: t('common.periods.week') }).click();
  await page.getByRole('radio', { name: t('reports.byShop') }).click();
  await capture(page, 'reports-by-shop');

  await page.getByRole('button', { name: t('reports.share.title') }).click();
  await capture(page, 'reports-share');
});

scene('report states', async ({ owner, openApp, capture, t }) => {
  const page = await openApp(owner);
  await openReports(page, t);
  await capture(page, 'reports-empty');

  const release = await holdRequests(page, 'GET /reports');
  await page.getByRole('radio', { name: t('common.periods.week') }).click();
  await capture(page, 'reports-loading');
  await release();

  await failRequests(page, 'GET /reports');
  await page.getByRole('radio', { name: t('common.periods.day'), exact: true }).click();
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await capture(page, 'reports-error');

  await goOffline(page);
  await expect(page.getByText(t('reports.offlineTitle'))).toBeVisible();
  await capture(page, 'reports-offline');
});

scene('staff report and exports', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInDemoUser('owner'));
  await openReports(page, t);
  await page.getByRole('button', { name: t('reports.staff.title') }).click();
  await expect(page.getByText('Dylan Pinas').last()).toBeVisible();
  await capture(page, 'staff-report');

  await page.getByRole('button', { name: t('exports.timesheets'), exact: true }).click();
  await expect(page.getByText(t('exports.bookkeeping'))).toBeVisible();
  await capture(page, 'exports');

  await holdRequests(page, 'GET /exports/workbook');
  await failRequests(page, 'GET /exports/photos');
  await page.getByRole('button', { name: t('exports.workbook') }).click();
  await page.getByRole('button', { name: t('exports.photos') }).click();
  await expect(page.getByText(t('errors.internal_error'))).toBeVisible();
  await capture(page, 'exports-running-and-failed');
});

scene('reports with long values', async ({ openApp, capture, t }) => {
  const page = await openApp((await createLongValueBusiness()).owner);
  await openReports(page, t);
  await page.getByRole('radio', { name: t('common.periods.day'), exact: true }).click();
  await expect(page.getByText(t('reports.previousResult.day'))).toBeVisible();
  await capture(page, 'reports-long');
  await page.getByRole('button', { name: t('reports.staff.title') }).click();
  await expect(page.getByText(t('reports.staff.differencePerDay'))).toBeVisible();
  await capture(page, 'staff-report-long');
});
