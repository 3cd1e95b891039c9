import {
  api,
  createLongValueBusiness,
  expect,
  failRequests,
  getTimeHoursAgo,
  goOffline,
  holdRequests,
  scene,
  signInDemoUser,
} from '../support';

scene('dashboard', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInDemoUser('owner'));
  await expect(page.getByText(t('dashboard.live'), { exact: true })).toBeVisible();
  await capture(page, 'dashboard');
  await capture(page, 'dashboard-end', { isScrolledToEnd: true });

  await page.getByRole('button', { name: /SRD/ }).click();
  await expect(page.getByText(t('review.reasons.correction_requested'))).toBeVisible();
  await capture(page, 'review-queue');
});

scene('dashboard first load', async ({ owner, openApp, capture }) => {
  const page = await openApp(owner, { beforeLoad: (page) => holdRequests(page, 'GET /dashboard') });
  await expect(page.getByText('Palm Retail')).toBeVisible();
  await capture(page, 'dashboard-loading');
});

scene('dashboard error', async ({ owner, openApp, capture, t }) => {
  const page = await openApp(owner, { beforeLoad: (page) => failRequests(page, 'GET /dashboard') });
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await capture(page, 'dashboard-error');
});

scene('dashboard of a new business', async ({ owner, openApp, capture, t }) => {
  const page = await openApp(owner);
  await expect(page.getByText(t('dashboard.inviteStaff.message'))).toBeVisible();
  await capture(page, 'dashboard-new-business');

  const path = { shop_id: owner.shop.id };
  await api.updateShop({ client: owner.client, path, body: { active: false } });
  await expect(page.getByText(t('dashboard.firstShop.title'))).toBeVisible();
  await capture(page, 'dashboard-no-shop');
});

scene('dashboard all clear, then offline', async ({ owner, employee, openApp, capture, t }) => {
  await employee.workShift({ commission_srd: '150', balance_srd: '2500', counted_srd: '2510' });
  await owner.clockIn();
  const page = await openApp(owner, { beforeLoad: (page) => page.clock.install() });
  await expect(page.getByText(t('dashboard.shop.allGood'))).toBeVisible();
  await capture(page, 'dashboard-all-clear');

  await page.getByText(t('review.allClear.title')).click();
  await expect(page.getByText(t('review.allClear.message'))).toBeVisible();
  await capture(page, 'review-queue-empty');

  await page.getByRole('button', { name: t('common.actions.done') }).click();
  await goOffline(page);
  await page.clock.fastForward('24:00:00');
  await expect(page.getByText(t('dashboard.outdated'))).toBeVisible();
  await capture(page, 'dashboard-offline-outdated');
});

scene('dashboard with long values', async ({ openApp, capture, t }) => {
  const { owner, employee } = await createLongValueBusiness();
  await employee.clockIn({ clock_in_at: getTimeHoursAgo(13) });
  await employee.createMovement({ movement_type: 'bank_deposit', amount_srd: '1234567.89' });
  const page = await openApp(owner);
  const summaryCard = page.getByText(t('review.itemCount', { count: 3 }));
  await expect(summaryCard).toBeVisible();
  await capture(page, 'dashboard-long-values');
  await capture(page, 'dashboard-long-values-end', { isScrolledToEnd: true });

  await summaryCard.click();
  await expect(page.getByText(t('review.reasons.open_too_long'))).toBeVisible();
  await capture(page, 'review-queue-long-values');
});

scene('review queue first load', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInDemoUser('owner'), {
    beforeLoad: (page) => holdRequests(page, 'GET /review-queue'),
  });
  await page.getByText(t('review.title')).click();
  await capture(page, 'review-queue-loading');
});

scene('review queue error', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInDemoUser('owner'), {
    beforeLoad: (page) => failRequests(page, 'GET /review-queue'),
  });
  await page.getByText(t('review.title')).click();
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await capture(page, 'review-queue-error');
});
