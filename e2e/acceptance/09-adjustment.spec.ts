import { api, expect, test } from '../support';

test('check 9: an adjustment leaves the original difference unchanged', async ({
  owner,
  employee,
  openApp,
}) => {
  const shift = await employee.workShift({ balance_srd: '2500', counted_srd: '2400' });
  const page = await openApp(owner);
  await page.getByRole('button', { name: '1 flagged at Centrum' }).click();

  await page.getByRole('button', { name: 'Add adjustment' }).click();
  await page.getByLabel('Amount').fill('+100');
  await page.getByLabel('Reason').fill('Counted later in safe');
  await expect(page.getByRole('dialog').getByRole('status')).toContainText('SRD 0.00');
  await page.getByRole('button', { name: 'Add', exact: true }).click();

  await expect(page.getByTestId('original-difference')).toHaveText('Original difference−100.00');
  await expect(page.getByTestId('adjusted-difference')).toHaveText('Adjusted difference0.00');
  await expect(page.getByText(/Counted later in safe\sAnand · /)).toBeVisible();
  const { data } = await api.getShift({ client: owner.client, path: { shift_id: shift.id } });
  expect(data).toMatchObject({ difference_srd: '-100.00', adjusted_difference_srd: '0.00' });
});
