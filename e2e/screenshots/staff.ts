import { createLongValueBusiness, expect, scene, signInDemoUser } from '../support';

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

  await page.getByRole('radio', { name: t('staff.sections.people') }).click();
  await page.getByRole('button', { name: 'Carmen Tjon' }).click();
  await capture(page, 'member-edit');
  await page.getByRole('button', { name: t('staff.deactivate.action') }).click();
  await capture(page, 'member-deactivate');
});

scene('first invite', async ({ owner, openApp, capture, t }) => {
  const page = await openApp(owner);
  await page.getByRole('tab', { name: t('common.tabs.Staff') }).click();
  await expect(page.getByText(t('staff.emptyMessage'))).toBeVisible();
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
