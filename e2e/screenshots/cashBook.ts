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

function openCashBook(page: Page, t: TFunction, shop: string): Promise<void> {
  return page.getByRole('button', { name: t('dashboard.shop.openCashBook', { shop }) }).click();
}

scene('cash book', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInDemoUser('owner'));
  const restore = await holdRequests(page, 'GET /shops/*/cash-book');
  await openCashBook(page, t, 'Centrum');
  await capture(page, 'cash-book-loading');
  await restore();
  await expect(page.getByText(t('cashBook.count')).first()).toBeVisible();
  await capture(page, 'cash-book');

  await page
    .getByRole('button', { name: t('common.movementTypes.expense') })
    .first()
    .click();
  await expect(page.getByText(t('cashBook.movement.openExpense'))).toBeVisible();
  await capture(page, 'cash-movement-expense');
  await page.getByRole('button', { name: t('common.actions.close'), exact: true }).click();

  await page.getByRole('button', { name: t('cashBook.record') }).click();
  await page.getByRole('radio', { name: t('common.movementTypes.bank_deposit') }).click();
  await page.getByLabel(t('common.fields.amount')).fill('2000');
  await capture(page, 'cash-movement-form');
  await capture(page, 'cash-movement-form-time', { isScrolledToEnd: true });
});

scene('cash book of a new shop', async ({ owner, openApp, capture, t }) => {
  const page = await openApp(owner);
  await openCashBook(page, t, owner.shop.name);
  await expect(page.getByText(t('cashBook.emptyTitle'))).toBeVisible();
  await capture(page, 'cash-book-empty');

  await page.getByRole('button', { name: t('cashBook.addStartingCash') }).click();
  await page.getByLabel(t('common.fields.amount')).fill('500');
  await capture(page, 'starting-cash');
  await goOffline(page);
  await page.getByRole('button', { name: t('common.actions.save') }).click();
  await expect(page.getByText(t('common.provisional'))).toBeVisible();
  await expect(page.getByText(t('cashBook.form.saved'))).toBeHidden({ timeout: 10_000 });
  await capture(page, 'cash-book-queued');
});

scene('cash book without a connection', async ({ owner, openApp, capture, t }) => {
  const page = await openApp(owner);
  await expect(page.getByTestId(`shop-card-${owner.shop.name}`)).toBeVisible();
  await goOffline(page);
  await openCashBook(page, t, owner.shop.name);
  await expect(page.getByText(t('common.states.offlineTitle'))).toBeVisible();
  await capture(page, 'cash-book-offline');
});

scene('cash book with long values', async ({ openApp, capture, t }) => {
  const { owner, employee } = await createLongValueBusiness();
  await employee.clockIn();
  await employee.createMovement({
    movement_type: 'bank_deposit',
    amount_srd: '2345678.90',
    note: owner.shop.name,
  });
  const page = await openApp(owner);
  await openCashBook(page, t, owner.shop.name);
  const row = page.getByRole('button', { name: t('cashBook.unconfirmed') });
  await expect(row).toBeVisible();
  await capture(page, 'cash-book-long');

  await row.click();
  await expect(page.getByText(t('cashBook.movement.unconfirmedHint'))).toBeVisible();
  await capture(page, 'cash-movement-unconfirmed');
  await page.getByRole('button', { name: t('common.actions.void') }).click();
  await capture(page, 'cash-movement-void');
});

scene('cash movement of an employee', async ({ employee, openApp, capture, t }) => {
  await employee.clockIn();
  const page = await openApp(employee);
  await page.getByRole('button', { name: t('employee.cashMovement.title') }).click();
  await page.getByRole('button', { name: t('common.actions.save') }).click();
  await capture(page, 'cash-movement-form-employee');
});

scene('cash book error', async ({ owner, openApp, capture, t }) => {
  const page = await openApp(owner);
  await failRequests(page, 'GET /shops/*/cash-book');
  await openCashBook(page, t, 'Centrum');
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await capture(page, 'cash-book-error');
});
