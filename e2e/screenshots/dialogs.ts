import { expect, getButton, scene } from '../support';

scene('period filter', async ({ owner, openApp, capture, t }) => {
  const page = await openApp(owner);
  await page.getByRole('tab', { name: t('common.tabs.Shifts') }).click();
  await page.getByRole('button', { name: `${t('common.dates.period')}:` }).click();
  const customOption = page.getByRole('radio', { name: t('common.dates.custom') });
  await expect(customOption).toBeVisible();
  await capture(page, 'period-filter');

  await customOption.click();
  await expect(getButton(page, t('common.actions.apply'))).toBeVisible();
  await capture(page, 'period-filter-custom');
});

scene('discard changes', async ({ owner, openApp, capture, t }) => {
  const page = await openApp(owner);
  await page.getByRole('tab', { name: t('common.tabs.Staff') }).click();
  await getButton(page, t('staff.invite')).click();
  await page.getByLabel(t('common.fields.name'), { exact: true }).fill('Asha');
  await getButton(page, t('common.actions.close')).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture(page, 'discard-changes');
});
