import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { expect, openLatestShift, test } from './support';

const FOCAL_POINT = { x: 195, y: 400 };

async function openSheetPhoto(page: Page, t: TFunction): Promise<Locator> {
  await openLatestShift(page, t, 'Priya');
  await page.getByRole('button', { name: 'Commission sheet' }).click();
  const content = page.getByTestId('zoom-content');
  await expect(content.getByRole('img', { name: 'Commission sheet' })).toBeVisible();
  return content;
}

function getScale(content: Locator): Promise<number> {
  return content.evaluate((element) => new DOMMatrix(getComputedStyle(element).transform).a);
}

test('zooms the photo in and out on a double tap', async ({ owner, employee, openApp, t }) => {
  await employee.workShift();
  const page = await openApp(owner);
  const content = await openSheetPhoto(page, t);

  await page.mouse.dblclick(FOCAL_POINT.x, FOCAL_POINT.y, { delay: 30 });
  await expect.poll(() => getScale(content)).toBe(2.5);
  await page.mouse.dblclick(FOCAL_POINT.x, FOCAL_POINT.y, { delay: 30 });
  await expect.poll(() => getScale(content)).toBe(1);
});

test('zooms the photo on a pinch', async ({ owner, employee, openApp, t }) => {
  await employee.workShift();
  const page = await openApp(owner);
  const content = await openSheetPhoto(page, t);
  const session = await page.context().newCDPSession(page);
  // Until the compositor has a frame with the viewer's touch-action, a pinch zooms the whole page.
  await page.screenshot();

  for (let offset = 20; offset <= 160; offset += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-offset, offset].map((dx, id) => ({
        ...FOCAL_POINT,
        x: FOCAL_POINT.x + dx,
        id,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(() => getScale(content)).toBeGreaterThan(2);
});
