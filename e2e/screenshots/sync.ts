import {
  createLongValueBusiness,
  expect,
  failRequests,
  goOffline,
  holdRequests,
  installPreviewCamera,
  scene,
  waitForCamera,
} from '../support';
import {
  buildExpenseOperation,
  buildShiftOperations,
  restartWithQueue,
} from '../support/storedQueue';

scene('sync waiting', async ({ employee, openApp, capture, t }) => {
  const page = await openApp(employee);
  await expect(page.getByRole('tab', { name: t('common.tabs.History') })).toBeVisible();
  const restore = await holdRequests(page, 'POST /shifts');
  await restartWithQueue(page, employee, buildShiftOperations(employee));
  await expect(page.getByRole('tab', { name: t('common.tabs.History') })).toBeVisible();
  await goOffline(page);
  await restore();

  const banner = page.getByText(t('sync.banner.offline', { count: 3 }));
  await expect(banner).toBeVisible();
  await capture(page, 'sync-banner-offline');
  await banner.click();
  await expect(page.getByText(t('sync.waitingForConnection'))).toBeVisible();
  await capture(page, 'sync-waiting');
});

scene('sync failed', async ({ openApp, capture, t }) => {
  const { owner } = await createLongValueBusiness();
  const page = await openApp(owner);
  await expect(page.getByRole('tab', { name: t('common.tabs.Reports') })).toBeVisible();
  await failRequests(page, 'POST /expenses', 422, 'shop_inactive');
  await restartWithQueue(page, owner, [
    buildExpenseOperation(owner, '9999999.99'),
    '{"version":2}',
  ]);

  const banner = page.getByText(t('sync.banner.failed', { count: 2 }));
  await expect(banner).toBeVisible();
  await capture(page, 'sync-banner-failed');
  await banner.click();
  await expect(page.getByText(t('errors.shop_inactive'))).toHaveCount(1, { timeout: 10_000 });
  await capture(page, 'sync-failed');
  await page
    .getByRole('button', { name: t('common.actions.discard') })
    .first()
    .click();
  await capture(page, 'sync-discard');
});

scene('sync with a refused photo', async ({ employee, openApp, capture, t }) => {
  const page = await openApp(employee, { beforeLoad: installPreviewCamera });
  await expect(page.getByRole('tab', { name: t('common.tabs.History') })).toBeVisible();
  await failRequests(page, 'POST /media', 422, 'not_a_jpeg');
  await restartWithQueue(page, employee, buildShiftOperations(employee));
  await page.getByText(t('sync.banner.failed', { count: 1 })).click();
  await expect(page.getByText(t('errors.not_a_jpeg'))).toHaveCount(1);
  await capture(page, 'sync-photo-refused');

  await page.getByRole('button', { name: t('sync.newPhoto.title') }).click();
  await waitForCamera(page);
  await capture(page, 'sync-new-photo');
});

scene('sync during an upload', async ({ employee, openApp, capture, t }) => {
  const page = await openApp(employee);
  await expect(page.getByRole('tab', { name: t('common.tabs.History') })).toBeVisible();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 1000,
  });
  await restartWithQueue(page, employee, buildShiftOperations(employee));
  await page.getByRole('button', { name: t('common.account') }).click();
  await page.getByRole('button', { name: t('sync.title') }).click();
  await expect(page.getByRole('progressbar', { name: /%/ })).toBeVisible();
  await capture(page, 'sync-uploading');
});

scene('sync empty', async ({ employee, openApp, capture, t }) => {
  const page = await openApp(employee);
  await page.getByRole('button', { name: t('common.account') }).click();
  await page.getByRole('button', { name: t('sync.title') }).click();
  await expect(page.getByText(t('sync.emptyMessage'))).toBeVisible();
  await capture(page, 'sync-empty');
});
