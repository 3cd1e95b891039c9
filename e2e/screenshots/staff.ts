import { createLongValueBusiness, expect, getButton, scene, signInDemoUser } from '../support';

scene('staff', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInDemoUser('owner'));
  await page.getByRole('tab', { name: t('common.tabs.Staff') }).click();
  await expect(page.getByText(t('staff.perHour'))).toBeVisible();
  await capture(page, 'staff');
  await capture(page, 'staff-end', { isScrolledToEnd: true });

  await page.getByRole('radio', { name: t('staff.sections.shops') }).click();
  await capture(page, 'shops');
  await page.getByRole('button', { name: 'Centrum' }).click();
  await capture(page, 'shop-edit');
  await page.getByRole('button', { name: t('common.actions.cancel') }).click();

  await page.getByRole('button', { name: t('staff.shops.add') }).click();
  await capture(page, 'shop-add');
  await page.getByRole('button', { name: t('common.actions.cancel') }).click();

  await page.getByRole('radio', { name: t('staff.sections.people') }).click();
  await page.getByRole('button', { name: 'Carmen Tjon' }).click();
  await capture(page, 'member-edit');
  await page.getByRole('button', { name: t('staff.deactivate.action') }).click();
  await capture(page, 'member-deactivate');
});

scene('staff search and statuses', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInDemoUser('owner'));
  await page.getByRole('tab', { name: t('common.tabs.Staff') }).click();
  await page.getByRole('searchbox').fill('Zoë');
  await expect(page.getByText(t('staff.noMatchTitle'))).toBeVisible();
  await capture(page, 'staff-no-match');

  await page.getByRole('searchbox').fill('Jason');
  await page.getByText('Jason Wong').click();
  await getButton(page, t('staff.withdraw.action')).click();
  await capture(page, 'member-withdraw');
  await getButton(page, t('common.actions.cancel')).click();
  await getButton(page, t('common.actions.close')).click();

  await page.getByRole('searchbox').fill('Kevin');
  await page.getByText('Kevin Amoksi').click();
  await getButton(page, t('staff.reactivate.action')).click();
  await capture(page, 'member-reactivate');
});

scene('first invite', async ({ owner, openApp, capture, t }) => {
  const page = await openApp(owner);
  await page.getByRole('tab', { name: t('common.tabs.Staff') }).click();
  await expect(page.getByText(t('staff.emptyMessage'), { exact: true })).toBeVisible();
  await capture(page, 'staff-empty');

  await page.getByRole('button', { name: t('staff.invite'), exact: true }).click();
  await capture(page, 'member-invite');
  await page.getByRole('button', { name: t('staff.form.sendInvite') }).click();
  await capture(page, 'member-invite-errors');
});

scene('staff with long values', async ({ openApp, capture, t }) => {
  const page = await openApp((await createLongValueBusiness()).owner);
  await page.getByRole('tab', { name: t('common.tabs.Staff') }).click();
  await expect(page.getByText(t('staff.perHour'))).toBeVisible();
  await capture(page, 'staff-long');
});
