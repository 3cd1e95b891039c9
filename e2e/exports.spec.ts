import { readFile } from 'node:fs/promises';

import { expect, test } from './support';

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
