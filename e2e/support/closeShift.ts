/** Drives the Close Shift form. Each function takes the test's `t` for another language. */
import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Denomination } from '../../frontend/src/domain/shiftTotals';
import { i18n } from '../../frontend/src/locales/i18n';

export type Banknotes = Partial<Record<Denomination, number>>;

export type CloseInput = {
  commission: string;
  balance: string;
  banknotes: Banknotes;
  coins?: string;
};

const ENGLISH = i18n.getFixedT('en');

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function pressNext(page: Page, t: TFunction = ENGLISH): Promise<void> {
  return getButton(page, t('common.actions.next')).click();
}

export async function fillFigures(page: Page, input: CloseInput, t = ENGLISH): Promise<void> {
  await page.getByLabel(t('common.figures.commission'), { exact: true }).fill(input.commission);
  await page.getByLabel(t('common.figures.balance'), { exact: true }).fill(input.balance);
}

export async function fillCount(page: Page, input: CloseInput, t = ENGLISH): Promise<void> {
  for (const [denomination, quantity] of Object.entries(input.banknotes)) {
    const label = t('closeShift.count.quantity', { denomination });
    await page.getByLabel(label, { exact: true }).fill(String(quantity));
  }
  if (input.coins) await page.getByLabel(t('common.figures.coins')).fill(input.coins);
}

/** In a browser, expo-camera reports that it is ready before the video has a frame. */
export async function waitForCamera(page: Page): Promise<void> {
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
}

export async function takePhoto(page: Page, t = ENGLISH): Promise<void> {
  await waitForCamera(page);
  await getButton(page, t('camera.takePhoto')).click();
  await page.getByText(t('closeShift.steps.summary')).waitFor();
}

/** Goes from the Shift screen to the photo step. */
export async function fillCloseForm(page: Page, input: CloseInput, t = ENGLISH): Promise<void> {
  await getButton(page, t('employee.openShift.start.action'))
    .or(getButton(page, t('employee.openShift.overdue.action')))
    .click();
  await pressNext(page, t);
  await fillFigures(page, input, t);
  await pressNext(page, t);
  await fillCount(page, input, t);
  await pressNext(page, t);
}

export function submitClose(page: Page, t = ENGLISH): Promise<void> {
  return getButton(page, t('common.actions.submit')).click();
}

/** Goes from the Shift screen to History. */
export async function closeShiftInApp(page: Page, input: CloseInput, t = ENGLISH): Promise<void> {
  await fillCloseForm(page, input, t);
  await takePhoto(page, t);
  await submitClose(page, t);
}

/** Call it before going offline: the query cache is persisted after a short delay. */
export async function waitForCachedFloat(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('getOpeningFloat')),
  );
}
