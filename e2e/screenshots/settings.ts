import {
  createLongValueBusiness,
  expect,
  getButton,
  goOffline,
  scene,
  signInDemoUser,
} from '../support';

scene('settings of the owner', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInDemoUser('owner'));
  await getButton(page, t('common.account')).click();
  await expect(page.getByText(t('settings.records'))).toBeVisible();
  await capture(page, 'settings');
  await capture(page, 'settings-end', { isScrolledToEnd: true });

  await page.getByRole('button', { name: t('common.figures.tolerance') }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'settings-business');
});

scene('settings of an employee', async ({ openApp, capture, t }) => {
  const { employee } = await createLongValueBusiness();
  const page = await openApp(employee);
  await getButton(page, t('common.account')).click();
  await expect(page.getByText(t('settings.records'))).toBeVisible();
  await capture(page, 'settings-long');

  await getButton(page, t('settings.leave.action')).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture(page, 'settings-leave');
});

scene('sign-out with unsent work', async ({ employee, openApp, capture, t }) => {
  const page = await openApp(employee);
  const clockInButton = page.getByRole('button', { name: t('employee.clockIn') });
  await expect(clockInButton).toBeVisible();
  await goOffline(page);
  await clockInButton.click();
  const confirmation = page.getByText(t('employee.clockedInAt', { shopName: 'Centrum' }));
  await expect(confirmation).toBeVisible();
  await expect(confirmation).toBeHidden();
  await getButton(page, t('common.account')).click();
  await getButton(page, t('settings.signOut.action')).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture(page, 'settings-sign-out');
});
