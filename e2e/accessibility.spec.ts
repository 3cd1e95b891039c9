import type { Page } from '@playwright/test';

import {
  expect,
  fillCount,
  fillFigures,
  getButton,
  openLatestShift,
  openOwnShift,
  openTab,
  pressNext,
  takePhoto,
  test,
  VIEWPORTS,
  waitForCamera,
  type CloseInput,
} from './support';
import { findAccessibilityViolations } from './support/accessibility';

const SHORT_SHIFT = { commission_srd: '150', balance_srd: '2000', counted_srd: '1900' };
const SHORT_COUNT: CloseInput = { commission: '150', balance: '2000', banknotes: { 500: 3 } };

/** Checks the screen once it shows `text`. Polling outlasts a transition's partial opacity. */
async function expectAccessibleScreen(page: Page, text: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await expect.poll(() => findAccessibilityViolations(page), `screen with "${text}"`).toEqual([]);
}

function goBack(page: Page): Promise<void> {
  return page.getByRole('button', { name: /^(Back|Close)$/ }).click();
}

for (const colorScheme of ['light', 'dark'] as const) {
  const appOptions = { colorScheme, viewport: VIEWPORTS.small };

  test.describe(`roles, names, touch targets and contrast in ${colorScheme} mode`, () => {
    test('hold on the sign-in screen', async ({ openApp, t }) => {
      await expectAccessibleScreen(await openApp(undefined, appOptions), t('auth.signIn.submit'));
    });

    test('hold on the screens of an employee', async ({ employee, openApp, t }) => {
      await employee.workShift(SHORT_SHIFT);
      const page = await openApp(employee, appOptions);
      await expectAccessibleScreen(page, t('common.dates.lastWeek'));
      await openTab(page, t('common.tabs.History'));
      await expectAccessibleScreen(page, t('common.shiftStatuses.flagged'));
      await openOwnShift(page, t);
      await expectAccessibleScreen(page, t('common.figures.expectedCash'));
    });

    test('hold in Close Shift', async ({ employee, openApp, t }) => {
      await employee.clockIn();
      const page = await openApp(employee, appOptions);
      await expectAccessibleScreen(page, t('employee.cashMovement.title'));
      await getButton(page, t('employee.openShift.start.action')).click();
      await expectAccessibleScreen(page, 'SRD 0.00');
      await pressNext(page);
      await fillFigures(page, SHORT_COUNT);
      await expectAccessibleScreen(page, t('closeShift.steps.figures'));
      await pressNext(page);
      await fillCount(page, SHORT_COUNT);
      await expectAccessibleScreen(page, t('closeShift.steps.count'));
      await pressNext(page);
      await waitForCamera(page);
      await expectAccessibleScreen(page, t('closeShift.steps.photo'));
      await takePhoto(page);
      await expectAccessibleScreen(page, t('common.figures.expectedCash'));
    });

    test('hold on the shift screens of a manager', async ({ manager, employee, openApp, t }) => {
      await employee.workShift(SHORT_SHIFT);
      const page = await openApp(manager, appOptions);
      await expectAccessibleScreen(page, t('dashboard.shop.openShifts'));
      await page.getByRole('button', { name: /SRD/ }).click();
      await expectAccessibleScreen(page, t('review.title'));
      await goBack(page);
      await openLatestShift(page, t, 'Priya');
      await expectAccessibleScreen(page, t('common.figures.expectedCash'));
      await getButton(page, t('shifts.adjustmentForm.title')).click();
      await expectAccessibleScreen(page, t('shifts.adjustmentForm.hints.cash'));
      await getButton(page, t('common.actions.cancel')).click();
      await goBack(page);
      await expectAccessibleScreen(page, t('common.shiftStatuses.flagged'));
    });

    test('hold on the other screens of an owner', async ({ owner, employee, openApp, t }) => {
      await employee.workShift(SHORT_SHIFT);
      await owner.createExpense({ note: 'Paper rolls' });
      const page = await openApp(owner, appOptions);
      await getButton(page, t('dashboard.shop.openCashBook', { shop: 'Centrum' })).click();
      await expectAccessibleScreen(page, t('cashBook.count'));
      await goBack(page);
      await openTab(page, t('common.tabs.Expenses'));
      await expectAccessibleScreen(page, 'Paper rolls');
      await getButton(page, t('expenses.add')).click();
      await expectAccessibleScreen(page, t('expenses.form.save'));
      await goBack(page);
      await openTab(page, t('common.tabs.Reports'));
      await expectAccessibleScreen(page, t('reports.byShop'));
      await openTab(page, t('common.tabs.Staff'));
      await expectAccessibleScreen(page, t('staff.perHour'));
      await getButton(page, t('staff.invite')).click();
      await expectAccessibleScreen(page, t('staff.form.sendInvite'));
      await goBack(page);
      await getButton(page, t('common.account')).click();
      await expectAccessibleScreen(page, t('settings.records'));
    });
  });
}
