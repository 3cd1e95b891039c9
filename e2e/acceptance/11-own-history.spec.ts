import { api, expect, test } from '../support';

test('check 11: History shows only the employee’s own shifts', async ({
  owner,
  employee,
  openApp,
}) => {
  const colleague = await owner.addMember({ display_name: 'Ravi' });
  await employee.workShift({ counted_srd: '11' });
  await colleague.workShift({ counted_srd: '33' });
  const page = await openApp(employee);

  await page.getByRole('tab', { name: 'History' }).click();

  await expect(page.getByRole('button', { name: /Centrum.*Closed/ })).toHaveText([/\+11\.00/]);
  await expect(page.getByText('Ravi')).toHaveCount(0);
  const { data } = await api.listShifts({ client: employee.client });
  expect(data.items.map(({ member_id }) => member_id)).toEqual([employee.member.id]);
});
