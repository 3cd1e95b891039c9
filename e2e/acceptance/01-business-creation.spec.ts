import { createEmail, expect, readSignInCode, test } from '../support';

test('check 1: a new business shows one shop with all totals 0', async ({ openApp }) => {
  const email = createEmail();
  const page = await openApp();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Sign-in code')).toBeAttached();
  await page.getByLabel('Sign-in code').fill(await readSignInCode(email));

  await page.getByLabel('Business name').fill('Palm Retail');
  await page.getByLabel('First shop').fill('Centrum');
  await page.getByRole('button', { name: 'Create business' }).click();

  await expect(page.getByTestId(/^shop-card-/)).toHaveCount(1);
  await expect(page.getByTestId('shop-card-Centrum').getByRole('group')).toHaveText([
    'Open shifts0',
    'Closed shifts0',
    'Difference0.00',
    'Hours0.00',
    'Labor cost0.00',
    'Expenses0.00',
  ]);
  await expect(page.getByText('SRD 0.00')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Invite staff' })).toBeVisible();
});
