import { api, expect, test, type ApiUser } from './support';

function updateMember(owner: ApiUser, user: ApiUser, body: api.MemberUpdate): Promise<unknown> {
  return api.updateMember({ client: owner.client, path: { member_id: user.member.id }, body });
}

test('keeps an owner signed in who becomes an employee', async ({ owner, openApp }) => {
  const partner = await owner.addMember({ role: 'owner', display_name: 'Ravi' });
  const page = await openApp(partner);
  await expect(page.getByText('Live')).toBeVisible();
  await page.getByRole('button', { name: 'Account and settings' }).click();

  await updateMember(owner, partner, { role: 'employee', shop_ids: [owner.shop.id] });
  await page.getByRole('button', { name: 'Clock in at Centrum' }).click();

  await expect
    .poll(async () => (await api.getMe({ client: partner.client })).data.open_shift)
    .not.toBeNull();
});

test('opens the Dashboard for an employee who becomes a manager', async ({
  owner,
  employee,
  openApp,
}) => {
  const page = await openApp(employee);
  await page.getByRole('button', { name: 'Account and settings' }).click();

  await updateMember(owner, employee, { role: 'manager' });

  await expect(page.getByTestId('shop-card-Centrum')).toBeVisible();
});

test('hides the cash book of a shop that a manager loses', async ({
  owner,
  manager,
  openApp,
  t,
}) => {
  const otherShop = await owner.createShop('Noord');
  await owner.createMovement({ note: 'Starting cash' });
  const page = await openApp(manager);
  await page.getByRole('button', { name: 'Cash book of Centrum' }).click();
  await expect(page.getByText('Starting cash')).toBeVisible();

  await updateMember(owner, manager, { shop_ids: [otherShop.id] });

  await expect(page.getByText(t('errors.not_found'))).toBeVisible();
  await expect(page.getByText('Starting cash')).toBeHidden();
});
