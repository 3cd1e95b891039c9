import { expect, test } from './support';

test('signs a member out at once when the owner deactivates them', async ({
  owner,
  employee,
  openApp,
}) => {
  const employeePage = await openApp(employee);
  await expect(employeePage.getByRole('tab', { name: 'History' })).toBeVisible();
  const page = await openApp(owner);
  await page.getByRole('tab', { name: 'Staff' }).click();
  await page.getByRole('button', { name: 'Priya' }).click();
  await page.getByRole('button', { name: 'Deactivate' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Deactivate' }).click();

  await expect(employeePage.getByText('You no longer have access')).toBeVisible();
  await expect(employeePage.getByRole('button', { name: 'Send code' })).toBeVisible();
});

test('shows an added shop on the Dashboard', async ({ owner, openApp }) => {
  const page = await openApp(owner);
  await page.getByRole('tab', { name: 'Staff' }).click();
  await page.getByRole('radio', { name: 'Shops' }).click();
  await page.getByRole('button', { name: 'Add shop' }).click();
  await page.getByLabel('Shop name').fill('Noord');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('tab', { name: 'Dashboard' }).click();

  await expect(page.getByText('Commission in 2 shops')).toBeVisible();
});

test('lets a manager rename an employee without being signed out', async ({
  manager,
  employee,
  openApp,
}) => {
  const page = await openApp(manager);
  await page.getByRole('tab', { name: 'Staff' }).click();
  await page.getByRole('button', { name: employee.member.display_name }).click();
  await page.getByLabel('Name').fill('Priya Kalloe');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Priya Kalloe' })).toBeVisible();
});
