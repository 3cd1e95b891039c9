import type { Page, Request } from '@playwright/test';

import {
  api,
  closeShiftInApp,
  expect,
  fillCloseForm,
  getButton,
  getTimeHoursAgo,
  goOffline,
  goOnline,
  installSheetCamera,
  submitClose,
  takePhoto,
  test,
  waitForCachedFloat,
} from './support';

const MAX_SHIFT_BYTES = 400_000;
const MIN_REALISTIC_PHOTO_BYTES = 150_000;

const COUNT_OF_2000 = { commission: '150', balance: '2000', banknotes: { 500: 4 } };

function getClosedRows(page: Page) {
  return page.getByRole('button', { name: /Centrum.*Closed/ });
}

async function measureRequest(request: Request): Promise<{ sent: number; received: number }> {
  const sizes = await request.sizes();
  // Playwright reports no body size for a multipart request.
  const bodyBytes = Number(await request.headerValue('content-length'));
  return {
    sent: sizes.requestHeadersSize + bodyBytes,
    received: sizes.responseHeadersSize + sizes.responseBodySize,
  };
}

test('carries the float across two offline shifts in a row', async ({
  owner,
  employee,
  openApp,
}) => {
  await owner.createMovement({ amount_srd: '500', occurred_at: getTimeHoursAgo(1) });
  const page = await openApp(employee);
  await waitForCachedFloat(page);
  await goOffline(page);

  for (const quantity of [5, 9]) {
    await page.getByRole('tab', { name: 'Shift' }).click();
    await getButton(page, 'Clock in at Centrum').click();
    await fillCloseForm(page, { ...COUNT_OF_2000, banknotes: { 500: quantity } });
    await takePhoto(page);
    await expect(page.getByText('SRD 0.00')).toBeVisible();
    await submitClose(page);
  }
  await expect(page.getByRole('button', { name: /Centrum.*Pending sync/ })).toHaveCount(2);
  await goOnline(page);

  await expect(getClosedRows(page)).toHaveCount(2);
  expect((await api.listShifts({ client: owner.client })).data.items).toMatchObject([
    { opening_float_srd: '2500.00', difference_srd: '0.00' },
    { opening_float_srd: '500.00', difference_srd: '0.00' },
  ]);
});

test('sends a count that a force-close and a restart interrupted', async ({
  owner,
  employee,
  openApp,
}) => {
  const shift = await employee.clockIn({ clock_in_at: getTimeHoursAgo(8) });
  const page = await openApp(employee);
  await fillCloseForm(page, COUNT_OF_2000);
  await takePhoto(page);
  const path = { shift_id: shift.id };
  const body = { clock_out_at: getTimeHoursAgo(1) };
  await api.forceCloseShift({ client: owner.client, path, body });
  await expect(page.getByText('This shift has been closed in the meantime')).toBeVisible();

  await page.reload();
  await getButton(page, 'Finish count').click();
  await submitClose(page);

  await expect(getClosedRows(page)).toHaveCount(1);
  expect((await api.getShift({ client: owner.client, path })).data).toMatchObject({
    force_closed: true,
    hours: '7.00',
    counted_cash_srd: '2000.00',
    sheet_photo_id: expect.any(String),
  });
});

test('sends a count of a shift over 24 hours once it is force-closed', async ({
  owner,
  employee,
  openApp,
}) => {
  const shift = await employee.clockIn({ clock_in_at: getTimeHoursAgo(26) });
  const page = await openApp(employee);
  await fillCloseForm(page, COUNT_OF_2000);
  await takePhoto(page);
  await submitClose(page);
  await expect(page.getByRole('button', { name: /Centrum.*Not sent/ })).toBeVisible();

  await api.forceCloseShift({
    client: owner.client,
    path: { shift_id: shift.id },
    body: { clock_out_at: getTimeHoursAgo(18) },
  });

  await expect(getClosedRows(page)).toHaveText([/8\.00\sh/]);
});

test('uses at most 400 KB of mobile data for one shift', async ({ employee, openApp }) => {
  const requests: Request[] = [];
  const page = await openApp(employee, {
    async beforeLoad(page) {
      await installSheetCamera(page);
      page.on('requestfinished', (request) => {
        if (request.resourceType() === 'xhr') requests.push(request);
      });
    },
  });

  await getButton(page, 'Clock in at Centrum').click();
  await closeShiftInApp(page, COUNT_OF_2000);
  await expect(getClosedRows(page)).toHaveCount(1);
  await expect(page.getByRole('button', { name: /1 shift/ })).toBeVisible();

  const sizes = await Promise.all(requests.map(measureRequest));
  const sentBytes = sizes.reduce((sum, { sent }) => sum + sent, 0);
  const receivedBytes = sizes.reduce((sum, { received }) => sum + received, 0);
  console.info(`requests=${sizes.length} sent_bytes=${sentBytes} received_bytes=${receivedBytes}`);
  expect(sentBytes).toBeGreaterThan(MIN_REALISTIC_PHOTO_BYTES);
  expect(sentBytes + receivedBytes).toBeLessThanOrEqual(MAX_SHIFT_BYTES);
});

test('takes an offline bank deposit into the float', async ({ owner, employee, openApp }) => {
  await owner.createMovement({ amount_srd: '2500', occurred_at: getTimeHoursAgo(9) });
  await employee.clockIn({ clock_in_at: getTimeHoursAgo(8) });
  const page = await openApp(employee);
  await waitForCachedFloat(page);
  await goOffline(page);

  await page.getByRole('button', { name: 'Cash in or out' }).click();
  await page.getByRole('radio', { name: 'Bank deposit' }).click();
  await page.getByLabel('Amount').fill('2000');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: /−2,000\.00.*Pending sync/ })).toBeVisible();
  await getButton(page, 'Close shift').click();

  await expect(page.getByText('SRD 500.00')).toBeVisible();
});

test('lets an owner work a shift and see only their own', async ({ owner, employee, openApp }) => {
  await employee.workShift();
  const page = await openApp(owner);
  await page.getByRole('button', { name: 'My shift' }).click();

  await getButton(page, 'Clock in at Centrum').click();
  await closeShiftInApp(page, COUNT_OF_2000);

  await expect(page.getByRole('heading', { name: 'My shifts' })).toBeVisible();
  await expect(getClosedRows(page)).toHaveCount(1);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Clock in at Centrum')).toBeVisible();
});
