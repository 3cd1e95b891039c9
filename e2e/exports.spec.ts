import { readFile } from 'node:fs/promises';

import { expect, getDateDaysAgo, test } from './support';

const FILES = [
  { button: 'Workbook (Excel)', fileName: /^Palm-Retail_.*\.xlsx$/, signature: 'PK' },
  { button: 'Photos (ZIP)', fileName: /^Palm-Retail_.*\.zip$/, signature: 'PK' },
  { button: 'Priya', fileName: /^Timesheet-Priya.*\.pdf$/, signature: '%PDF' },
];

for (const { button, fileName, signature } of FILES) {
  test(`shares the file behind "${button}"`, async ({ owner, employee, openApp }) => {
    await employee.workShift({});
    const page = await openApp(owner);
    await page.getByRole('tab', { name: 'Reports' }).click();
    await page.getByRole('button', { name: 'Workbook, photos and timesheets' }).click();

    const downloadEvent = page.waitForEvent('download');
    await page.getByRole('button', { name: button }).click();
    const download = await downloadEvent;

    expect(download.suggestedFilename()).toMatch(fileName);
    const content = await readFile(await download.path(), 'latin1');
    expect(content.slice(0, signature.length)).toBe(signature);
  });
}

test('warns of a forgotten clock-out before the timesheets are made', async ({
  owner,
  employee,
  openApp,
  t,
}) => {
  await employee.clockIn({ clock_in_at: `${getDateDaysAgo(1)}T08:00:00-03:00` });
  const page = await openApp(owner);
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByRole('radio', { name: 'Day', exact: true }).click();
  await page.getByRole('button', { name: 'Previous day' }).click();
  await page.getByRole('button', { name: /^Export/ }).click();

  await page.getByText(t('reports.staff.openShifts', { count: 1 })).click();

  await expect(page.getByRole('button', { name: 'Force-close' })).toBeVisible();
});
