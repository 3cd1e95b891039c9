import { expect, scene, signInDemoUser } from '../support';

scene('views of the manager', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInDemoUser('manager'));
  await expect(page.getByText(t('dashboard.live'), { exact: true })).toBeVisible();
  await capture(page, 'manager-dashboard');

  await page.getByRole('tab', { name: t('common.tabs.Staff') }).click();
  const memberRow = page.getByRole('button', { name: 'Priya Kalloe' });
  await expect(memberRow).toBeVisible();
  await capture(page, 'manager-staff');

  await memberRow.click();
  await expect(page.getByText(t('staff.form.wageLocked'))).toBeVisible();
  await capture(page, 'manager-member-edit');
});

scene('own shift of the manager', async ({ manager, openApp, capture, t }) => {
  await manager.workShift({ balance_srd: '2500', counted_srd: '2400' });
  const page = await openApp(manager);
  await page.getByText(t('review.shiftCount', { count: 1 })).click();
  const ownItem = page.getByText(t('review.ownItem'));
  await expect(ownItem).toBeVisible();
  await capture(page, 'manager-review-queue');

  await ownItem.click();
  await expect(page.getByText(t('shifts.detail.ownShift'))).toBeVisible();
  await capture(page, 'manager-own-shift');
});
