import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** Opens the Shifts tab with all dates, because a test's shifts can fall in the previous month. */
export async function openAllShifts(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.Shifts') }).click();
  await page.getByRole('button', { name: `${t('common.dates.period')}:` }).click();
  await page.getByRole('radio', { name: t('common.dates.all') }).click();
}

/** Opens the newest shift of `memberName` from the Shifts tab. */
export async function openLatestShift(page: Page, t: TFunction, memberName: string): Promise<void> {
  await openAllShifts(page, t);
  await page.getByRole('button', { name: memberName }).first().click();
}

/** Opens an employee's newest shift from History. */
export async function openOwnShift(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.History') }).click();
  await page.getByRole('button', { name: 'Centrum' }).first().click();
}
