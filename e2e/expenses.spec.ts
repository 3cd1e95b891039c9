import type { Page } from '@playwright/test';

import { combineDateAndTime } from '../frontend/src/domain/periods';
import {
  api,
  expect,
  getDateDaysAgo,
  goOffline,
  goOnline,
  test,
  waitForCamera,
  type ApiUser,
} from './support';

async function fillNewExpense(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Expenses' }).click();
  await page.getByRole('button', { name: 'Add expense' }).click();
  await page.getByLabel('Amount').fill('300');
  await page.getByRole('radio', { name: 'Supplies' }).click();
  await page.getByLabel('Note (optional)').fill('Paper rolls');
}

async function getFloatAndNetResult({ client, shop }: ApiUser): Promise<string[]> {
  const openingFloat = await api.getOpeningFloat({ client, path: { shop_id: shop.id } });
  const report = await api.getReport({
    client,
    query: { period: 'month', date: getDateDaysAgo(0) },
  });
  return [openingFloat.data.opening_float_srd, report.data.totals.net_result_srd];
}

test('sends an offline expense once, with its receipt, after a restart', async ({
  owner,
  openApp,
}) => {
  const page = await openApp(owner);
  await fillNewExpense(page);
  await page.waitForFunction(
    (shopId) =>
      Object.values(localStorage).some(
        (value) => value.includes('getMe') && value.includes(shopId),
      ),
    owner.shop.id,
  );
  await goOffline(page);
  await page.getByRole('button', { name: 'Add receipt photo' }).click();
  await waitForCamera(page);
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Save expense' }).click();
  const row = page.getByRole('button', { name: /Paper rolls/ });
  await expect(row).toContainText('Pending sync');

  await page.reload();
  await page.getByRole('tab', { name: 'Expenses' }).click();
  await expect(row).toContainText('Pending sync');
  await goOnline(page);

  await expect(row).not.toContainText('Pending sync');
  const { data } = await api.listExpenses({ client: owner.client });
  expect(data.items).toMatchObject([
    { amount_srd: '300.00', receipt_photo_id: expect.any(String) },
  ]);
});

test('moves the float and the net result when a till expense is edited', async ({
  owner,
  openApp,
}) => {
  await owner.createMovement({ amount_srd: '500' });
  const page = await openApp(owner);
  await fillNewExpense(page);
  await page.getByRole('switch', { name: /Paid from the till/ }).click();
  await page.getByRole('button', { name: 'Save expense' }).click();
  await expect.poll(() => getFloatAndNetResult(owner)).toEqual(['200.00', '-300.00']);

  const row = page.getByRole('button', { name: /Paper rolls/ });
  await expect(row).not.toContainText('Pending sync');
  await row.click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('250');
  await page.getByRole('button', { name: 'Save expense' }).click();

  await expect(
    page.getByRole('group', { name: /Amount: from SRD.300.00 to SRD.250.00/ }),
  ).toBeVisible();
  expect(await getFloatAndNetResult(owner)).toEqual(['250.00', '-250.00']);
});

test('explains an earlier shortage with a till expense before that count', async ({
  owner,
  employee,
  openApp,
}) => {
  const date = getDateDaysAgo(2);
  const shift = await employee.workShift({
    clock_in_at: combineDateAndTime(date, '08:00').toISOString(),
    clock_out_at: combineDateAndTime(date, '16:00').toISOString(),
    balance_srd: '2000',
    counted_srd: '1700',
  });
  const page = await openApp(owner);
  await fillNewExpense(page);
  await page.getByRole('button', { name: 'Date: Today' }).click();
  await page.getByTestId('picker-input').fill(date);
  await page.getByTestId('picker-confirm').click();
  await page.getByRole('switch', { name: /Paid from the till/ }).click();
  await page.getByRole('radio', { name: /Before the count of .* 16:00.*−300.00/ }).click();
  await page.getByRole('button', { name: 'Save expense' }).click();

  const getShift = () => api.getShift({ client: owner.client, path: { shift_id: shift.id } });
  await expect.poll(async () => (await getShift()).data.adjusted_difference_srd).toBe('0.00');
  const [openingFloat] = await getFloatAndNetResult(owner);
  expect(openingFloat).toBe('1700.00');
});

test('repeats an expense for this month in two taps', async ({ owner, openApp }) => {
  await owner.createExpense({ date: getDateDaysAgo(35), category: 'rent', note: 'Shop rent' });
  const page = await openApp(owner);
  await page.getByRole('tab', { name: 'Expenses' }).click();
  await page.getByRole('button', { name: 'Period: This month' }).click();
  await page.getByRole('radio', { name: 'All dates' }).click();
  await page.getByRole('button', { name: /Shop rent/ }).click();

  await page.getByRole('button', { name: 'Repeat for this month' }).click();
  await page.getByRole('button', { name: 'Save expense' }).click();

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect(page.getByTestId('expense-total')).toContainText('SRD 600.00');
});
