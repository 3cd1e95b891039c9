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

async function openAuditLog(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('button', { name: t('common.account') }).click();
  await page.getByRole('button', { name: t('settings.auditLog.title') }).click();
}

async function filterByKind(page: Page, t: TFunction, kind: string): Promise<void> {
  await page.getByRole('button', { name: `${t('audit.kind')}:` }).click();
  await page.getByRole('radio', { name: kind }).click();
}

scene('audit log', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInDemoUser('owner'));
  const restore = await holdRequests(page, 'GET /audit-entries');
  await openAuditLog(page, t);
  await capture(page, 'audit-log-loading');
  await restore();
  await expect(page.getByText(t('audit.events.memberInvited')).first()).toBeVisible();
  await capture(page, 'audit-log');

  await filterByKind(page, t, t('audit.entities.member'));
  await expect(page.getByText(t('audit.events.memberDeactivated'))).toBeVisible();
  await capture(page, 'audit-log-staff');
});

scene('audit log of a new business', async ({ owner, openApp, capture, t }) => {
  const page = await openApp(owner);
  await openAuditLog(page, t);
  await expect(page.getByText(t('audit.emptyTitle'))).toBeVisible();
  await capture(page, 'audit-log-empty');
  await filterByKind(page, t, t('audit.entities.expense'));
  await expect(page.getByText(t('audit.noMatchTitle'))).toBeVisible();
  await capture(page, 'audit-log-no-match');
  await goOffline(page);
  await filterByKind(page, t, t('audit.entities.shop'));
  await expect(page.getByText(t('audit.offlineTitle'))).toBeVisible();
  await capture(page, 'audit-log-offline');
});

scene('audit log error', async ({ owner, openApp, capture, t }) => {
  const page = await openApp(owner);
  await failRequests(page, 'GET /audit-entries');
  await openAuditLog(page, t);
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await capture(page, 'audit-log-error');
});

scene('audit log with long values', async ({ openApp, capture, t }) => {
  const { owner, shift } = await createLongValueBusiness();
  await owner.adjustShift(shift, { amount_srd: '-1234567.89' });
  const page = await openApp(owner);
  await openAuditLog(page, t);
  await expect(page.getByText(t('audit.events.shiftAdjusted'))).toBeVisible();
  await capture(page, 'audit-log-long');
});
