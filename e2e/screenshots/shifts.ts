import { randomUUID } from 'node:crypto';

import {
  api,
  createLongValueBusiness,
  expect,
  failRequests,
  getButton,
  getTimeHoursAgo,
  goOffline,
  holdRequests,
  openAllShifts,
  openLatestShift,
  openOwnShift,
  scene,
  signInDemoUser,
} from '../support';

const SHORT_CLOSE = { commission_srd: '5250', balance_srd: '2500', counted_srd: '2400' };

scene('shifts', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInDemoUser('owner'));
  const restore = await holdRequests(page, 'GET /shifts');
  await page.getByRole('tab', { name: t('common.tabs.Shifts') }).click();
  await capture(page, 'shifts-loading');
  await restore();
  await expect(page.getByRole('button', { name: 'Dylan Pinas' }).first()).toBeVisible();
  await capture(page, 'shifts');

  await page.getByRole('button', { name: `${t('common.fields.employee')}:` }).click();
  await capture(page, 'shifts-employee-filter');
  await page.getByRole('radio', { name: 'Dylan Pinas' }).click();
  await expect(page.getByRole('button', { name: 'Naomi Linger' })).toHaveCount(0);
  await capture(page, 'shifts-filtered');
});

scene('shifts without data', async ({ owner, openApp, capture, t }) => {
  const page = await openApp(owner);
  const restore = await failRequests(page, 'GET /shifts');
  await openAllShifts(page, t);
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await capture(page, 'shifts-error');

  await restore();
  await page.getByRole('button', { name: t('common.actions.retry') }).click();
  await expect(page.getByText(t('shifts.list.emptyTitle'))).toBeVisible();
  await capture(page, 'shifts-empty');

  await goOffline(page);
  await page.getByRole('button', { name: `${t('common.dates.period')}:` }).click();
  await page.getByRole('radio', { name: t('common.dates.lastWeek') }).click();
  await expect(page.getByText(t('shifts.list.offlineTitle'))).toBeVisible();
  await capture(page, 'shifts-offline');
});

scene('flagged shift', async ({ owner, employee, openApp, capture, t }) => {
  await employee.workShift({ ...SHORT_CLOSE, clock_in_at: getTimeHoursAgo(8) });
  const page = await openApp(owner);
  await page.getByText(t('dashboard.shop.flagged', { count: 1 })).click();
  await expect(page.getByTestId('photo-thumbnail').locator('img')).toBeAttached();
  await capture(page, 'shift-detail');

  await page.getByRole('button', { name: t('shifts.detail.sheetPhoto') }).click();
  await expect(page.getByTestId('zoom-content').locator('img')).toBeVisible();
  await capture(page, 'photo-viewer');
  await page.getByRole('button', { name: t('common.actions.close') }).click();

  await page.getByRole('button', { name: t('shifts.adjustmentForm.title') }).click();
  await page.getByLabel(t('common.fields.amount')).fill('100');
  await page.getByLabel(t('common.fields.reason')).fill('Later in de kluis geteld');
  await capture(page, 'adjustment-cash');
  await page.getByRole('radio', { name: t('common.adjustmentTypes.hours') }).click();
  await page.getByRole('textbox', { name: t('common.figures.hours') }).fill('-0.5');
  await capture(page, 'adjustment-hours');
  await page.getByRole('button', { name: t('common.actions.add'), exact: true }).click();
  await page.getByRole('button', { name: t('shifts.detail.markReviewed') }).click();
  await expect(page.getByRole('button', { name: t('common.actions.done') })).toBeVisible();
  await capture(page, 'shift-detail-reviewed-end', { isScrolledToEnd: true });
});

scene('photo that fails to load', async ({ owner, employee, openApp, capture, t }) => {
  await employee.workShift(SHORT_CLOSE);
  const page = await openApp(owner);
  await openLatestShift(page, t, 'Priya');
  await failRequests(page, 'GET /media/*', 503, 'media_unavailable');
  await page.getByRole('button', { name: t('shifts.detail.sheetPhoto') }).click();
  await expect(page.getByText(t('shifts.photo.loadFailed'))).toBeVisible();
  await capture(page, 'photo-viewer-error');
});

scene('explained shift', async ({ owner, employee, openApp, capture, t }) => {
  await employee.workShift({
    ...SHORT_CLOSE,
    clock_in_at: getTimeHoursAgo(9),
    clock_out_at: getTimeHoursAgo(1),
    note: 'Meneer Anand heeft wisselgeld meegenomen.',
  });
  const movement = { amount_srd: '100', occurred_at: getTimeHoursAgo(3) };
  await owner.createMovement({ ...movement, movement_type: 'cash_out' });
  const page = await openApp(owner);
  await openLatestShift(page, t, 'Priya');
  await expect(page.getByText(t('shifts.notices.explained'))).toBeVisible();
  await capture(page, 'shift-detail-explained');
  await capture(page, 'shift-detail-explained-end', { isScrolledToEnd: true });
});

scene('force-close', async ({ owner, employee, openApp, capture, t }) => {
  await employee.clockIn({ clock_in_at: getTimeHoursAgo(26) });
  const page = await openApp(owner);
  await openLatestShift(page, t, 'Priya');
  await expect(page.getByText(t('shifts.notices.open_too_long'))).toBeVisible();
  await capture(page, 'shift-detail-open');

  await page.getByRole('button', { name: t('shifts.forceClose.action') }).click();
  await capture(page, 'force-close');
  await page.getByRole('button', { name: t('shifts.forceClose.submit') }).click();
  await expect(page.getByText(t('shifts.notices.force_closed'))).toBeVisible();
  await capture(page, 'shift-detail-not-counted');
});

scene('correction request', async ({ employee, openApp, capture, t }) => {
  await employee.workShift({ ...SHORT_CLOSE, clock_in_at: getTimeHoursAgo(8) });
  const page = await openApp(employee);
  await openOwnShift(page, t);
  await page.getByRole('button', { name: t('shifts.corrections.ask') }).click();
  await page.getByRole('radio', { name: t('shifts.corrections.subjects.hours') }).click();
  await capture(page, 'correction-request-hours');
  await page.getByRole('radio', { name: t('shifts.corrections.subjects.commission') }).click();
  await page.getByLabel(t('shifts.corrections.rightAmount')).fill('525');
  await page.getByLabel(t('common.fields.reason')).fill('Een nul te veel getypt');
  await capture(page, 'correction-request');
  await page.getByRole('button', { name: t('shifts.corrections.send') }).click();
  await expect(page.getByTestId('correction-request')).toBeVisible();
  await capture(page, 'shift-detail-employee');
});

scene('correction decision', async ({ owner, employee, openApp, capture, t }) => {
  const shift = await employee.workShift({ ...SHORT_CLOSE, clock_in_at: getTimeHoursAgo(8) });
  await api.createCorrectionRequest({
    client: employee.client,
    path: { shift_id: shift.id },
    body: { client_id: randomUUID(), amount_srd: '100', reason: 'Biljet lag onder de la' },
  });
  const page = await openApp(owner);
  await openLatestShift(page, t, 'Priya');
  const approveButton = page.getByRole('button', { name: t('shifts.corrections.approve') });
  await expect(approveButton).toBeVisible();
  await capture(page, 'correction-open');
  await approveButton.click();
  await capture(page, 'correction-approve');

  await page.getByRole('button', { name: t('common.actions.cancel') }).click();
  const rejectButton = page.getByRole('button', { name: t('shifts.corrections.reject') });
  await rejectButton.click();
  await page.getByLabel(t('common.fields.reason')).fill('De la is nagekeken en was leeg');
  await capture(page, 'correction-reject');
  await rejectButton.click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await capture(page, 'correction-rejected');
});

scene('shift with long values', async ({ openApp, capture, t }) => {
  const { owner, employee, shift } = await createLongValueBusiness();
  await owner.adjustShift(shift, { amount_srd: '-1234567.89' });
  await owner.adjustShift(shift, { adjustment_type: 'commission', amount_srd: '-1234567.89' });
  const page = await openApp(owner);
  await openAllShifts(page, t);
  const row = page.getByRole('button', { name: employee.member.display_name });
  await expect(row).toHaveCount(1);
  await capture(page, 'shifts-long-values');

  await row.click();
  await expect(page.getByTestId('difference-card')).toBeVisible();
  await capture(page, 'shift-detail-long-values');
  await capture(page, 'shift-detail-long-values-end', { isScrolledToEnd: true });
});

scene('takings of an uncounted shift', async ({ owner, employee, openApp, capture, t }) => {
  const uncountedShift = await employee.clockIn({ clock_in_at: getTimeHoursAgo(9) });
  await api.forceCloseShift({
    client: owner.client,
    path: { shift_id: uncountedShift.id },
    body: { clock_out_at: getTimeHoursAgo(5) },
  });
  await employee.workShift({
    clock_in_at: getTimeHoursAgo(4),
    balance_srd: '1000',
    counted_srd: '1700',
  });
  const page = await openApp(owner);
  await openLatestShift(page, t, 'Priya');
  await expect(getButton(page, t('shifts.detail.recordTakings'))).toBeVisible();
  await capture(page, 'shift-detail-after-uncounted');

  await getButton(page, t('shifts.detail.recordTakings')).click();
  await page.getByLabel(t('common.fields.amount')).fill('700');
  await capture(page, 'takings-form');
});
