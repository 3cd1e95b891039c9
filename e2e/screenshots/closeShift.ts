import {
  abortRequests,
  api,
  createLongValueBusiness,
  expect,
  fillCloseForm,
  fillCount,
  fillFigures,
  getButton,
  getTimeHoursAgo,
  goOffline,
  holdRequests,
  installPreviewCamera,
  pressNext,
  scene,
  submitClose,
  takePhoto,
  waitForCamera,
  type CloseInput,
} from '../support';

const COUNT_OF_2510: CloseInput = {
  commission: '150',
  balance: '2000',
  banknotes: { 500: 2, 200: 3, 100: 6, 50: 4, 20: 4, 10: 2, 5: 1 },
  coins: '5',
};

scene('close shift', async ({ owner, employee, openApp, capture, t }) => {
  await owner.workShift({
    clock_in_at: getTimeHoursAgo(26),
    clock_out_at: getTimeHoursAgo(18),
    balance_srd: '2500',
    counted_srd: '2500',
  });
  await owner.createMovement({
    movement_type: 'bank_deposit',
    amount_srd: '2000',
    occurred_at: getTimeHoursAgo(9),
  });
  await employee.clockIn({ clock_in_at: getTimeHoursAgo(8) });
  const page = await openApp(employee, { beforeLoad: installPreviewCamera });

  await getButton(page, t('employee.openShift.start.action')).click();
  await expect(page.getByText(t('common.movementTypes.bank_deposit')).last()).toBeVisible();
  await capture(page, 'close-1-float');
  await pressNext(page, t);
  await pressNext(page, t);
  await capture(page, 'close-2-figures-invalid');
  await fillFigures(page, COUNT_OF_2510, t);
  await capture(page, 'close-2-figures');
  await pressNext(page, t);
  await capture(page, 'close-3-count-empty');
  await fillCount(page, { ...COUNT_OF_2510, banknotes: { 200: 1.5 }, coins: '-5' }, t);
  await pressNext(page, t);
  await capture(page, 'close-3-count-invalid');
  await fillCount(page, COUNT_OF_2510, t);
  await capture(page, 'close-3-count');
  await pressNext(page, t);
  await waitForCamera(page);
  await capture(page, 'close-4-photo');
  await takePhoto(page, t);
  await capture(page, 'close-5-summary');

  await getButton(page, t('closeShift.summary.recount')).click();
  await fillCount(page, { ...COUNT_OF_2510, banknotes: { 100: 5, 10: 1 } }, t);
  await pressNext(page, t);
  await goOffline(page);
  await capture(page, 'close-5-summary-short-offline');
  await submitClose(page, t);
  await capture(page, 'close-submitted');
  await expect(page.getByText(t('closeShift.submitted'))).toBeHidden();
  await capture(page, 'history-pending');
});

scene('camera refused', async ({ employee, openApp, capture, t }) => {
  await employee.clockIn();
  const page = await openApp(employee, { isCameraAllowed: false });
  await fillCloseForm(page, COUNT_OF_2510, t);
  await expect(page.getByText(t('camera.refusedTitle'))).toBeVisible();
  await capture(page, 'close-4-camera-refused');
});

scene('float not loaded', async ({ employee, openApp, capture, t }) => {
  await employee.clockIn({ clock_in_at: getTimeHoursAgo(17) });
  let restore = async (): Promise<void> => undefined;
  const page = await openApp(employee, {
    async beforeLoad(page) {
      await abortRequests(page, 'GET /shops/*/opening-float');
      restore = await holdRequests(page, 'GET /shops/*/opening-float');
    },
  });
  await getButton(page, t('employee.openShift.start.action')).click();
  await capture(page, 'close-1-float-loading');
  await restore();
  await expect(page.getByText(t('closeShift.float.unknownTitle'))).toBeVisible();
  await capture(page, 'close-1-float-unknown');

  await getButton(page, t('common.actions.back')).click();
  await fillCloseForm(page, COUNT_OF_2510, t);
  await takePhoto(page, t);
  await capture(page, 'close-5-summary-float-unknown');
  await submitClose(page, t);
  await capture(page, 'close-long-shift');
});

scene('force-closed during the count', async ({ owner, employee, openApp, capture, t }) => {
  const shift = await employee.clockIn({ clock_in_at: getTimeHoursAgo(8) });
  const page = await openApp(employee);
  await fillCloseForm(page, { ...COUNT_OF_2510, balance: '2510' }, t);
  await takePhoto(page, t);
  await api.forceCloseShift({
    client: owner.client,
    path: { shift_id: shift.id },
    body: { clock_out_at: getTimeHoursAgo(1) },
  });
  await expect(page.getByText(t('closeShift.summary.shiftEnded'))).toBeVisible();
  await capture(page, 'close-5-summary-force-closed');

  await page.reload();
  await expect(page.getByText(t('employee.unsentCount.title'))).toBeVisible();
  await capture(page, 'shift-unsent-count');
  await getButton(page, t('common.actions.discard')).click();
  await capture(page, 'shift-unsent-count-discard');
});

scene('close with long values', async ({ openApp, capture, t }) => {
  const { employee } = await createLongValueBusiness();
  await employee.clockIn();
  const page = await openApp(employee);
  const input = { commission: '3456789.50', balance: '4567890.25', banknotes: { 500: 9999 } };

  await getButton(page, t('employee.openShift.start.action')).click();
  await capture(page, 'close-1-float-long');
  await pressNext(page, t);
  await fillFigures(page, input, t);
  await pressNext(page, t);
  await fillCount(page, input, t);
  await capture(page, 'close-3-count-long');
  await pressNext(page, t);
  await takePhoto(page, t);
  await capture(page, 'close-5-summary-long');
});
