import type { Page } from '@playwright/test';

import {
  expect,
  fillCount,
  fillFigures,
  getButton,
  holdRequests,
  openLatestShift,
  openTab,
  pressNext,
  takePhoto,
  test,
  VIEWPORTS,
  type CloseInput,
} from './support';
import { findLayoutViolations } from './support/layout';

const SHORT_SHIFT = { commission_srd: '5250', balance_srd: '12500', counted_srd: '11250' };
const SHORT_COUNT: CloseInput = { commission: '5250', balance: '12500', banknotes: { 500: 24 } };
const APP_OPTIONS = { viewport: VIEWPORTS.small };

test.use({ language: 'nl', fontScale: 2 });

/** Checks the screen once it shows `text`. Polling outlasts a transition. */
async function expectIntactTexts(page: Page, text: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await expect.poll(() => findLayoutViolations(page), `screen with "${text}"`).toEqual([]);
}

/** Also checks that the button `name` is on the screen without scrolling, and is not covered. */
async function expectIntactScreen(page: Page, text: string, name: string): Promise<void> {
  await expectIntactTexts(page, text);
  await expect(getButton(page, name)).toBeInViewport({ ratio: 0.99 });
  await getButton(page, name).click({ trial: true });
}

test.describe('layouts at 200 % font size', () => {
  test('hold on the sign-in screen', async ({ openApp, t }) => {
    const page = await openApp(undefined, APP_OPTIONS);
    await expectIntactScreen(page, t('auth.signIn.title'), t('auth.signIn.submit'));
    await expect(page.getByText(t('auth.signIn.submit'))).toHaveCSS('font-size', '32px');
  });

  test('hold from clocking in to the summary', async ({ employee, openApp, t }) => {
    await employee.workShift(SHORT_SHIFT);
    const page = await openApp(employee, APP_OPTIONS);
    const clockInLabel = t('employee.clockInAt', { shopName: 'Centrum' });
    const closeLabel = t('employee.openShift.start.action');
    const nextLabel = t('common.actions.next');
    await openTab(page, t('common.tabs.History'));
    await expectIntactTexts(page, t('common.shiftStatuses.flagged'));
    await page.getByRole('tab', { name: t('common.tabs.Shift'), exact: true }).click();
    await expectIntactScreen(page, t('common.dates.lastWeek'), clockInLabel);
    const restore = await holdRequests(page, 'POST /shifts');
    await getButton(page, clockInLabel).click();
    await expectIntactScreen(page, t('common.syncStatuses.pending'), closeLabel);
    await restore();
    await getButton(page, closeLabel).click();
    await expectIntactScreen(page, 'SRD 11.250,00', nextLabel);
    await pressNext(page, t);
    await fillFigures(page, SHORT_COUNT, t);
    await expectIntactScreen(page, t('closeShift.steps.figures'), nextLabel);
    await pressNext(page, t);
    await fillCount(page, SHORT_COUNT, t);
    await expectIntactScreen(page, 'SRD 12.000,00', nextLabel);
    await pressNext(page, t);
    await takePhoto(page, t);
    await expectIntactScreen(page, t('common.figures.expectedCash'), t('common.actions.submit'));
  });

  test('hold on the shift screens of a manager', async ({ manager, employee, openApp, t }) => {
    await employee.workShift(SHORT_SHIFT);
    const page = await openApp(manager, APP_OPTIONS);
    await expectIntactTexts(page, t('dashboard.shop.openShifts'));
    await openLatestShift(page, t, 'Priya');
    const reviewLabel = t('shifts.detail.markReviewed');
    await expectIntactScreen(page, t('common.figures.expectedCash'), reviewLabel);
    await getButton(page, t('shifts.adjustmentForm.title')).click();
    await expectIntactScreen(page, t('shifts.adjustmentForm.hints.cash'), t('common.actions.add'));
  });

  test('hold on the other screens of an owner', async ({ owner, employee, openApp, t }) => {
    await employee.workShift(SHORT_SHIFT);
    await owner.createExpense({ note: 'Bonrollen' });
    const page = await openApp(owner, APP_OPTIONS);
    await openTab(page, t('common.tabs.Reports'));
    await expectIntactTexts(page, t('reports.byShop'));
    await openTab(page, t('common.tabs.Staff'));
    await expectIntactScreen(page, t('staff.perHour'), t('staff.invite'));
    await openTab(page, t('common.tabs.Expenses'));
    await expectIntactScreen(page, 'Bonrollen', t('expenses.add'));
    await getButton(page, t('expenses.add')).click();
    await expectIntactScreen(page, t('expenses.paidFromTill'), t('expenses.form.save'));
  });
});
