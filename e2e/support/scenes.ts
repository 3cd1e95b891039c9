import type { Page } from '@playwright/test';
import path from 'node:path';

import demoLogins from '../../dev/server/demo/logins.json';
import type { ExpenseResponse, ShiftResponse } from '../../frontend/src/services/api/generated';
import { ROOT_DIRECTORY } from '../../scripts/environment';
import { ApiUser } from './ApiUser';
import { test } from './fixtures';
import { VIEWPORTS } from './settings';
import { SELECTED_VARIANTS } from './variants';

/** Reanimated and layout measurement run in JavaScript, where Playwright cannot await them. */
const ANIMATION_DURATION_MS = 350;

const LONG_SHOP_NAME = 'Winkelcentrum Mr. Jagernath Lachmonstraat, hoek Coppenameweg';
const LONG_MEMBER_NAME = 'Chandrawatie Wilhelmina Kartodikromo-van der Meulen Ramkisoe';

type CaptureOptions = {
  /** Shows the end of each scrolling view instead of its current position. */
  isScrolledToEnd?: boolean;
};

function scrollToEnd(page: Page): Promise<void> {
  return page.evaluate(() => {
    for (const element of Array.from(document.querySelectorAll('div'))) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
  });
}

export const scene = test.extend<{
  /** Writes screenshots/<variant>/<name>.png for each color scheme and viewport. */
  capture: (page: Page, name: string, options?: CaptureOptions) => Promise<void>;
}>({
  // eslint-disable-next-line no-empty-pattern
  capture: ({}, provide, { project }) =>
    provide(async (page, name, { isScrolledToEnd = false } = {}) => {
      // A phone has no pointer, so no control may show its hover color.
      await page.mouse.move(0, 0);
      for (const variant of SELECTED_VARIANTS.filter(
        (item) => item.project.name === project.name,
      )) {
        await page.setViewportSize(variant.viewport);
        await page.emulateMedia({ colorScheme: variant.colorScheme });
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        if (isScrolledToEnd) await scrollToEnd(page);
        await page.screenshot({
          path: path.join(ROOT_DIRECTORY, 'screenshots', variant.name, `${name}.png`),
          animations: 'disabled',
        });
      }
      await page.setViewportSize(VIEWPORTS.regular);
      await page.emulateMedia({ colorScheme: 'light' });
    }),
});

/** All scenes share the demo business, so a scene that changes data creates its own business. */
export function signInDemoUser(role: keyof typeof demoLogins.emails): Promise<ApiUser> {
  return ApiUser.signIn(demoLogins.emails[role]);
}

/** A business with 60-character names, seven-digit amounts, a flagged shift and an expense. */
export async function createLongValueBusiness(): Promise<{
  owner: ApiUser;
  employee: ApiUser;
  shift: ShiftResponse;
  expense: ExpenseResponse;
}> {
  const owner = await ApiUser.createBusiness({ name: LONG_SHOP_NAME, shop_name: LONG_SHOP_NAME });
  const employee = await owner.addMember({ display_name: LONG_MEMBER_NAME });
  await owner.createMovement({ amount_srd: '1250000.00' });
  const shift = await employee.workShift({
    commission_srd: '3456789.50',
    balance_srd: '4567890.25',
    counted_srd: '4583322.75',
  });
  const expense = await owner.createExpense({ amount_srd: '1234567.89', note: LONG_SHOP_NAME });
  return { owner, employee, shift, expense };
}
