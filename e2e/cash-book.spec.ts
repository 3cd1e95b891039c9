import { api, expect, goOffline, goOnline, test } from './support';

test('shows starting cash and a bank deposit with the running amount', async ({
  owner,
  openApp,
}) => {
  const page = await openApp(owner);
  await page.getByRole('button', { name: 'Cash book of Centrum' }).click();
  await page.getByRole('button', { name: 'Add starting cash' }).click();
  await page.getByLabel('Amount').fill('2510');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Record cash' }).click();
  await page.getByRole('radio', { name: /Bank deposit/ }).click();
  await page.getByLabel('Amount').fill('2000');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /Starting cash/ })).toContainText(
    /\+2,510\.00.*In till 2,510\.00/,
  );
  await expect(page.getByRole('button', { name: /Bank deposit/ })).toContainText(
    /−2,000\.00.*In till 510\.00/,
  );
  await expect(page.getByTestId('till-amount')).toContainText('SRD 510.00');
});

test('puts a voided movement back in the till', async ({ owner, openApp }) => {
  await owner.createMovement({ amount_srd: '500' });
  await owner.createMovement({ movement_type: 'bank_deposit', amount_srd: '400' });
  const page = await openApp(owner);
  await page.getByRole('button', { name: 'Cash book of Centrum' }).click();

  await page.getByRole('button', { name: /Bank deposit/ }).click();
  await page.getByRole('button', { name: 'Void' }).click();
  await page.getByLabel('Reason').fill('Wrong shop');
  await page.getByRole('button', { name: 'Void' }).click();

  await expect(page.getByRole('button', { name: /Bank deposit/ })).toContainText(
    'Voided: Wrong shop',
  );
  await expect(page.getByTestId('till-amount')).toContainText('SRD 500.00');
});

test("sends an employee's offline movement once, for the owner to confirm", async ({
  owner,
  employee,
  openApp,
}) => {
  await employee.clockIn();
  const employeePage = await openApp(employee);
  await employeePage.getByRole('button', { name: /Cash in or out/ }).click();
  await goOffline(employeePage);
  await employeePage.getByRole('radio', { name: /Cash in/ }).click();
  await employeePage.getByLabel('Amount').fill('250');
  await employeePage.getByRole('button', { name: 'Save' }).click();
  await expect(employeePage.getByText('Pending sync')).toBeVisible();

  const ownerPage = await openApp(owner);
  await ownerPage.getByRole('button', { name: 'Cash book of Centrum' }).click();
  await goOnline(employeePage);
  await ownerPage.getByRole('button', { name: /Cash in.*Priya.*Not confirmed/ }).click();
  await ownerPage.getByRole('button', { name: 'Confirm' }).click();

  await expect(ownerPage.getByText('Cash movement confirmed')).toBeVisible();
  const { data } = await api.listCashMovements({ client: owner.client });
  expect(data.items).toMatchObject([{ amount_srd: '250.00', needs_confirmation: false }]);
});
