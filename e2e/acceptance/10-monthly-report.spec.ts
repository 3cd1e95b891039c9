import { addPeriods, getToday } from '../../frontend/src/domain/periods';
import { expect, test } from '../support';

test('check 10: the monthly report equals the hand-computed sums', async ({
  owner,
  employee,
  openApp,
}) => {
  const lastMonth = addPeriods('month', getToday(), -1).slice(0, 7);
  const shifts = [
    { day: '03', end: '16:00', commission_srd: '1500', balance_srd: '2000', counted_srd: '2010' },
    { day: '14', end: '15:30', commission_srd: '820.50', balance_srd: '1000', counted_srd: '2910' },
    { day: '28', end: '12:15', commission_srd: '640', balance_srd: '90', counted_srd: '3000' },
  ];
  for (const { day, end, ...figures } of shifts) {
    await employee.workShift({
      clock_in_at: `${lastMonth}-${day}T08:00:00-03:00`,
      clock_out_at: `${lastMonth}-${day}T${end}:00-03:00`,
      ...figures,
    });
  }
  await owner.createExpense({ date: `${lastMonth}-01`, category: 'rent', amount_srd: '900' });
  await owner.createExpense({ date: `${lastMonth}-20`, amount_srd: '120.25' });

  const page = await openApp(owner);
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByRole('button', { name: 'Previous month' }).click();

  // 8 + 7.5 + 4.25 hours at SRD 50; 2,960.50 − 987.50 − 1,020.25 = 952.75.
  await expect(page.getByTestId('net-result')).toContainText('SRD 952.75');
  for (const figure of ['2,960.50', 'Labor cost · 19.75 h', '−987.50', '−1,020.25']) {
    await expect(page.getByText(figure, { exact: true })).toBeVisible();
  }
  await expect(page.getByRole('group', { name: 'Short −100.00' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Over +10.00' })).toBeVisible();
});
