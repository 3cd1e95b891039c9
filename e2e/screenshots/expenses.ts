import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  api,
  createLongValueBusiness,
  expect,
  failRequests,
  getDateDaysAgo,
  goOffline,
  holdRequests,
  installPreviewCamera,
  scene,
  signInDemoUser,
} from '../support';

function openExpensesTab(page: Page, t: TFunction): Promise<void> {
  return page.getByRole('tab', { name: t('common.tabs.Expenses') }).click();
}

function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

async function fillNewExpense(page: Page, t: TFunction): Promise<void> {
  await clickButton(page, t('expenses.add'));
  await page.getByLabel(t('common.fields.amount')).fill('300');
  await page.getByRole('radio', { name: t('common.expenseCategories.supplies') }).click();
  await page.getByLabel(t('common.fields.note')).fill('Bonrollen');
}

scene('expense list and detail', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInDemoUser('owner'));
  const restore = await holdRequests(page, 'GET /expenses');
  await openExpensesTab(page, t);
  await capture(page, 'expenses-loading');
  await restore();
  await expect(page.getByTestId('expense-total')).toBeVisible();
  await capture(page, 'expenses');

  await clickButton(page, t('common.dates.period'));
  await page.getByRole('radio', { name: t('common.dates.all') }).click();
  await clickButton(page, 'Koerier');
  await expect(page.getByText(t('audit.events.expenseUpdated'))).toBeVisible();
  await capture(page, 'expense-detail');
  await clickButton(page, t('common.actions.void'));
  await capture(page, 'expense-void');
  await clickButton(page, t('common.actions.cancel'));
  await clickButton(page, t('expenses.detail.repeat'));
  await capture(page, 'expense-repeat');
});

scene('expense form', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInDemoUser('owner'), { beforeLoad: installPreviewCamera });
  await openExpensesTab(page, t);
  await clickButton(page, t('expenses.add'));
  await clickButton(page, t('expenses.form.save'));
  await capture(page, 'expense-form-invalid');
  await clickButton(page, t('common.actions.close'));

  await fillNewExpense(page, t);
  await clickButton(page, `${t('common.fields.shop')}:`);
  await page.getByRole('radio', { name: 'Centrum' }).click();
  await page.getByRole('switch').first().click();
  await capture(page, 'expense-form');

  await clickButton(page, t('expenses.form.addReceipt'));
  await expect(page.getByRole('button', { name: t('camera.takePhoto') })).toBeEnabled();
  await capture(page, 'expense-camera');
  await clickButton(page, t('camera.takePhoto'));
  await clickButton(page, `${t('common.fields.date')}:`);
  await page.getByTestId('picker-input').fill(getDateDaysAgo(1));
  await page.getByTestId('picker-confirm').click();
  await clickButton(page, t('expenses.form.save'));
  await expect(page.getByText(t('cashBook.time.choiceRequired'))).toBeVisible();
  await capture(page, 'expense-form-earlier-date', { isScrolledToEnd: true });
  await page.getByRole('radio', { name: t('cashBook.time.picked') }).click();
  await capture(page, 'expense-form-picked-time', { isScrolledToEnd: true });

  await page.reload();
  await openExpensesTab(page, t);
  await clickButton(page, t('expenses.add'));
  await expect(page.getByText(t('expenses.form.restored'))).toBeVisible();
  await capture(page, 'expense-form-restored');
});

scene('expenses of a new business', async ({ owner, openApp, capture, t }) => {
  const page = await openApp(owner, { isCameraAllowed: false });
  const restore = await failRequests(page, 'GET /expenses', 404, 'not_found');
  await openExpensesTab(page, t);
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await capture(page, 'expenses-error');
  await restore();
  await clickButton(page, t('common.actions.retry'));
  await expect(page.getByText(t('expenses.emptyTitle'))).toBeVisible();
  await capture(page, 'expenses-empty');

  await fillNewExpense(page, t);
  await clickButton(page, t('expenses.form.addReceipt'));
  await expect(page.getByText(t('expenses.form.cameraRefused'))).toBeVisible();
  await capture(page, 'expense-camera-refused');
  await clickButton(page, t('common.actions.back'));
  const acceptExpenses = await failRequests(page, 'POST /expenses', 422, 'validation_error');
  await clickButton(page, t('expenses.form.save'));
  await expect(page.getByText(t('common.syncStatuses.failed'), { exact: true })).toBeVisible();
  await acceptExpenses();
  await goOffline(page);
  await fillNewExpense(page, t);
  await clickButton(page, t('expenses.form.save'));
  await expect(page.getByText(t('expenses.form.saved'))).toBeHidden({ timeout: 10_000 });
  await capture(page, 'expenses-queued');

  await clickButton(page, t('common.dates.period'));
  await page.getByRole('radio', { name: t('common.dates.lastMonth') }).click();
  await expect(page.getByText(t('expenses.offlineTitle'))).toBeVisible();
  await capture(page, 'expenses-offline');
});

scene('expenses with long values', async ({ openApp, capture, t }) => {
  const { owner } = await createLongValueBusiness();
  const page = await openApp(owner);
  await openExpensesTab(page, t);
  await expect(page.getByTestId('expense-total')).toBeVisible();
  await capture(page, 'expenses-long');

  await clickButton(page, t('common.expenseCategories.supplies'));
  await clickButton(page, t('common.actions.edit'));
  await goOffline(page);
  await expect(page.getByText(t('expenses.form.editNeedsConnection'))).toBeVisible();
  await capture(page, 'expense-edit-offline');
});

scene('voided expense', async ({ openApp, capture, t }) => {
  const { owner } = await createLongValueBusiness();
  const receipt_photo_id = await owner.uploadPhoto();
  const { id } = await owner.createExpense({
    amount_srd: '7654321.09',
    note: 'Airco',
    paid_from_till: true,
    receipt_photo_id,
  });
  await api.voidExpense({
    client: owner.client,
    path: { expense_id: id },
    body: { reason: 'Dubbel geboekt' },
  });
  const page = await openApp(owner);
  await openExpensesTab(page, t);
  await clickButton(page, 'Airco');
  await expect(page.getByText(t('audit.events.expenseVoided'))).toBeVisible();
  await capture(page, 'expense-detail-voided');
});
