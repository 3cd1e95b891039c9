import type { Page } from '@playwright/test';

import {
  api,
  expect,
  fillCloseForm,
  getButton,
  scene,
  takePhoto,
  type CloseInput,
} from '../support';

const COUNT_OF_500: CloseInput = { commission: '50', balance: '500', banknotes: { 500: 1 } };

function rejectStorageWrites(page: Page): Promise<void> {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Injected failure of setItem', 'QuotaExceededError');
    };
  });
}

/** The permission is granted, but the stream cannot be opened. */
function rejectCameraStream(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = (constraints) =>
      constraints?.video === true
        ? getUserMedia(constraints)
        : Promise.reject(new DOMException('Injected failure of getUserMedia', 'NotReadableError'));
  });
}

scene('render error', async ({ owner, openApp, capture, t }) => {
  const page = await openApp(owner, {
    beforeLoad: (page) => page.route('**/dashboard*', (route) => route.fulfill({ json: {} })),
  });
  await expect(page.getByText(t('common.crash.title'))).toBeVisible();
  await capture(page, 'error-boundary');
});

scene('camera error', async ({ employee, openApp, capture, t }) => {
  await employee.clockIn();
  const page = await openApp(employee);
  await rejectCameraStream(page);
  await fillCloseForm(page, COUNT_OF_500, t);
  await expect(page.getByText(t('camera.mountErrorTitle'))).toBeVisible();
  await capture(page, 'close-4-camera-error');
});

scene('storage full', async ({ employee, openApp, capture, t }) => {
  await employee.clockIn();
  const page = await openApp(employee);
  await fillCloseForm(page, COUNT_OF_500, t);
  await takePhoto(page, t);
  await rejectStorageWrites(page);
  await page.getByLabel(t('common.fields.note')).fill('OK');
  await expect(page.getByText(t('closeShift.draftNotSaved'))).toBeVisible();
  await capture(page, 'close-storage-full');

  await getButton(page, t('common.actions.submit')).click();
  await expect(page.getByText(t('errors.storage_failed'))).toBeVisible();
  await capture(page, 'close-storage-full-submit');
});

scene('access revoked', async ({ owner, employee, openApp, capture, t }) => {
  const page = await openApp(employee);
  await expect(page.getByRole('tab', { name: t('common.tabs.History') })).toBeVisible();
  await api.updateMember({
    client: owner.client,
    path: { member_id: employee.member.id },
    body: { status: 'deactivated' },
  });
  await page.reload();
  await expect(page.getByText(t('errors.access_revoked'))).toBeVisible();
  await capture(page, 'access-revoked');
});
