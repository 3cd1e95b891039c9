import { expect, fillCloseForm, getButton, test } from '../support';
import { COUNT_OF_2510, startShift } from './closeFixtures';

test('check 5: Submit is disabled without a photo', async ({ owner, employee, openApp }) => {
  await startShift(owner, employee);
  const page = await openApp(employee);

  await fillCloseForm(page, COUNT_OF_2510);

  await expect(page.getByText('Step 4 of 4')).toBeVisible();
  await expect(getButton(page, 'Submit')).toBeDisabled();
  await expect(page.getByText('Take a photo of the sheet to continue.')).toBeVisible();
});
