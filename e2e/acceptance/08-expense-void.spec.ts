import { expect, test } from '../support';

test('check 8: a voided expense stays listed, leaves the totals and is audited', async ({
  owner,
  openApp,
}) => {
  await owner.createExpense({ amount_srd: '300', note: 'Delivery' });
  await owner.createExpense({ amount_srd: '120', note: 'Paper rolls' });
  const page = await openApp(owner);
  await page.getByRole('tab', { name: 'Expenses' }).click();
  await expect(page.getByTestId('expense-total')).toContainText('SRD 420.00');

  await page.getByRole('button', { name: /Delivery/ }).click();
  await page.getByRole('button', { name: 'Void' }).click();
  await page.getByLabel('Reason').fill('Booked twice');
  await page.getByRole('button', { name: 'Void' }).click();
  await expect(page.getByRole('group', { name: 'Reason: Booked twice' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  const row = page.getByRole('button', { name: /Delivery/ });
  await expect(row.getByText('300.00')).toHaveCSS('text-decoration-line', 'line-through');
  await expect(page.getByTestId('expense-total')).toContainText('SRD 120.00');

  await page.getByRole('button', { name: 'Account and settings' }).click();
  await page.getByRole('button', { name: /Audit log/ }).click();
  await expect(page.getByRole('button', { name: /Expense voided/ })).toContainText(
    /Delivery.*Anand.*Booked twice/,
  );
});
