import { createEmail, expect, readSignInCode, test } from '../support';

test('check 2: an invited employee signs in and can pick the assigned shop', async ({
  owner,
  openApp,
}) => {
  const email = createEmail();
  const ownerPage = await openApp(owner);
  await ownerPage.getByRole('tab', { name: 'Staff' }).click();
  await ownerPage.getByRole('button', { name: 'Invite', exact: true }).click();
  await ownerPage.getByLabel('Name').fill('Asha Mohan');
  await ownerPage.getByLabel('E-mail address').fill(email);
  await ownerPage.getByRole('textbox', { name: 'Hourly wage' }).fill('50');
  await ownerPage.getByRole('button', { name: 'Send invite' }).click();
  await expect(ownerPage.getByText('Employee · Centrum · 50.00')).toBeVisible();

  const page = await openApp();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Sign-in code').waitFor({ state: 'attached' });
  await page.getByLabel('Sign-in code').fill(await readSignInCode(email));

  await expect(page.getByRole('tab', { name: 'Shift' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Centrum' })).toBeChecked();
});
