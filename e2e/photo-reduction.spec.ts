import { writeFile } from 'node:fs/promises';

import { api, closeShiftInApp, expect, test } from './support';
import { installRotatedCapture } from './support/rotatedCapture';

/** Returns the size, and the brightness range along a row of the line patch at the top left. */
async function measurePhoto(dataUrl: string) {
  const image = Object.assign(new Image(), { src: dataUrl });
  await image.decode();
  const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
  context.drawImage(image, 0, 0);
  const reds = context.getImageData(40, 80, 60, 1).data.filter((_, index) => index % 4 === 0);
  return {
    width: image.width,
    height: image.height,
    contrast: Math.max(...reds) - Math.min(...reds),
  };
}

test('stores a 12-megapixel photo with EXIF orientation 6 upright and legible', async ({
  employee,
  openApp,
}) => {
  test.slow();
  const { id } = await employee.clockIn();
  const page = await openApp(employee);
  page.setDefaultTimeout(60_000);
  await installRotatedCapture(page);

  await closeShiftInApp(page, { commission: '0', balance: '0', banknotes: {} });
  await expect(page.getByRole('button', { name: /Centrum.*Closed/ })).toBeVisible();

  const { data: shift } = await api.getShift({ client: employee.client, path: { shift_id: id } });
  const response = await page.request.get(`/media/${shift.sheet_photo_id}`, {
    headers: { Authorization: `Bearer ${employee.token}` },
  });
  const photo = await response.body();
  await writeFile(test.info().outputPath('stored-photo.jpg'), photo);
  const dataUrl = `data:image/jpeg;base64,${photo.toString('base64')}`;
  const { width, height, contrast } = await page.evaluate(measurePhoto, dataUrl);

  expect(width / height).toBeCloseTo(3 / 4);
  expect(height).toBeGreaterThanOrEqual(1400);
  expect(contrast).toBeGreaterThan(100);
});
